import { firstColumn, foldSql } from "../core/sql.js";

// About all that one surveyor holds. The bound keeps a form as quick to open on a fuller phone.
// NOT INDEXED, or SQLite would walk the whole index of villages to save itself a sort.
const HOUSEHOLDS = "households NOT INDEXED WHERE seq > (SELECT max(seq) FROM households) - 1000";
const CHILDREN = "children WHERE seq > (SELECT max(seq) FROM children) - 2000";

const mostUsed = (sql, column, recent) =>
  firstColumn(
    sql,
    `SELECT ${column} FROM ${recent} AND ${column} IS NOT NULL GROUP BY 1 ORDER BY count(*) DESC, max(seq) DESC`,
  );

export const householdSuggestions = async (sql) => ({
  places: await sql.all(
    `SELECT village, habitation FROM ${HOUSEHOLDS} AND village <> ''
    GROUP BY ${foldSql("village")}, ${foldSql("habitation")} ORDER BY max(seq) DESC`,
  ),
  motherTongues: await mostUsed(sql, "mother_tongue", HOUSEHOLDS),
});

export const childSuggestions = async (sql) => ({
  // Beside max(), SQLite takes the other columns from the row that holds it: the latest type.
  schools: await sql.all(`
    SELECT school_name AS name, school_type AS type, max(seq) AS lastUse
    FROM ${CHILDREN} AND school_name IS NOT NULL GROUP BY ${foldSql("school_name")} ORDER BY lastUse DESC`),
  reasons: await mostUsed(sql, "reason", CHILDREN),
  disabilityTypes: await mostUsed(sql, "disability_type", CHILDREN),
});
