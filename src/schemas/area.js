import * as z from "zod/mini";
import { partial, required, text, withinLength, withRules } from "./rules.js";

export const areaNameSchema = withRules(z.object({ name: text }), ({ name }) => ({
  name:
    required(name, "Type the name") ||
    (!/\p{L}/u.test(name) && partial("Type the name in letters")) ||
    withinLength(name),
}));
