import { planOfQueries } from "../../support/queryPlans.js";
import { newOfficer, row } from "./officer.js";

/** How often `work` goes through every child: in the `index` alone or at first, and in whole `rows`. */
async function passesOf(work) {
  const officer = await newOfficer();
  await officer.receive([row("a", { SurveyorName: "Anima Roy" })]);
  const plan = await planOfQueries(officer.db, () => work(officer));
  const count = (pattern) => plan.match(pattern)?.length ?? 0;
  return { index: count(/versions_counted/g), rows: count(/SCAN versions$/gm) };
}

test.each([
  ["Compile's totals", 0, ({ compile }) => compile.overview()],
  ["a child's record", 0, ({ lists }) => lists.child("a")],
  ["a village's register", 2, ({ print }) => print.onPaper({ kind: "register", village: "Dubra" })],
  ["a village's file", 2, ({ exports }) => exports.create({ format: "csv", village: "Dubra" })],
  [
    "every table for one surveyor",
    1,
    ({ reports }) => reports.writeWorkbook({ surveyor: "Anima Roy" }),
  ],
])("%s takes %i passes over the index, and none over the rows", async (_, index, work) => {
  expect(await passesOf(work)).toEqual({ index, rows: 0 });
});
