import * as z from "zod/mini";
import { COMMUNITIES, RELIGIONS, VISIT_OUTCOMES } from "../../config/answers.js";
import { OTHER } from "../../config/codeList.js";
import { MOTHER_TONGUES } from "../../config/languages.js";
import { HOUSEHOLD_NO_LENGTH, MEMBER_COUNT, NAME_LENGTH } from "../../config/limits.js";
import { cleanText, countOf } from "../../utils/text.js";
import { countOfChildren } from "../wording.js";
import {
  choiceOf,
  digitText,
  invalid,
  lengthOf,
  missing,
  partial,
  required,
  text,
  withinLength,
  withRules,
} from "./rules.js";

// Letters of any script, with their vowel signs and joiners.
const LETTERS_AND_SPACES = /^\p{L}[\p{L}\p{M}\p{Zs}\u200C-\u200D]*$/u;
const LETTERS_AND_DIGITS = /^[\p{L}0-9][\p{L}\p{M}0-9\u200C-\u200D]*$/u;

const LISTS_WITH_OTHER = {
  religion: "religion",
  community: "community",
  motherTongue: "mother tongue",
};

const fields = z.object({
  village: text,
  habitation: text,
  householdNo: digitText,
  headName: text,
  memberCount: digitText,
  religion: choiceOf(RELIGIONS),
  religionOther: text,
  community: choiceOf(COMMUNITIES),
  communityOther: text,
  motherTongue: choiceOf(MOTHER_TONGUES),
  motherTongueOther: text,
});

export const BLANK_HOUSEHOLD = fields.parse({});

function numberProblem(number) {
  if (number === "") return missing("Enter the household number");
  if (!LETTERS_AND_DIGITS.test(number)) return invalid("Letters and digits only, such as 12A");
  return withinLength(number, HOUSEHOLD_NO_LENGTH.max);
}

function headNameProblem(name) {
  if (name === "") return missing("Enter the name of the head of the household");
  if (!LETTERS_AND_SPACES.test(name)) return invalid("Letters and spaces only, such as Md Rahim");
  if (lengthOf(name) < NAME_LENGTH.min) return partial(`Type at least ${NAME_LENGTH.min} letters`);
  return withinLength(name, NAME_LENGTH.max);
}

const ifItMends = (typed, mended, problemOf) =>
  problemOf(typed) && !problemOf(mended) ? mended : null;

/** "Md. Rafiq Sk." as "Md Rafiq Sk". Null where the name needs no mending, or cannot be mended. */
export const mendedHeadName = (typed) =>
  ifItMends(
    cleanText(typed),
    cleanText(typed.replace(/['’]/g, "").replace(/[\s.,/()_-]+/g, " ")),
    headNameProblem,
  );

/** "C-245" as "C245", and "12/3" as "12X3", since 123 is another house. */
export function mendedNumber(typed) {
  const number = digitText.parse(typed);
  return ifItMends(
    number,
    number.replace(/(\d)[\s.,/\\#_-]+(?=\d)/g, "$1X").replace(/[\s.,/\\#()_-]/g, ""),
    numberProblem,
  );
}

function memberCountProblem(count, childCount) {
  const { min, max } = MEMBER_COUNT;
  const range = `A number from ${min} to ${max}`;
  if (count === "") return missing("Enter the number of members");
  if (count === "0") return partial(range);
  if (!/^\d+$/.test(count) || count < min || count > max) return invalid(range);
  // A 1 may be on its way to 12.
  const tooFew = count * 10 <= max ? partial : invalid;
  return (
    count < childCount &&
    tooFew(`At least ${childCount}, since ${countOfChildren(childCount)} are recorded`)
  );
}

/** Why one more child does not fit. A member count not yet given holds nobody back. */
export const noRoomForChild = (memberCount, childCount) =>
  Number.isInteger(memberCount) &&
  childCount >= memberCount &&
  `The number of children cannot exceed the member count. This household has ${countOf(memberCount, "member")}: raise the number of members first.`;

export const householdSchema = (childCount) =>
  withRules(fields, (values) => ({
    village: required(values.village, "Enter the village or ward") || withinLength(values.village),
    habitation: withinLength(values.habitation),
    householdNo: numberProblem(values.householdNo),
    headName: headNameProblem(values.headName),
    memberCount: memberCountProblem(values.memberCount, childCount),
    ...Object.fromEntries(
      Object.entries(LISTS_WITH_OTHER).flatMap(([field, noun]) => {
        const other = values[`${field}Other`];
        return [
          [field, required(values[field], `Choose the ${noun}`)],
          [
            `${field}Other`,
            values[field] === OTHER && (required(other, `Type the ${noun}`) || withinLength(other)),
          ],
        ];
      }),
    ),
  }));

/** What a draft stores of its form: everything typed and in view, valid or not. */
export function storedHousehold(typed) {
  const values = fields.parse(typed);
  for (const field of Object.keys(LISTS_WITH_OTHER)) {
    if (values[field] !== OTHER) values[`${field}Other`] = "";
  }
  const { memberCount } = values;
  return {
    ...values,
    memberCount: /^\d{1,9}$/.test(memberCount) ? Number(memberCount) : memberCount || null,
  };
}

export const typedHousehold = (household) =>
  fields.parse({ ...household, memberCount: String(household.memberCount ?? "") });

export const NO_VISIT_OUTCOME = { visitOutcome: null, visitNote: "" };

export const visitSchema = withRules(
  z.object({ visitOutcome: choiceOf(VISIT_OUTCOMES), visitNote: text }),
  (values) => ({
    visitOutcome: required(values.visitOutcome, "Choose what happened"),
    visitNote: withinLength(values.visitNote),
  }),
);
