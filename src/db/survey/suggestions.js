import { IN_OPEN_SURVEY } from "../core/openSurvey.js";
import { firstColumn } from "../core/sql.js";

// About all that one surveyor holds. The bound keeps a form as quick to open on a fuller phone.
const HOUSEHOLDS = `(SELECT * FROM households WHERE ${IN_OPEN_SURVEY} ORDER BY save_order DESC LIMIT 1000)`;
const CHILDREN = "(SELECT * FROM children WHERE seq > (SELECT max(seq) FROM children) - 2000)";

const mostUsed = (sql, column, recent) =>
  firstColumn(
    sql,
    `SELECT ${column} FROM ${recent} WHERE ${column} IS NOT NULL GROUP BY 1 ORDER BY count(*) DESC, max(seq) DESC`,
  );

export const householdSuggestions = async (sql) => ({
  places: await sql.all(
    `SELECT village, habitation FROM ${HOUSEHOLDS} WHERE village <> ''
    GROUP BY village_key, substr(door_key, 1, instr(door_key, ' ')) ORDER BY max(seq) DESC`,
  ),
  motherTongues: await mostUsed(sql, "mother_tongue", HOUSEHOLDS),
});

export const childSuggestions = async (sql) => ({
  // Beside max(), SQLite takes the other columns from the row that holds it: the latest type.
  schools: await sql.all(`
    SELECT school_name AS name, school_type AS type, max(seq) AS lastUse
    FROM ${CHILDREN} WHERE school_name IS NOT NULL GROUP BY school_key ORDER BY lastUse DESC`),
  reasons: await mostUsed(sql, "reason", CHILDREN),
  disabilityTypes: await mostUsed(sql, "disability_type", CHILDREN),
});
