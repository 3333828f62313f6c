import { AT, COLUMNS } from "./columns.js";

const column = ([name, key, width, kind = "text"]) => ({ name, column: key, width, kind });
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
  removed: { name: "Removed", columns: [column(["RemovedID", "id", 38, "id"])] },
};
