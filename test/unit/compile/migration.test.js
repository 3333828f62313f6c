import { TEST_LOGINS, TEST_PIN } from "../../../dev/logins.js";
import { EVERY_ROW } from "../../../src/config/limits.js";
import { insertRecord } from "../../../src/db/core/sql.js";
import { COLUMNS } from "../../../src/domain/columns.js";
import { leaveEarlierDatabase } from "../../support/earlierRelease.js";
import { NOW } from "../../support/phone.js";
import { usedPhone } from "../account/phones.js";
import { row } from "./officer.js";

test("two records that schema 4 counted beside one dropped for both still count", async () => {
  const phone = await usedPhone();
  await phone.services.profile.edit({ ...TEST_LOGINS.officer.profile, currentPin: TEST_PIN });
  await leaveEarlierDatabase(phone, 4, []);
  const { id, uri } = await phone.services.vault.inUse();
  const sql = await phone.device.database.open(uri, await phone.services.keyring.keyOf(id));
  await insertRecord(sql, "imports", { fileName: "survey.csv", importedAt: NOW, rowCount: 3 });
  for (const [line, childId] of ["a", "b", "c"].entries()) {
    const cells = row(childId, { HouseholdID: `h${line}` }).map((cell, at) => [
      COLUMNS[at].column,
      cell,
    ]);
    await insertRecord(sql, "imported_rows", {
      seq: 2 ** 32 + line,
      isCounted: childId !== "b",
      ...Object.fromEntries(cells),
    });
  }
  await sql.exec("INSERT INTO pair_verdicts VALUES ('a', 'b', 'b'), ('b', 'c', 'b')");
  await sql.close();

  await phone.restart();
  expect(await phone.services.lists.page(EVERY_ROW, {})).toMatchObject([
    { ChildID: "a" },
    { ChildID: "c" },
  ]);
});
