import { childSuggestions, householdSuggestions } from "../../../src/db/survey/suggestions.js";
import { planOfQueries } from "../../support/queryPlans.js";
import { HOUSEHOLD } from "./answers.js";
import { surveyor } from "./surveyor.js";

async function planOf(work) {
  const app = await surveyor();
  const id = await app.completed();
  return planOfQueries(app.db, () => work(app, id));
}

test.each([
  ["Home", ({ householdList }) => householdList.overview()],
  ["the village filter", ({ householdList }) => householdList.villages()],
  ["the next household", ({ households }, id) => households.open("new", { after: id })],
  ["the number check", ({ households }) => households.numberClash("new", "12")],
  ["the household's chips", ({ db }) => db.read(householdSuggestions)],
  ["the child's chips", ({ db }) => db.read(childSuggestions)],
  ["saving and completing", ({ completed }) => completed({ ...HOUSEHOLD, householdNo: "13" })],
])("%s does not read every record", async (_, work) => {
  const plan = await planOf(work);
  expect(plan).not.toBe("");
  expect(plan).not.toMatch(/SCAN (households|children)\b(?!.*drafts_by)/);
});

test("a child's record is found by its ID", async () => {
  expect(await planOf(({ lists }) => lists.child("any"))).toMatch(/SEARCH c .*\(id=\?/);
});

test.each([
  [{}, "households_by_save"],
  [{ order: "number" }, "households_by_number"],
  [{ group: "toRevisit" }, "drafts_by_save"],
  [{ group: "draft", order: "number" }, "drafts_by_number"],
  [{ village: "Dubra" }, "village_by_save"],
  [{ village: "Dubra", order: "number" }, "village_by_number"],
  [{ search: "Rahim", has: ["dropout"] }, "households_by_save"],
])("the list with %j walks %s, and sorts nothing", async (filter, index) => {
  const plan = await planOf(({ numbers }) => numbers(filter));
  expect(plan).toContain(index);
  expect(plan).not.toContain("TEMP B-TREE");
});

test.each([
  "SELECT 1 FROM households h CROSS JOIN children c ON c.survey = h.survey AND +c.household_id = h.id",
  "SELECT (SELECT count(*) FROM children WHERE name = head_name) FROM households",
])("every test's phone refuses the quadratic %s", async (query) => {
  const { db } = await surveyor();
  await expect(db.read((sql) => sql.all(query))).rejects.toThrow("is repeated for each row");
});
