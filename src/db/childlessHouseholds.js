import { HOUSEHOLD_COLUMNS } from "../formats/columns.js";
import { NUMBER_ORDER } from "./migrations/002-survey.js";
import { fieldsSql, foldSql } from "./sql.js";
import { BLOCK_KEY, surveyedCellSql } from "./surveyedRows.js";

const CELLS = HOUSEHOLD_COLUMNS.map((column) => `${surveyedCellSql(column)} AS ${column.name}`);

/** A village's households that have no row, since a row is a child. The register still lists them. */
export const listChildless = (sql, { village, block }) =>
  sql.all(
    `SELECT ${CELLS.join(", ")}, ${fieldsSql(["memberCount", "visitOutcome"])} FROM households h
    WHERE ${foldSql("village")} = ${foldSql("?")} AND ${BLOCK_KEY} = ?
      AND id NOT IN (SELECT household_id FROM children) ORDER BY ${NUMBER_ORDER}`,
    [village, block],
  );
