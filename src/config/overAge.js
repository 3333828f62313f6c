import { MAX_CHILD_AGE } from "./limits.js";

/** No form takes such an age, but a retyped file can hold one, and a table must still add up. */
export const OVER_AGE = { code: `${MAX_CHILD_AGE + 1}+`, label: `Over ${MAX_CHILD_AGE}` };
