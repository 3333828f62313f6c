import { BLANK_CHILD } from "../../../src/domain/schemas/child.js";
import { DROPOUT, NEVER_ENROLLED, SPECIAL_NEEDS } from "./answers.js";
import { surveyor } from "./surveyor.js";

test("a sibling starts with the parents' names, and nothing else", async () => {
  const { draft, children, newChild } = await surveyor();
  const parents = { motherName: "Nasrin", fatherName: "Anwar" };
  const sibling = newChild(await draft({}, [parents]));
  expect(await children.open(sibling)).toMatchObject({
    headName: "Md Rahim",
    typed: { ...BLANK_CHILD, ...parents },
  });
  expect((await children.open(newChild(await draft()))).typed).toEqual(BLANK_CHILD);
});

test("places are offered once, the latest first, and tongues by use", async () => {
  const { draft, households } = await surveyor();
  expect((await households.open("new")).suggestions).toEqual({ places: [], motherTongues: [] });
  await draft({ village: "dubra" });
  await draft({ village: "Rakhera", habitation: "" });
  await draft({ motherTongue: "santali" });
  await draft({ village: "", motherTongue: null });
  expect((await households.open("new")).suggestions).toEqual({
    places: [
      { village: "Dubra", habitation: "Majhi Tola" },
      { village: "Rakhera", habitation: "" },
    ],
    motherTongues: ["bengali", "santali"],
  });
});

test("a school brings its latest type, and long lists start with the most used", async () => {
  const { draft, children, newChild } = await surveyor();
  await draft({}, [
    { schoolName: "dubra high school", schoolType: "aided" },
    { schoolName: "St Xavier", schoolType: "private" },
    { schoolType: "government", ...SPECIAL_NEEDS },
    DROPOUT,
    DROPOUT,
    NEVER_ENROLLED,
  ]);
  expect((await children.open(newChild(await draft()))).suggestions).toMatchObject({
    schools: [
      { name: "Dubra High School", type: "government" },
      { name: "St Xavier", type: "private" },
    ],
    reasons: ["working", "financial"],
    disabilityTypes: ["low_vision"],
  });
});
