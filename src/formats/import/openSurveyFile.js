import { MAX_IMPORT_FILE_BYTES } from "../../config/limits.js";
import { readFileName } from "../../domain/compile/files.js";
import { sumBy } from "../../utils/sum.js";
import { formatOf } from "../fileKinds.js";
import { openWorkbook } from "../xlsx/openWorkbook.js";
import { readEntry } from "../zip/readEntry.js";
import { readSurveyFile } from "./readSurveyFile.js";
import { readSurveyWorkbook, readWorkbookAbout } from "./readSurveyWorkbook.js";
import { refuse } from "./refusals.js";

const MOST_BYTES_CHECKED_AGAIN = 20 * 1024 * 1024;

/**
 * A survey file of either format: its `about`, if it has one, and `read({ onPiece, onExtras })`,
 * which resolves `{ cutShort }`.
 */
export async function openSurveyFile(file, { pause, ...time }) {
  if (file.size > MAX_IMPORT_FILE_BYTES) throw refuse.fileTooLarge();
  const { format, entries } = await formatOf(file);
  if (format === "backup") throw refuse.forAnotherScreen("a backup", "Restore a backup");
  const fileDate = readFileName(file.name).date ?? time.today;
  if (format !== "workbook")
    return {
      about: null,
      read: ({ onPiece }) => readSurveyFile(file, { ...time, fileDate, onPiece }),
    };

  // Damage shows first as a strange cell or header, and the checksum tells the true cause.
  async function blamingDamage(error) {
    if (
      error.code === "file_refused" &&
      sumBy(entries, ({ size }) => size) < MOST_BYTES_CHECKED_AGAIN
    ) {
      for (const entry of entries) await readEntry(file, entry, () => pause?.());
    }
    throw error;
  }

  const workbook = await openWorkbook(file, entries, pause);
  const about = await readWorkbookAbout(workbook, time);
  return {
    about,
    async read({ onPiece, onExtras }) {
      let rowCount = 0;
      function countAndHandOn(piece) {
        rowCount += piece.rows.length + piece.rejected.length;
        return onPiece(piece);
      }
      const options = {
        ...time,
        fileDate: about?.madeAt ?? fileDate,
        onPiece: countAndHandOn,
        onExtras,
      };
      await readSurveyWorkbook(file, workbook, options).catch(blamingDamage);
      return { cutShort: rowCount < about?.childCount };
    },
  };
}
