import { sampleHouseholds } from "../../../dev/sample/households.js";
import { rowsOf } from "../../../dev/sample/rows.js";
import { storeHouseholds } from "../../../dev/sample/store.js";
import { ROW_FIELDS } from "../../../src/db/core/rowFields.js";
import { SURVEYED_ROWS } from "../../../src/db/survey/surveyedRows.js";
import { phoneOf } from "../../support/phone.js";

test("the surveyor's rows are spelt as a file spells them", async () => {
  const { services } = await phoneOf("surveyor");
  const vary = (_, random) => ({ state: random.pick(["draft", "completed", "exported"]) });
  const households = [...sampleHouseholds({ children: 400, vary })];
  await storeHouseholds(services.db, households);

  const rows = await services.db.read((sql) =>
    sql.all(`SELECT ${ROW_FIELDS} FROM (${SURVEYED_ROWS.rows}) ORDER BY row_key`),
  );

  expect(rows.map(Object.values)).toEqual(households.flatMap(rowsOf));
});
