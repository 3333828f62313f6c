import { foldName } from "../../domain/names.js";
import { areaNameSchema } from "../../domain/schemas/area.js";
import { parseOrRefuse } from "../../domain/schemas/rules.js";
import { toAsciiDigits } from "../../utils/text.js";

const TYPED_CODE_DIGITS = 10;

// Thousands of names that most starts never need.
const loadList = () => import("../../config/areaList.js");

const placeKeyOf = (name) => foldName(toAsciiDigits(name)).replace(/[^\p{L}\p{M}\p{N}]/gu, "");

export function createAreaService({ device: { crypto } }) {
  /** The blocks of a district, or the districts when none is given. */
  async function list(districtCode = null) {
    const { districts, blocks } = await loadList();
    return districtCode ? blocks.filter((block) => block.districtCode === districtCode) : districts;
  }

  return {
    list,

    /** The place that a typed name means. Its code comes from the name, so every phone agrees. */
    async typed(answers, districtCode = null) {
      const { name } = parseOrRefuse(areaNameSchema, answers);
      const spelling = placeKeyOf(name);
      const listed = (await list(districtCode)).filter(
        (place) => placeKeyOf(place.name) === spelling,
      );
      if (listed.length === 1) return listed[0];
      const hash = await crypto.sha256(`${districtCode ?? ""}/${spelling}`);
      return { code: `T-${hash.slice(0, TYPED_CODE_DIGITS)}`, name };
    },
  };
}
