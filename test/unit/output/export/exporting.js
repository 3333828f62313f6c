import fs from "node:fs";
import Papa from "papaparse";
import XLSX from "xlsx";
import { sampleHouseholds } from "../../../../dev/sample/households.js";
import { csvOf, rowsOf } from "../../../../dev/sample/rows.js";
import { storeHouseholds } from "../../../../dev/sample/store.js";
import { AT } from "../../../../src/domain/columns.js";
import { importFiles, phoneOf } from "../../../support/phone.js";

export const FORMATS = ["csv", "xlsx"];
export const FIRST_PAGE = { offset: 0, limit: 50 };

const HOUSEHOLD = {
  village: "Dubra",
  headName: "Sujit Mahato",
  religion: "hindu",
  community: "obc",
  motherTongue: "bengali",
  memberCount: "9",
};
export const CHILD = {
  name: "Rupa Mahato",
  gender: "female",
  dob: "04/03/2015",
  educationStatus: "enrolled",
  schoolName: "Dubra Primary School",
  currentClass: 5,
};

/** Records a household as the forms do, and gives its id. */
export async function record({ services, device }, { children = [{}], isDraft, ...typed } = {}) {
  const id = device.crypto.uuid();
  await services.households.saveDraft(id, { ...HOUSEHOLD, householdNo: id.slice(-12), ...typed });
  for (const child of children)
    await services.children.save(
      { householdId: id, id: device.crypto.uuid() },
      { ...CHILD, ...child },
    );
  if (!isDraft) await services.households.complete(id);
  return id;
}

export async function edit({ services: { households } }, id, changes) {
  const { typed } = await households.open(id);
  await households.saveDraft(id, { ...typed, ...changes });
}

export const stateOf = async ({ services }, id) => (await services.households.get(id)).state;

/** Imports a file's bytes or text, and gives its result. */
export const receive = async (phone, content) =>
  (await importFiles(phone, [{ name: "survey.csv", content }]))[0];

/** A phone of either role that holds sample children in two blocks, with the `rows` to expect. */
export async function phoneWithSample(role, children) {
  const phone = await phoneOf(role);
  const vary = (number) => ({
    ...(number % 3 === 0 && { blockCode: "demo-arsha", blockName: "Arsha" }),
    ...(number % 7 === 0 && { state: "draft" }),
  });
  const households = [...sampleHouseholds({ children, vary })];
  const rows = households.flatMap(rowsOf);
  if (role === "officer") await receive(phone, csvOf(rows));
  else await storeHouseholds(phone.services.db, households);
  return { ...phone, rows };
}

export const exportOf = ({ services }, request, progress) =>
  services.exports.create({ format: "csv", scope: "all", ...request }, progress);

export const textOf = ({ uri }) => fs.readFileSync(uri, "utf8");
export const workbookOf = ({ uri }) => XLSX.read(fs.readFileSync(uri), { cellStyles: true });

/** Every cell as the reader of its format shows it, the header first. */
export function cellsOf(file) {
  if (file.uri.endsWith(".xlsx"))
    return XLSX.utils.sheet_to_json(workbookOf(file).Sheets.Children, {
      header: 1,
      raw: false,
      defval: "",
    });
  const { data, errors } = Papa.parse(textOf(file), { delimiter: ",", newline: "\r\n" });
  expect(errors).toEqual([]);
  expect(data.pop()).toEqual([""]);
  return data;
}

export const columnOf = (file, name) =>
  cellsOf(file)
    .slice(1)
    .map((cells) => cells[AT[name]]);
