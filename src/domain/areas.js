export const areaOf = (profile) => ({
  districtCode: profile.activeDistrictCode,
  districtName: profile.activeDistrictName,
  blockCode: profile.activeBlockCode,
  blockName: profile.activeBlockName,
});

export const inSameBlock = (one, other) =>
  one.districtCode === other.districtCode && one.blockCode === other.blockCode;
