import { listTypedAreas } from "../../db/account/profile.js";
import { areAlikePlaces } from "../../domain/matching/alikePlaces.js";
import { foldName } from "../../domain/names.js";
import { areaNameSchema } from "../../domain/schemas/area.js";
import { parseOrRefuse } from "../../domain/schemas/rules.js";
import { toAsciiDigits } from "../../utils/text.js";

const TYPED_CODE_DIGITS = 10;

/** The blocks of a district, or the districts when none is given. Most starts never need them. */
async function listBundled(districtCode) {
  const { districts, blocks } = await import("../../config/areaList.js");
  return districtCode ? blocks.filter((block) => block.districtCode === districtCode) : districts;
}

// Typed codes are stored and stand in file names, so this stays as it is even if `foldName` changes.
const spellingForCode = (name) =>
  toAsciiDigits(name)
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]/gu, "");

export function createAreaService({ device: { crypto }, db }) {
  /** The place that a name means. An unlisted one's code comes from its name, so every phone agrees. */
  async function placeNamed(name, districtCode = null) {
    const same = (await listBundled(districtCode)).filter(
      (place) => foldName(place.name) === foldName(name),
    );
    if (same.length === 1) return same[0];
    const hash = await crypto.sha256(`${districtCode ?? ""}/${spellingForCode(name)}`);
    return { code: `T-${hash.slice(0, TYPED_CODE_DIGITS)}`, name };
  }

  async function list(districtCode = null) {
    const typed = (await db.read(listTypedAreas)).filter(
      (place) => place.districtCode === districtCode,
    );
    return [...typed, ...(await listBundled(districtCode))];
  }

  return {
    list,
    typed: async (answers, districtCode) =>
      placeNamed(parseOrRefuse(areaNameSchema, answers).name, districtCode),

    /** A listed place that a typed one may be meant for. */
    async alikeTo({ code, name }, districtCode) {
      const places = await list(districtCode);
      return places.some((place) => place.code === code)
        ? null
        : (places.find((place) => areAlikePlaces(place.name, name)) ?? null);
    },

    /** The area that a file names, with the codes of the `active` one as far as the names are its. */
    async named({ district, block }, active) {
      const isActive = (name, own) => own != null && foldName(name) === foldName(own);
      const inDistrict = isActive(district, active.districtName);
      if (inDistrict && isActive(block, active.blockName)) return active;
      const { code: districtCode, name: districtName } = inDistrict
        ? { code: active.districtCode, name: active.districtName }
        : await placeNamed(district);
      const { code: blockCode, name: blockName } = await placeNamed(block, districtCode);
      return { districtCode, districtName, blockCode, blockName };
    },
  };
}
