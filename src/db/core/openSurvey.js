import { insertRecord, updateRecord } from "./sql.js";

/** Every record belongs to a survey, and queries see the open one unless they say otherwise. */
export const OPEN_SURVEY = "(SELECT seq FROM surveys WHERE is_open)";

export const IN_OPEN_SURVEY = `survey = ${OPEN_SURVEY}`;

export const SURVEY_BEFORE = `(SELECT max(seq) FROM surveys WHERE seq < ${OPEN_SURVEY})`;

export const insertInSurvey = (sql, table, record) =>
  insertRecord(sql, table, record, { survey: OPEN_SURVEY });

export const updateInSurvey = (sql, table, id, changes) =>
  updateRecord(sql, table, id, changes, IN_OPEN_SURVEY);
