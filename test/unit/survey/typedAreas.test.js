import { phoneOf } from "../../support/phone.js";
import { HURA } from "./surveyor.js";

let phone;
beforeEach(async () => (phone = await phoneOf("surveyor")));
const areas = () => phone.services.areas;
const codeOf = async (name, district) => (await areas().typed({ name }, district)).code;

test("a district lists its own blocks only", async () => {
  const [{ code }] = await areas().list();
  const blocks = await areas().list(code);
  expect(new Set(blocks.map(({ districtCode }) => districtCode))).toEqual(new Set([code]));
});

test("a typed name gets the same code on every phone, fit for a file's name", async () => {
  const code = await codeOf("वार्ड 12 East", "d1");
  expect(code).toMatch(/^[A-Za-z0-9-]+$/);
  expect(await codeOf(" वार्ड-१२  EAST.", "d1")).toBe(code);
  expect(await codeOf("वार्ड 13 East", "d1")).not.toBe(code);
  expect(await codeOf("वार्ड 12 East", "d2")).not.toBe(code);
});

test("typing a listed name chooses the listed place", async () => {
  const [district] = await areas().list();
  const [block] = await areas().list(district.code);
  expect(await areas().typed({ name: district.name.toUpperCase() })).toEqual(district);
  expect(await areas().typed({ name: block.name.toLowerCase() }, district.code)).toEqual(block);
});

test.each(["", "12", "...", "N/A", "none", "a".repeat(121)])("%j is no name", async (name) => {
  await expect(codeOf(name)).rejects.toMatchObject({ code: "invalid" });
});

test("a typed block that is like a listed one gets it offered, and one that is kept stays in the picker", async () => {
  const typed = await areas().typed({ name: "Para Block" }, HURA.districtCode);
  expect(await areas().alikeTo(typed, HURA.districtCode)).toMatchObject({ name: "Para" });
  await phone.services.profile.chooseArea({
    ...HURA,
    blockCode: typed.code,
    blockName: typed.name,
  });
  await phone.services.profile.chooseArea(HURA);
  expect((await areas().list(HURA.districtCode))[0]).toMatchObject(typed);
});
