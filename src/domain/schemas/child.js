import * as z from "zod/mini";
import { EDUCATION_STATUSES, GENDERS, SCHOOL_TYPES } from "../../config/answers.js";
import { DISABILITY_TYPES } from "../../config/disabilities.js";
import {
  MIN_AGE_AT_LEAVING,
  MIN_AGE_OVER_CLASS,
  NAME_LENGTH,
  SCHOOL_CLASS,
} from "../../config/limits.js";
import { COMPLETED_SCHOOL, REASONS } from "../../config/reasons.js";
import { yearOf } from "../../utils/dates.js";
import { recordedAge } from "../age.js";
import { hasLostScript } from "../names.js";
import { asTypedDate, birthDateProblem, readTypedDate, validBirthDate } from "./birthDate.js";
import {
  choice,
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

const fields = z.object({
  name: text,
  dob: digitText,
  gender: choiceOf(GENDERS),
  motherName: text,
  fatherName: text,
  educationStatus: choiceOf(EDUCATION_STATUSES),
  schoolName: text,
  schoolType: choiceOf(SCHOOL_TYPES),
  currentClass: choice(z.int()),
  lastClass: choice(z.int()),
  leftYear: choice(z.int()),
  reason: choiceOf(REASONS),
  isCwsn: z._default(z.boolean(), false),
  disabilityType: choiceOf(DISABILITY_TYPES),
  hasCertificate: choice(z.boolean()),
  receivingSupport: choice(z.boolean()),
});

export const BLANK_CHILD = fields.parse({});

const ASKED_OF_STATUS = {
  enrolled: ["schoolName", "schoolType", "currentClass"],
  dropout: ["lastClass", "leftYear", "reason"],
  never_enrolled: ["reason"],
};
const ASKED_OF_SPECIAL_NEEDS = ["disabilityType", "hasCertificate", "receivingSupport"];
const SOMETIMES_ASKED = [...Object.values(ASKED_OF_STATUS).flat(), ...ASKED_OF_SPECIAL_NEEDS];

/** `{ field: null }` for each question that these answers hide. */
function hiddenBy({ educationStatus, isCwsn }) {
  const asked = [
    ...(ASKED_OF_STATUS[educationStatus] ?? []),
    ...(isCwsn ? ASKED_OF_SPECIAL_NEEDS : []),
  ];
  return Object.fromEntries(
    SOMETIMES_ASKED.filter((field) => !asked.includes(field)).map((field) => [field, null]),
  );
}

// The form's chips and the rules both come from these three. A null age or date allows everything.

export const highestClassAt = (age) =>
  Math.min(SCHOOL_CLASS.max, (age ?? Infinity) - MIN_AGE_OVER_CLASS);

export const earliestLeavingYear = (dob) => (dob ? yearOf(dob) + MIN_AGE_AT_LEAVING : -Infinity);

const reasonsFor = (status, age) =>
  REASONS.options.filter(
    ({ onlyFor = status, onlyUnderAge = Infinity }) =>
      onlyFor === status && (age ?? 0) < onlyUnderAge,
  );

/** A slip of the thumb onto "completed class 12" would take a real dropout off the list. */
export const reasonsOffered = ({ status, age, lastClass, chosen }) =>
  reasonsFor(status, age).filter(
    ({ code }) => code !== COMPLETED_SCHOOL || code === chosen || lastClass === SCHOOL_CLASS.max,
  );

function nameProblem(name) {
  if (name === "") return missing("Enter the child's name");
  if (hasLostScript(name)) return invalid("Use words in place of ???, such as Baby of Sunita");
  if (lengthOf(name) < NAME_LENGTH.min)
    return partial(`Type at least ${NAME_LENGTH.min} characters`);
  return withinLength(name, NAME_LENGTH.max);
}

const classRangeProblem = (value) =>
  (value < SCHOOL_CLASS.min || value > SCHOOL_CLASS.max) &&
  invalid(`A class from ${SCHOOL_CLASS.min} to ${SCHOOL_CLASS.max}`);

function currentClassProblem(value, age) {
  const highest = highestClassAt(age);
  if (highest < SCHOOL_CLASS.min) {
    return invalid(
      `A child of ${age} is too young for class 1. Choose Never enrolled, then the reason`,
    );
  }
  return (
    required(value, "Choose the class") ||
    classRangeProblem(value) ||
    (value > highest && invalid(`A child of ${age} can be in class ${highest} at most`))
  );
}

function leftYearProblem(year, dob, today) {
  const [earliest, latest] = [earliestLeavingYear(dob), yearOf(today)];
  if (earliest > latest)
    return invalid("This child is too young to have left school. Choose Never enrolled");
  if (year === null) return missing("Choose the year of leaving");
  if (year > latest) return invalid(`Choose ${latest} or earlier`);
  return year < earliest && invalid(`Choose a year from ${earliest} to ${latest}`);
}

const reasonProblem = ({ reason, educationStatus }, age) =>
  required(reason, "Choose the reason") ||
  (!reasonsFor(educationStatus, age).some(({ code }) => code === reason) &&
    invalid("This reason does not fit the child's age or status. Choose another"));

export const childSchema = (today, savedDob) =>
  withRules(fields, (values) => {
    const dob = validBirthDate(values.dob, today, savedDob);
    const age = dob && recordedAge(dob, today);
    return {
      name: nameProblem(values.name),
      dob: birthDateProblem(values.dob, today, savedDob),
      gender: required(values.gender, "Choose the gender"),
      motherName: withinLength(values.motherName),
      fatherName: withinLength(values.fatherName),
      educationStatus: required(values.educationStatus, "Choose the education status"),
      schoolName:
        required(values.schoolName, "Enter the school's name") || withinLength(values.schoolName),
      currentClass: currentClassProblem(values.currentClass, age),
      lastClass:
        required(values.lastClass, "Choose the last class attended") ||
        classRangeProblem(values.lastClass),
      leftYear: leftYearProblem(values.leftYear, dob, today),
      reason: reasonProblem(values, age),
      disabilityType: required(values.disabilityType, "Choose the disability type"),
      ...hiddenBy(values),
    };
  });

/** What is stored of answers that passed `childSchema`. Hidden ones are not. */
export const storedChild = (values) => ({
  ...values,
  ...hiddenBy(values),
  dob: readTypedDate(values.dob),
  motherName: values.motherName || null,
  fatherName: values.fatherName || null,
});

export const typedChild = (child) =>
  fields.parse({
    ...child,
    dob: asTypedDate(child.dob),
    motherName: child.motherName ?? "",
    fatherName: child.fatherName ?? "",
    schoolName: child.schoolName ?? "",
  });

/** Whether two fillings of the form differ in anything that is in view. */
export function differ(...forms) {
  const [one, other] = forms.map((typed) => {
    const values = fields.parse(typed);
    const dob = readTypedDate(values.dob) ?? values.dob;
    return JSON.stringify({ ...values, ...hiddenBy(values), dob });
  });
  return one !== other;
}
