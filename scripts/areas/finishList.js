import { nameKey } from "./names.js";

const { compare } = new Intl.Collator("en");
const byName = (a, b) =>
  compare(a.name, b.name) || compare(a.code, b.code) || compare(a.districtCode, b.districtCode);

/** Pickers and exports show names alone, so two of one name under one parent carry their codes. */
function tellNamesakesApart(areas, parentOf) {
  const keyOf = (area) => `${parentOf(area)}/${nameKey(area.name)}`;
  const uses = new Map();
  for (const key of areas.map(keyOf)) uses.set(key, (uses.get(key) ?? 0) + 1);
  return areas.map((area) =>
    uses.get(keyOf(area)) > 1 ? { ...area, name: `${area.name} (${area.code})` } : area,
  );
}

const wholeDistrictBlock = ({ code, name }) => ({
  code: `${code}-ALL`,
  districtCode: code,
  name,
  wholeDistrict: true,
});

/** The list as the pickers need it: sorted, with no empty district and no two rows that read alike. */
export function finishList(found) {
  const districts = tellNamesakesApart(found.districts, (district) => district.state);
  const blocks = tellNamesakesApart(found.blocks, (block) => block.districtCode);
  const divided = new Set(blocks.map((block) => block.districtCode));
  const whole = districts.filter(({ code }) => !divided.has(code)).map(wholeDistrictBlock);
  return { districts: districts.sort(byName), blocks: [...blocks, ...whole].sort(byName) };
}
