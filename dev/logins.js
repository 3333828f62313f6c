export const TEST_PIN = "2468";

const PURULIA = { districtCode: "WB-PURULIA", districtName: "Purulia" };

export const TEST_LOGINS = {
  surveyor: {
    profile: {
      name: "Anima Roy",
      designation: "Assistant teacher",
      role: "surveyor",
      pin: TEST_PIN,
    },
    area: { ...PURULIA, blockCode: "WB-PURULIA-HURA", blockName: "Hura" },
  },
  officer: {
    profile: {
      name: "Debasish Sen",
      designation: "Inspector of schools",
      role: "officer",
      pin: TEST_PIN,
    },
    area: PURULIA,
  },
};

/** Takes a fresh install through first run. */
export async function setUpLogin(services, { profile, area }) {
  await services.session.start();
  await services.session.setUp(profile);
  await services.profile.chooseArea(area);
}
