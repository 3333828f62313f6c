import { YES_NO } from "../config/answers.js";
import { OUTCOMES } from "../config/followUps.js";
import { AT, COLUMNS } from "./columns.js";

const column = ([name, key, width, kind = "text", list]) => ({
  name,
  column: key,
  width,
  kind,
  list,
});
const shared = (...names) => names.map((name) => COLUMNS[AT[name]]);

/** The sheets of a survey workbook that say what the 28 columns cannot. Each starts with an ID. */
export const SHEETS = {
  details: {
    name: "Details",
    columns: [
      ...shared("ChildID"),
      ...[
        ["MotherName", "mother_name", 24],
        ["FatherName", "father_name", 24],
        ["SchoolType", "school_type", 14],
        ["Members", "member_count", 12, "integer"],
      ].map(column),
    ],
  },
  doors: {
    name: "Doors",
    columns: [
      ...shared("HouseholdID", "District", "Block", "Village", "Habitation", "HouseholdNo"),
      ...[
        ["Outcome", "outcome", 18],
        ["VisitedAt", "visited_at", 27, "timestamp"],
      ].map(column),
      ...shared("SurveyorName", "DeviceTag"),
    ],
  },
  followUps: {
    name: "Follow-up",
    columns: [
      ["EntryID", "id", 38, "id"],
      ["ChildID", "child_id", 38, "id"],
      ["Date", "date", 12, "date"],
      ["Outcome", "outcome", 22, "label", OUTCOMES],
      ["School", "school", 32],
      ["Class", "class", 9, "integer"],
      ["Note", "note", 32],
      ["RecordedBy", "recorded_by", 22],
      ["RecordedAt", "recorded_at", 27, "timestamp"],
      ["TakenBack", "taken_back", 13, "label", YES_NO],
    ].map(column),
  },
  removed: { name: "Removed", columns: [column(["RemovedID", "id", 38, "id"])] },
};

/** What a shared list adds to a child's row. */
export const OUTCOME_COLUMNS = [
  ["FollowUp", "outcome", 22],
  ["FollowUpDate", "outcome_date", 16, "date"],
].map(column);
