const MIME_TYPES = {
  csv: "text/csv",
  xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  pdf: "application/pdf",
  txt: "text/plain",
  dehleez: "application/octet-stream",
};

export const mimeTypeOf = (fileName) => MIME_TYPES[fileName.split(".").at(-1)];

/** survey_<blockCode>_<deviceTag>_<yyyyMMdd_HHmm>.csv. Nothing that a user typed goes into a name. */
export function fileNameOf(kind, profile, timestamp, extension) {
  const time = timestamp.slice(0, 16).replace(/[-:]/g, "").replace("T", "_");
  return `${kind}_${profile.activeBlockCode ?? profile.activeDistrictCode}_${profile.deviceTag}_${time}.${extension}`;
}

// Some apps respell the underscores of a name that they pass on.
const timeIn = ({ name }) => /[ _-](\d{8})[ _-](\d{4})(?!\d)/.exec(name)?.slice(1).join("") ?? 0;

/** Files whose names carry no time come last, in the order given. */
export const newestFirst = (files) =>
  files
    .map((file, place) => ({ file, place }))
    .sort((a, b) => timeIn(b.file) - timeIn(a.file) || a.place - b.place)
    .map(({ file }) => file);
