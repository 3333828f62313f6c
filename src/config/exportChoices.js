import { defineCodeList } from "./codeList.js";

export const EXPORT_SCOPES = defineCodeList([
  ["new", "Not yet exported"],
  ["all", "All records"],
  ["range", "Date range"],
]);

export const EXPORT_FORMATS = defineCodeList([
  ["csv", "CSV", { hint: "For your officer's app" }],
  [
    "xlsx",
    "Excel (xlsx)",
    { hint: "For reading in a spreadsheet. An officer's app cannot import it" },
  ],
]);
