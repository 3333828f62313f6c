import {
  COMMUNITIES,
  EDUCATION_STATUSES,
  GENDERS,
  RELIGIONS,
  SCHOOL_TYPES,
  YES_NO,
} from "../../config/answers.js";
import { OTHER } from "../../config/codeList.js";
import { DISABILITY_TYPES } from "../../config/disabilities.js";
import { OUTCOMES } from "../../config/followUps.js";
import { MOTHER_TONGUES } from "../../config/languages.js";
import { REASONS } from "../../config/reasons.js";
import { compareBy, lastBy } from "../../utils/compare.js";
import { groupBy } from "../../utils/groupBy.js";
import { AT, HEADER, OTHER_PREFIX } from "../columns.js";
import { childSchema, typedChild } from "../schemas/child.js";
import { householdSchema, typedHousehold } from "../schemas/household.js";

// The way back from a survey workbook's rows to a surveyor's records.

const codeOf = (list, label) => list.withLabel(label)?.code ?? null;
const wholeNumber = (cell) => (/^\d{1,9}$/.test(cell) ? Number(cell) : null);

function withOther(field, list, cell) {
  const isListed = cell === "" || list.withLabel(cell);
  return {
    [field]: isListed ? codeOf(list, cell) : OTHER,
    [`${field}Other`]: isListed ? "" : cell.replace(OTHER_PREFIX, ""),
  };
}

const childOf = (row, [, motherName, fatherName, schoolType] = []) => ({
  id: row.ChildID,
  householdId: row.HouseholdID,
  name: row.ChildName,
  gender: codeOf(GENDERS, row.Gender),
  dob: row.DOB,
  ageYears: Number(row.Age),
  motherName: motherName || null,
  fatherName: fatherName || null,
  educationStatus: codeOf(EDUCATION_STATUSES, row.Status),
  schoolName: row.School || null,
  schoolType: codeOf(SCHOOL_TYPES, schoolType),
  currentClass: wholeNumber(row.Class),
  lastClass: wholeNumber(row.LastClass),
  leftYear: wholeNumber(row.LeftYear),
  reason: codeOf(REASONS, row.Reason),
  isCwsn: codeOf(YES_NO, row.CWSN),
  disabilityType: codeOf(DISABILITY_TYPES, row.DisabilityType),
  hasCertificate: codeOf(YES_NO, row.Certificate),
  receivingSupport: codeOf(YES_NO, row.Support),
});

/** `details` are the rows of the Details sheet by ChildID. A ChildID that comes again is skipped. */
export function householdsFromRows(cellRows, details) {
  const rows = Array.from(groupBy(cellRows, (cells) => cells[AT.ChildID]).values(), ([cells]) =>
    Object.fromEntries(HEADER.map((name, at) => [name, cells[at]])),
  );
  return Array.from(groupBy(rows, (row) => row.HouseholdID).values(), (own) => {
    const row = lastBy(
      own,
      compareBy(({ SurveyedAt }) => SurveyedAt),
    );
    return {
      place: { district: row.District, block: row.Block },
      household: {
        id: row.HouseholdID,
        village: row.Village,
        habitation: row.Habitation,
        householdNo: row.HouseholdNo,
        headName: row.HeadName,
        ...withOther("religion", RELIGIONS, row.Religion),
        ...withOther("community", COMMUNITIES, row.Community),
        ...withOther("motherTongue", MOTHER_TONGUES, row.MotherTongue),
        memberCount: wholeNumber(details.get(row.ChildID)?.[4] ?? ""),
        completedAt: row.SurveyedAt || null,
      },
      children: own.map((each) => childOf(each, details.get(each.ChildID))),
    };
  });
}

/** Whether a loaded household passed every rule on the day that it was surveyed. */
export const isWholeRecord = (household, children) =>
  household.completedAt !== null &&
  householdSchema(children.length).safeParse(typedHousehold(household)).success &&
  children.every(
    (child) =>
      childSchema(household.completedAt.slice(0, 10), child.dob).safeParse(typedChild(child))
        .success,
  );

/** A child's entries from rows of the Follow-up sheet, the latest first. */
export const entriesFromRows = (rows = []) =>
  rows
    .map(([, , date, outcome, school, inClass, , , recordedAt, takenBack]) => ({
      date,
      outcome: codeOf(OUTCOMES, outcome),
      school,
      class: inClass,
      recordedAt,
      isTakenBack: codeOf(YES_NO, takenBack),
    }))
    .sort(
      compareBy(
        ({ date }) => date,
        ({ recordedAt }) => Date.parse(recordedAt),
      ),
    )
    .reverse();
