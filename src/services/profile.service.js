import { findProfile, updateProfile } from "../db/profile.js";

export function createProfileService({ db }) {
  return {
    get: () => db.read(findProfile),

    /** An officer's area may be a whole district, with no block. */
    chooseArea: ({ districtCode, districtName, blockCode = null, blockName = null }) =>
      db.write((sql) =>
        updateProfile(sql, {
          activeDistrictCode: districtCode,
          activeDistrictName: districtName,
          activeBlockCode: blockCode,
          activeBlockName: blockName,
        }),
      ),
  };
}
