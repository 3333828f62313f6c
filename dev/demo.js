import { DAY_MS, timestampOf } from "../src/utils/dates.js";
import { setUpLogin, TEST_LOGINS, TEST_PIN } from "./logins.js";
import { sampleHouseholds } from "./sample/households.js";
import { VILLAGES } from "./sample/names.js";
import { PURULIA_FAMILIES } from "./sample/purulia.js";
import { csvOf, rowsOf } from "./sample/rows.js";
import { storeHouseholds } from "./sample/store.js";

const TEACHERS = [
  ["Anima Roy", "CWVGNM"],
  ["Biplab Gorai", "KQPTZD"],
  ["Farida Khatun", "MRHWEA"],
  ["Sunil Murmu", "TBNXLU"],
  ["Papiya Sen", "YDFJOS"],
];

async function demoSurveyor(services, households = 48, surveyNames = []) {
  const { clock } = services.device;
  await setUpLogin(services, TEST_LOGINS.surveyor);
  function vary(number, random) {
    const fromEnd = households - number;
    const savedAt = timestampOf(
      clock,
      clock.now() - Math.floor((6 * fromEnd) / households) * DAY_MS - (fromEnd % 8) * 9 * 60_000,
    );
    const state = fromEnd < 2 ? "draft" : fromEnd < 0.6 * households ? "completed" : "exported";
    const visit = fromEnd === 1 && {
      visitOutcome: "nobody_home",
      visitNote: "Parents back after 5 pm",
    };
    return {
      ...random.pick(PURULIA_FAMILIES),
      createdAt: savedAt,
      state,
      village: VILLAGES[number % 3],
      updatedAt: savedAt,
      completedAt: state === "draft" ? null : savedAt,
      ...visit,
    };
  }
  await storeHouseholds(services.db, sampleHouseholds({ households, vary }));
  for (const surveyName of surveyNames) {
    await services.surveys.start({ surveyName, currentPin: TEST_PIN });
    await storeHouseholds(services.db, sampleHouseholds({ households, vary }));
  }
}

/** A block's files as they really come: with a correction, a house visited twice and a few mishaps. */
function blockFiles(householdsEach) {
  const rounds = TEACHERS.map(([surveyorName, deviceTag], teacher) => [
    ...sampleHouseholds({
      seed: teacher + 1,
      households: householdsEach,
      vary: (number, random) => ({
        ...random.pick(PURULIA_FAMILIES),
        surveyorName,
        deviceTag,
        village: VILLAGES[2 * teacher + (number % 2)],
        blockName: teacher === 4 ? "Hurra" : "Hura",
      }),
    }),
  ]);
  const [first, second, third] = rounds[0].filter(({ children }) => children.length > 1);
  const completedAt = "2027-01-04T11:20:05+05:30";
  const corrected = [
    { ...first, completedAt, habitation: "Kumhar Para" },
    { ...second, completedAt, children: second.children.slice(1) },
  ];
  const again = (id) => id.replace(/^.{4}/, "aaaa");
  const [surveyorName, deviceTag] = TEACHERS[1];
  rounds[1].push({
    ...third,
    id: again(third.id),
    householdNo: "61",
    surveyorName,
    deviceTag,
    children: third.children.map((child) => ({ ...child, id: again(child.id) })),
  });
  rounds[2][3].children[0].name = "???? ?????";

  return [...rounds, corrected].map((households, day) => ({
    name: `survey_WB-PURULIA-HURA_${households[0].deviceTag}_2027010${day + 1}_1730.csv`,
    text: csvOf(households.flatMap(rowsOf)),
  }));
}

export async function importBlockFiles(services, householdsEach) {
  for (const { name, text } of blockFiles(householdsEach)) {
    const { uri } = await services.outbox.write(name, (append) => append(text));
    const picked = [{ name, uri, size: await services.device.files.sizeOf(uri) }];
    await services.imports.addPicked(picked, undefined, ({ surveys }) => surveys.at(-1).seq);
  }
}

async function demoOfficer(services) {
  await setUpLogin(services, { ...TEST_LOGINS.officer, area: TEST_LOGINS.surveyor.area });
  await importBlockFiles(services, 60);
  const surveyors = [...TEACHERS.map(([name]) => name), "Kajal Hansda"];
  const places = VILLAGES.map((village, at) => ({
    block: "Hura",
    village,
    habitation: "",
    surveyor: surveyors[Math.floor(at / 2)],
    expected: 28 + 3 * at,
  }));
  const schools = VILLAGES.map((village) => ({
    name: `${village} Primary School`,
    type: "government",
    village,
  }));
  await services.plans.replace({ district: "Purulia", places, schools });
}

/** Each fills a fresh install with invented data. */
export const DEMOS = {
  surveyor: demoSurveyor,
  officer: demoOfficer,
  thirdSurvey: (services, households) => demoSurveyor(services, households, ["2028", "2029"]),
};
