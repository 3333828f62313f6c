import bundled from "../../../../assets/areas.json";
import { buildStarterList } from "../../../../scripts/areas/starterList.js";

const starter = buildStarterList();
const blocksOf = (code) => starter.blocks.filter((block) => block.districtCode === code);

// The bundled list may be an official one, so it is held to the rules and not to the starter.
describe.each([
  ["starter", starter],
  ["bundled", bundled],
])("the %s list", (_, { districts, blocks }) => {
  test("has a block in every district, and a district for every block", () => {
    const parents = new Set(blocks.map((block) => block.districtCode));
    expect([...parents].sort()).toEqual(districts.map((district) => district.code).sort());
  });

  test("has codes that fit a file name and cannot be those of typed areas", () => {
    const unfit = [...districts, ...blocks].filter(({ code }) => !/^(?!T-)[A-Z0-9-]+$/.test(code));
    expect(unfit).toEqual([]);
  });

  test.each(["code", "name"])("has no block %s twice in a district", (field) => {
    const keys = new Set(blocks.map((block) => `${block.districtCode}/${block[field]}`));
    expect(keys.size).toBe(blocks.length);
  });
});

test("codes are made of the state and the names", () => {
  expect(starter.districts).toContainEqual({
    code: "JH-RANCHI",
    name: "Ranchi",
    state: "Jharkhand",
  });
  expect(blocksOf("JH-RANCHI").map((block) => block.code)).toContain("JH-RANCHI-KANKE");
});

test("districts join within their state, whatever its postal spelling or a bracketed suffix", () => {
  const namesIn = (code) => blocksOf(code).map((block) => block.name);
  expect(namesIn("HP-BILASPUR")).toContain("Ghumarwin(T)");
  expect(namesIn("CG-BILASPUR")).toContain("Kota");
  expect(namesIn("CG-BILASPUR")).not.toContain("Ghumarwin(T)");
});

test("a district with only a near match in the postal data is offered whole", () => {
  expect(blocksOf("CG-KOREA")).toEqual([
    { code: "CG-KOREA-ALL", districtCode: "CG-KOREA", name: "Korea", wholeDistrict: true },
  ]);
});
