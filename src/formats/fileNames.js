import { readFileName } from "../domain/compile/files.js";
import { compareValues } from "../utils/compare.js";

const MIME_TYPES = {
  csv: "text/csv",
  xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  pdf: "application/pdf",
  txt: "text/plain",
  zip: "application/zip",
};

export const mimeTypeOf = (fileName) => MIME_TYPES[fileName.split(".").at(-1)];

/** survey_<blockCode>_<deviceTag>_<yyyyMMdd_HHmm>.csv. Nothing that a user typed goes into a name. */
export function fileNameOf(kind, profile, timestamp, extension, blockCode) {
  const time = timestamp.slice(0, 16).replace(/[-:]/g, "").replace("T", "_");
  return `${kind}_${blockCode ?? profile.activeBlockCode ?? profile.activeDistrictCode}_${profile.deviceTag}_${time}.${extension}`;
}

function timeIn({ name }) {
  const { date, timeOfDay } = readFileName(name);
  return date ? date + timeOfDay : "";
}

/** Files whose names carry no time come last, in the order given. */
export const newestFirst = (files) =>
  files
    .map((file, place) => ({ file, place }))
    .sort((a, b) => compareValues(timeIn(b.file), timeIn(a.file)) || a.place - b.place)
    .map(({ file }) => file);
