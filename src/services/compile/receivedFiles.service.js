import { findProfile } from "../../db/account/profile.js";
import { listFiles, loadReceived } from "../../db/compile/files.js";
import { countQuestionsByFile } from "../../db/compile/questions.js";
import { listReasons, listRejections } from "../../db/compile/rejections.js";
import { isStillCutShort } from "../../domain/compile/fileProblems.js";
import { senderNameOf } from "../../domain/compile/files.js";
import { blockKeyOf } from "../../domain/places.js";
import { fileNameOf } from "../../formats/fileNames.js";
import { reasonHeading, rejectionLine, reportOpening } from "../../formats/importReport.js";
import { timestampOf } from "../../utils/dates.js";
import { groupBy } from "../../utils/groupBy.js";
import { createCheckpoint } from "../../utils/progress.js";

const REPORT_PAGE = 5000;

const NO_QUESTIONS = { changed: 0, removed: 0, missing: 0 };

/** Every file with its result, the latest to come first. Its questions are those still open. */
async function listResults(sql) {
  const { filesBySeq, filesBySender } = await loadReceived(sql);
  const questions = new Map(
    (await countQuestionsByFile(sql)).map((counts) => [counts.seq, counts]),
  );
  return (await listFiles(sql)).reverse().map((stored) => {
    const file = filesBySeq.get(stored.seq) ?? stored;
    const {
      seq,
      fileName,
      importedAt,
      accepted,
      rejected,
      cutShort,
      refusal,
      madeAt = null,
      hasWrongClock = false,
    } = file;
    const { changed, removed, missing } = questions.get(seq) ?? NO_QUESTIONS;
    return {
      seq,
      fileName,
      importedAt,
      madeAt,
      hasWrongClock,
      cutShort,
      refusal,
      accepted,
      duplicates: file.rowCount - accepted,
      rejected,
      changed,
      removed,
      missing,
      senders: senderNameOf(file),
      blocks: [...groupBy(file.blocks, blockKeyOf).values()].map(([{ block }]) => block),
      isStillCutShort: isStillCutShort(file, filesBySender.get(file.sender)),
    };
  });
}

async function findResult(sql, seq) {
  const file = (await listResults(sql)).find((each) => each.seq === seq);
  return file ? { ...file, reasons: await listReasons(sql, seq) } : null;
}

/** What became of each file that an officer has imported. */
export function createReceivedFileService({ device: { clock }, db, outbox }) {
  return {
    list: () => db.read(listResults),
    get: (seq) => db.read((sql) => findResult(sql, seq)),
    rejections: (page, ofReason) => db.read((sql) => listRejections(sql, page, ofReason)),

    /** A file's result as a text file, to send back to its surveyor. */
    writeResult: (seq, progress) =>
      db.read(async (sql) => {
        const checkpoint = createCheckpoint(clock, progress);
        const file = await findResult(sql, seq);
        const fileName = fileNameOf("result", await findProfile(sql), timestampOf(clock), "txt");
        return outbox.write(fileName, async (append) => {
          await append(reportOpening(file));
          for (const group of file.reasons) {
            await append(reasonHeading(group));
            for (let offset = 0; offset < group.count; offset += REPORT_PAGE) {
              await checkpoint(offset, group.count);
              const page = await listRejections(
                sql,
                { offset, limit: REPORT_PAGE },
                { seq, ...group },
              );
              await append(page.map((rejection) => `${rejectionLine(rejection)}\r\n`).join(""));
            }
          }
        });
      }),
  };
}
