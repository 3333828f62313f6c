const LOOP = /^(SCAN|SEARCH) /;
// Tables of a few rows, given values, and the scan by which deleting a file reaches `overlaps`.
const SHORT_LOOP =
  /^\w+ (surveys|profile|plans|duplicate_search|overlaps|CONSTANT|\(subquery)|VIRTUAL TABLE/;
const NARROWING_TERM = /(\(|AND )(?!(survey|is_counted|kind|role)=)\w+=\?/;

const readsWholeSurvey = ({ detail }) =>
  LOOP.test(detail) && !SHORT_LOOP.test(detail) && !NARROWING_TERM.test(detail);

/** Whether a step of `plan` runs again for each row of a loop other than that over the surveys. */
function isRepeated(step, plan) {
  if (!step || /^(LIST|SCALAR) SUBQUERY|^MATERIALIZE/.test(step.detail)) return false;
  const isOuterLoop = ({ id, parent, detail }) =>
    parent === step.parent &&
    id < step.id &&
    LOOP.test(detail) &&
    !/^SCAN (surveys|CONSTANT)/.test(detail);
  return (
    plan.some(isOuterLoop) ||
    isRepeated(
      plan.find(({ id }) => id === step.parent),
      plan,
    )
  );
}

const checked = new Set();

/**
 * Fails any statement that would read a whole survey once for each row. Tests are too small to show
 * that by their time, but with no statistics SQLite's plan is the same at any size.
 */
export function refuseQuadraticQueries(database) {
  const { open } = database;
  database.open = async (...file) => {
    const connection = await open(...file);
    const checking = (call) => async (query, params) => {
      if (!checked.has(query) && !query.startsWith("EXPLAIN")) {
        const plan = await connection.all(`EXPLAIN QUERY PLAN ${query}`, params);
        const step = plan.find((each) => readsWholeSurvey(each) && isRepeated(each, plan));
        if (step) throw new Error(`"${step.detail}" is repeated for each row of: ${query}`);
        checked.add(query);
      }
      return call(query, params);
    };
    return { ...connection, run: checking(connection.run), all: checking(connection.all) };
  };
}

/** SQLite's plan for every query that `work` makes of `db`. */
export async function planOfQueries(db, work) {
  const sql = await db.read((connection) => connection);
  const queries = jest.spyOn(sql, "all");
  await work();
  const steps = [];
  for (const [query, params] of [...queries.mock.calls])
    steps.push(...(await sql.all(`EXPLAIN QUERY PLAN ${query}`, params)));
  return steps.map(({ detail }) => detail).join("\n");
}
