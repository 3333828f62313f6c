import Papa from "papaparse";
import {
  COMMUNITIES,
  EDUCATION_STATUSES,
  GENDERS,
  RELIGIONS,
  YES_NO,
} from "../../src/config/answers.js";
import { DISABILITY_TYPES } from "../../src/config/disabilities.js";
import { MOTHER_TONGUES } from "../../src/config/languages.js";
import { REASONS } from "../../src/config/reasons.js";
import { HEADER } from "../../src/domain/columns.js";

const labelOrOther = (list, code, text) =>
  code === "other" && text ? `Other: ${text}` : list.labelOf(code);

/** A household's rows, 28 cells each. It shares no code with the export, so it can judge it. */
export const rowsOf = (household) =>
  household.children.map((child) =>
    [
      household.id,
      child.id,
      household.districtName,
      household.blockName,
      household.village,
      household.habitation,
      household.householdNo,
      household.headName,
      labelOrOther(RELIGIONS, household.religion, household.religionOther),
      labelOrOther(COMMUNITIES, household.community, household.communityOther),
      labelOrOther(MOTHER_TONGUES, household.motherTongue, household.motherTongueOther),
      child.name,
      GENDERS.labelOf(child.gender),
      child.dob,
      child.ageYears,
      EDUCATION_STATUSES.labelOf(child.educationStatus),
      child.schoolName,
      child.currentClass,
      child.lastClass,
      child.leftYear,
      REASONS.labelOf(child.reason),
      YES_NO.labelOf(child.isCwsn),
      DISABILITY_TYPES.labelOf(child.disabilityType),
      YES_NO.labelOf(child.hasCertificate),
      YES_NO.labelOf(child.receivingSupport),
      household.completedAt,
      household.surveyorName,
      household.deviceTag,
    ].map((value) => String(value ?? "")),
  );

/** The text of a survey file that holds these rows. */
export const csvOf = (rows) => `\uFEFF${Papa.unparse([HEADER, ...rows])}\r\n`;
