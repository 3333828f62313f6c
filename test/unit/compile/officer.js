import fs from "node:fs";
import Papa from "papaparse";
import { sampleHouseholds } from "../../../dev/sample/households.js";
import { csvOf, rowsOf } from "../../../dev/sample/rows.js";
import { EVERY_ROW } from "../../../src/config/limits.js";
import { HEADER } from "../../../src/domain/columns.js";
import { foldName } from "../../../src/domain/names.js";
import { compareBy } from "../../../src/utils/compare.js";
import { importFiles, phoneOf } from "../../support/phone.js";

/** A survey time on this day of December 2026. */
export const day = (date, time = "10:15:20") =>
  `2026-12-${String(date).padStart(2, "0")}T${time}+05:30`;

/** The name of a file that the phone `tag` made on this day of December 2026. */
export const sentBy = (tag, date) =>
  `survey_HURA_${tag}_202612${String(date).padStart(2, "0")}_1800.csv`;

export const DRAFT = "";
export const DROPOUT = {
  Status: "Dropout",
  School: "",
  Class: "",
  LastClass: "3",
  LeftYear: "2024",
};

const USUAL = {
  HouseholdID: "h1",
  District: "Purulia",
  Block: "Hura",
  Village: "Dubra",
  HouseholdNo: "7",
  HeadName: "Gopal Mahato",
  Gender: "Female",
  DOB: "2015-03-04",
  Age: "11",
  Status: "Enrolled",
  School: "Dubra High School",
  Class: "6",
  CWSN: "No",
  SurveyedAt: day(10),
  SurveyorName: "Anima Roy",
  DeviceTag: "CWVGNM",
};

/** The 28 cells of an enrolled girl surveyed on day 10, except for those given by name. */
export function row(ChildID, cells) {
  const all = { ...USUAL, ChildID, ChildName: `Child ${ChildID}`, ...cells };
  return HEADER.map((name) => all[name] ?? "");
}

export const sampleRows = (options) => Array.from(sampleHouseholds(options), rowsOf).flat();

/** An officer's services, with shorthands for what tests do most. */
export async function newOfficer(options) {
  const { device, services } = await phoneOf("officer", options);
  const { receivedFiles, decisions, lists, compile, possibleDuplicates } = services;

  const pick = (files, progress) => importFiles({ device, services }, files, progress);

  async function combined(request) {
    const { uri } = await services.exports.create({ format: "csv", ...request });
    const content = fs.readFileSync(uri, "utf8");
    return { content, rows: Papa.parse(content, { header: true, skipEmptyLines: true }).data };
  }

  const counted = () => lists.page(EVERY_ROW, {});
  const questions = (kind) => decisions.questions(EVERY_ROW, { kind });
  const inIdOrder = (rows) => rows.sort(compareBy((each) => (each.row ?? each).ChildID));
  const unnumbered = (records) => records.map(({ seq: _seq, ...record }) => record);

  async function everythingShown() {
    await possibleDuplicates.search();
    return {
      counted: inIdOrder(await counted()),
      overview: await compile.overview(),
      files: unnumbered(await receivedFiles.list()).map((file) => ({
        ...file,
        blocks: file.blocks.map(foldName).sort(),
      })),
      changed: inIdOrder(await questions("changed")),
      removed: inIdOrder(await questions("removed")),
      missing: inIdOrder(await questions("missing")),
      decisions: await decisions.list(EVERY_ROW),
      pairs: await possibleDuplicates.list(EVERY_ROW),
    };
  }

  return {
    ...services,
    pick,
    combined,
    counted,
    everythingShown,
    questions,
    asked: async (kind) => (await questions(kind)).map((question) => question.row.ChildID).sort(),
    takeBackLast: async () => decisions.takeBack((await decisions.list(EVERY_ROW))[0]),
    receive: async (rows, name = "survey.csv") => (await pick([{ name, content: csvOf(rows) }]))[0],
    countedIds: async () => (await counted()).map(({ ChildID }) => ChildID).sort(),
    totals: async () => (await compile.overview()).totals,
  };
}

/** Progress for a job that the user cancels at its `count`th report. */
export function cancellingAt(count) {
  const controller = new AbortController();
  return { signal: controller.signal, onProgress: () => --count === 0 && controller.abort() };
}
