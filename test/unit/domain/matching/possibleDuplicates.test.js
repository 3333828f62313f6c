import * as alikeNames from "../../../../src/domain/matching/alikeNames.js";
import { pairsAmong, plantGroups, score } from "./planted.js";
import { REGIONS } from "./regions.js";

/** The id's letter is the household: a1 and a2 live together. */
const child = (childId, childName, household) => ({
  childId,
  childName,
  dob: "2015-03-04",
  householdId: childId[0],
  householdNo: childId[0],
  headName: "Ratan Mahato",
  habitation: "Majhi Tola",
  ...household,
});
const pairsOf = (...children) =>
  pairsAmong(children)
    .map(([a, b]) => `${a.childId}=${b.childId}`)
    .sort();

afterEach(() => jest.restoreAllMocks());

test("a child is found again under another house number, with both names respelt", () => {
  const again = child("b1", "PUJA KUMARI", { headName: "Sri Roton Mahto", habitation: "" });
  expect(pairsOf(again, child("a1", "Pooja Mahato"))).toEqual(["a1=b1"]);
});

test("three records of a child give all three pairs", () => {
  const records = [child("a1", "Pooja"), child("b1", "Puja"), child("c1", "Pooja")];
  expect(pairsOf(...records)).toEqual(["a1=b1", "a1=c1", "b1=c1"]);
});

test.each([
  ["2015-01-01", ["a1=b1"]],
  ["2016-01-01", ["a1=b1"]],
  ["2016-03-04", ["a1=b1"]],
  ["2017-03-04", []],
  ["2015-03-05", []],
])("a second record born %s", (dob, pairs) => {
  expect(pairsOf(child("a1", "Pooja"), child("b1", "Pooja", { dob }))).toEqual(pairs);
});

test("both parents' names say more than the head's", () => {
  const parents = { motherName: "Rekha Mahato", fatherName: "Sujit Mahato" };
  const first = child("a1", "Pooja", parents);
  expect(pairsOf(first, child("b1", "Puja", { ...parents, headName: "Sita Devi" }))).toEqual([
    "a1=b1",
  ]);
  expect(
    pairsOf(
      first,
      child("b1", "Puja", { motherName: "Kalyani Mahato", fatherName: "Dilip Mahato" }),
    ),
  ).toEqual([]);
});

describe("twins", () => {
  const twins = [child("a1", "Anita"), child("a2", "Ankita")];

  test("are not a pair, however alike their names", () => {
    expect(pairsOf(...twins)).toEqual([]);
  });

  test("each pair with their own second record", () => {
    expect(pairsOf(...twins, child("b1", "Aneeta"), child("b2", "Ankeeta"))).toEqual([
      "a1=b1",
      "a2=b2",
    ]);
    expect(pairsOf(...twins, child("b2", "Ankita Mahato"))).toEqual(["a2=b2"]);
  });

  test("with rhyming names are not a pair when each surveyor met only one", () => {
    expect(pairsOf(child("a1", "Rina Mahato"), child("b1", "Mina Mahato"))).toEqual([]);
  });
});

test.each([
  ["another house", { headName: "Sita Devi" }, []],
  ["the same house", { headName: "Sita Devi", householdNo: "००7" }, ["a1=b1"]],
  [
    "that number elsewhere",
    { headName: "Sita Devi", householdNo: "7", habitation: "Hat Tala" },
    [],
  ],
  ["that number in another family", { headName: "Tapan Soren", householdNo: "7" }, []],
])("the same name under another head, at %s", (_, household, pairs) => {
  expect(
    pairsOf(child("a1", "Pooja", { householdNo: "7" }), child("b1", "Pooja", household)),
  ).toEqual(pairs);
});

test.each(Object.keys(REGIONS))("finds 95 in 100 planted repeats, at most 5 false: %s", (name) => {
  const { found, wrong } = score(plantGroups(REGIONS[name], 2026, 500));
  expect(found).toBeGreaterThanOrEqual(95);
  expect(wrong).toBeLessThanOrEqual(5);
});

describe("a large group", () => {
  const crowd = (groups) => plantGroups(REGIONS.north, 1, groups).flat();

  test("still gives up the repeats hidden in it", () => {
    const hidden = [
      child("x1", "Sumitra Tudu", { headName: "Budhan Tudu" }),
      child("y1", "Sumtra", { headName: "Tudu Budhan" }),
      child("z1", "Sumithra Tudu", { headName: "Budhon Tudu" }),
    ];
    expect(pairsOf(...crowd(500), ...hidden)).toEqual(expect.arrayContaining(["x1=y1", "x1=z1"]));
  });

  test("gives the same pairs in any order", () => {
    const children = crowd(100);
    expect(pairsAmong(children.toReversed())).toEqual(pairsAmong(children));
  });

  test.each([250, 1000])("of %i houses takes a fixed number of comparisons a child", (groups) => {
    const children = crowd(groups);
    const compare = jest.spyOn(alikeNames, "areAlikeNames");
    pairsAmong(children);
    expect(compare.mock.calls.length / children.length).toBeGreaterThan(1);
    expect(compare.mock.calls.length / children.length).toBeLessThan(50);
  });

  test("of identical records gives a few pairs for each, and leaves none out", () => {
    const records = Array.from({ length: 500 }, (_, id) =>
      child(`a${id}`, "Pooja", { householdId: `h${id}` }),
    );
    const pairs = pairsAmong(records);
    expect(pairs.length).toBeLessThanOrEqual(1500);
    expect(new Set(pairs.flat()).size).toBe(500);
  });
});
