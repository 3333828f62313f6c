import * as z from "zod/mini";
import { NO_VALUE } from "../names.js";
import { partial, required, text, withinLength, withRules } from "./rules.js";

export const areaNameSchema = withRules(z.object({ name: text }), ({ name }) => ({
  name:
    required(name, "Type the name") ||
    (!/\p{L}/u.test(name) && partial("Type the name in letters")) ||
    // An officer's import would take it for no block at all, and reject every row.
    (NO_VALUE.test(name) && partial("Type the town's or ward's name")) ||
    withinLength(name),
}));
