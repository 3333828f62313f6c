import { COLUMNS } from "../../domain/columns.js";
import { fieldsSql } from "./sql.js";

/** The 28 columns under their names in the file: `row.ChildName`. */
export const ROW_FIELDS = COLUMNS.map(({ column, name }) => `${column} AS ${name}`).join(", ");

/** What a row source has beyond the 28 columns. */
export const DETAIL_FIELDS = fieldsSql(["memberCount", "motherName", "fatherName", "schoolType"]);
