import { refuseOtherKinds } from "./import/readText.js";
import { refuse } from "./import/refusals.js";
import { readBytes } from "./readBytes.js";
import { readDirectory } from "./zip/directory.js";

const ZIP_STARTS = ["80,75,3,4", "80,75,5,6"];
const OTHER_DOCUMENT = /^(\[Content_Types\]\.xml|META-INF\/manifest\.xml|AndroidManifest\.xml)$/;
const SAMPLE_BYTES = 512;
// Encrypted bytes take about 220 different values in a sample, and text in any script far fewer.
const FEWEST_RANDOM_VALUES = 190;

export const WORKBOOK_PART = /^\/?xl\/workbook\d*\.xml$/i;
export const BACKUP_ENTRY = "backup.dehleez";

function kindOfZip(entries) {
  if (entries.some(({ path }) => WORKBOOK_PART.test(path))) return "workbook";
  if (entries.some(({ path }) => OTHER_DOCUMENT.test(path)))
    throw refuse.otherKind("another kind of document, such as .ods or .docx");
  return entries.some(({ path }) => path === BACKUP_ENTRY) ? "backup" : "zip";
}

/** A file's `format` by its content: "workbook", "zip", "backup" or "text", with a zip's `entries`. */
export async function formatOf(file) {
  if (file.size === 0) throw refuse.empty();
  const start = await readBytes(file, 0, SAMPLE_BYTES);
  if (ZIP_STARTS.includes(start.subarray(0, 4).join())) {
    const entries = await readDirectory(file);
    return { format: kindOfZip(entries), entries };
  }
  refuseOtherKinds(start);
  return { format: new Set(start).size >= FEWEST_RANDOM_VALUES ? "backup" : "text" };
}
