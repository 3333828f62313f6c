import { IN_OPEN_SURVEY } from "../core/openSurvey.js";
import { countAndCheck, firstRow, listed } from "../core/sql.js";

/**
 * What each surveyor has sent from each village. It reads every version, so that a surveyor whose
 * children were all duplicates is there, and a later visit shows though it changed nothing.
 */
export const listReported = (sql) =>
  sql.all(`
    SELECT shown_district AS district, shown_block AS block, shown_village AS village,
      surveyor, deviceTag, households, children, lastSurveyedOn
    FROM (
      SELECT place, min(surveyor_name) AS surveyor, device_tag AS deviceTag,
        count(DISTINCT household_id) FILTER (WHERE is_counted) AS households, sum(is_counted) AS children,
        substr(max(surveyed_at), 1, 10) AS lastSurveyedOn
      FROM versions WHERE is_counted IN (0, 1) AND ${IN_OPEN_SURVEY} GROUP BY place, device_tag, surveyor_key)
    JOIN places ON seq = place`);

/** The `count` and `check` of the children that these files of one sender hold and have not withdrawn. */
export const countStillSent = (sql, files) =>
  firstRow(
    sql,
    `SELECT ${countAndCheck("child_id")} FROM (
      SELECT DISTINCT child_id, survey FROM versions
      WHERE seq IN (SELECT version_seq FROM copies WHERE import_seq IN ${listed("$files")})) sent
    WHERE NOT EXISTS (
      SELECT 1 FROM withdrawals WHERE child_id = sent.child_id AND survey = sent.survey AND +import_seq IN ${listed("$files")})`,
    { $files: JSON.stringify(files.map(({ seq }) => seq)) },
  );
