import { defineCodeList } from "./codeList.js";

export const EXPORT_SCOPES = defineCodeList([
  ["new", "Not yet exported"],
  ["all", "All records"],
  ["range", "Date range"],
]);

export const EXPORT_FORMATS = defineCodeList([
  ["xlsx", "Excel (xlsx)", { hint: "For your officer's app. It carries everything" }],
  ["csv", "CSV", { hint: "The 28 columns alone" }],
]);
