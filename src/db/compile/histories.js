import { ANSWER_COLUMNS } from "../../domain/compile/versions.js";
import { groupBy } from "../../utils/groupBy.js";
import { IN_OPEN_SURVEY } from "../core/openSurvey.js";
import { firstJson } from "../core/sql.js";

const filesListing = (kind) => `json((
  SELECT json_group_array(import_seq) FROM extras CROSS JOIN extra_copies ON extra_seq = extras.seq
  WHERE extras.kind = '${kind}' AND id IN (own.child_id, own.household_id) AND extras.survey = own.survey))`;

const VERSIONS = `
  SELECT json_group_array(json_object(
    'seq', seq, 'childId', child_id, 'district', district, 'block', block, 'village', village,
    'householdNo', household_no, 'surveyed', unixepoch(surveyed_at) * 1000,
    'answers', json_array(${ANSWER_COLUMNS.map(({ column }) => column)}) || '',
    'state', state, 'hasHistory', has_history,
    'copies', json((SELECT json_group_array(json_array(import_seq, line)) FROM copies WHERE version_seq = own.seq)),
    'householdIn', json((
      SELECT json_group_array(DISTINCT import_seq) FROM versions other CROSS JOIN copies ON version_seq = other.seq
      WHERE other.household_id = own.household_id AND other.survey = own.survey)),
    'removedIn', ${filesListing("removed")},
    'rejectedIn', ${filesListing("rejected")},
    'isHouseholdLeftOut', EXISTS (
      SELECT 1 FROM decisions WHERE subject = own.household_id AND survey = own.survey AND kind = 'leave_out_household')))
  FROM json_each(?) CROSS JOIN versions own ON child_id = value AND ${IN_OPEN_SURVEY}`;

const DECISIONS = `
  SELECT json_group_array(json_object(
    'childId', subject, 'kind', kind, 'versionSeq', version_seq, 'afterImport', after_import) ORDER BY seq)
  FROM json_each(?) CROSS JOIN decisions ON subject = value AND ${IN_OPEN_SURVEY}`;

/** All that is stored about each of these children, as `judgeChild` takes it. */
export async function loadHistories(sql, childIds, filesBySeq) {
  const byChild = async (query) =>
    groupBy(await firstJson(sql, query, [JSON.stringify(childIds)]), ({ childId }) => childId);
  const decisions = await byChild(DECISIONS);
  return Array.from(await byChild(VERSIONS), ([id, versions]) => ({
    id,
    versions,
    copies: versions.flatMap((version) =>
      version.copies.map(([seq, line]) => ({ version, file: filesBySeq.get(seq), line })),
    ),
    householdIn: versions.flatMap(({ householdIn }) => householdIn),
    removedIn: versions.flatMap(({ removedIn }) => removedIn),
    rejectedIn: versions.flatMap(({ rejectedIn }) => rejectedIn),
    decisions: (decisions.get(id) ?? []).map((decision) => ({
      ...decision,
      version: versions.find(({ seq }) => seq === decision.versionSeq),
    })),
  }));
}
