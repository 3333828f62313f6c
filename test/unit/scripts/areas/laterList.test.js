import { phoneOf } from "../../../support/phone.js";
import { columnOf, edit, exportOf, record } from "../../output/export/exporting.js";

test("a household keeps its area's names when a later list gives the codes other names", async () => {
  const phone = await phoneOf("surveyor");
  const { areas, profile } = phone.services;
  const [district] = await areas.list();
  const [block] = await areas.list(district.code);
  const codes = { districtCode: district.code, blockCode: block.code };

  await profile.chooseArea({ ...codes, districtName: "Old District", blockName: "Old Block" });
  const earlier = await record(phone);
  await profile.chooseArea({ ...codes, districtName: district.name, blockName: block.name });
  await record(phone);
  await edit(phone, earlier, { village: "Rakhera" });

  const file = await exportOf(phone);
  expect(columnOf(file, "District")).toEqual(["Old District", district.name]);
  expect(columnOf(file, "Block")).toEqual(["Old Block", block.name]);
});
