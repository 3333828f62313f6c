import * as z from "zod/mini";
import { MAX_TEXT_LENGTH } from "../../config/limits.js";
import { AppError } from "../../utils/errors.js";
import { cleanText, toAsciiDigits } from "../../utils/text.js";

// A form shows each kind of problem at its own moment.
/** Shown once the user has tried to save. */
export const missing = (message) => ({ code: "missing", message });
/** More typing could mend it, so it is shown when the user moves on. */
export const partial = (message) => ({ code: "partial", message });
/** Shown at once. */
export const invalid = (message) => ({ code: "invalid", message });

const typed = (tidy) => z.pipe(z._default(z.string(), ""), z.transform(tidy));

export const text = typed(cleanText);
export const digitText = typed((value) => toAsciiDigits(cleanText(value)));
export const choice = (type) => z._default(z.nullable(type), null);
export const choiceOf = (list) => choice(z.enum(list.codes));

export const lengthOf = (value) => [...value].length;

export const required = (value, message) => (value === null || value === "") && missing(message);

export const withinLength = (value, max = MAX_TEXT_LENGTH) =>
  lengthOf(value) > max && invalid(`Shorten this to ${max} characters`);

/**
 * Adds rules to a zod object. `problemsOf` gives each field's problem, or nothing. They run together
 * because zod would skip a rule across two fields for as long as any other field is empty.
 */
export const withRules = (fields, problemsOf) =>
  fields.check((payload) => {
    for (const [field, problem] of Object.entries(problemsOf(payload.value))) {
      if (problem) payload.issues.push({ ...problem, path: [field] });
    }
  });

export function parseOrRefuse(schema, values, whose = "") {
  const { data, error } = schema.safeParse(values);
  if (error) throw new AppError("invalid", `${whose}${error.issues[0].message}.`);
  return data;
}
