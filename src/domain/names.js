import { cleanText } from "../utils/text.js";

/** The same for two names that differ only in case, spacing, full stops or commas. */
export const foldName = (name) =>
  cleanText(name)
    .toLowerCase()
    .replace(/[\s.,]+/g, "");

/** What a tool or a person writes where there is no value. */
export const NO_VALUE = /^(-+|n\/?a|nan|null|none|nil|#(n\/a|ref!|value!|name\?))$/i;

/** How a spreadsheet saves a script that it has lost. An import rejects a name that holds it. */
export const LOST_SCRIPT = "???";

export const hasLostScript = (name) => name.includes(LOST_SCRIPT);
