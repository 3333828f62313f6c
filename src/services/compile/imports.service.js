import { findProfile } from "../../db/account/profile.js";
import { refreshBlocks } from "../../db/compile/blocks.js";
import {
  findImport,
  finishImport,
  insertImport,
  insertRejections,
  listImports,
  listReasons,
  listRejections,
} from "../../db/compile/imports.js";
import { forgetPairSearch } from "../../db/compile/pairs.js";
import { settle } from "../../db/compile/settle.js";
import { storeRows } from "../../db/compile/storeRows.js";
import { dropSpentDecisions, removeImport } from "../../db/compile/undo.js";
import { AT } from "../../domain/columns.js";
import { fileNameOf, newestFirst } from "../../formats/fileNames.js";
import { reasonHeading, rejectionLine, reportOpening } from "../../formats/importReport.js";
import { timestampOf, todayOf } from "../../utils/dates.js";
import { createCheckpoint } from "../../utils/progress.js";
import { formatCount } from "../../utils/text.js";

// A commit writes out most pages of the ID indexes, so small files share one.
const SHARED_COMMIT_BYTES = 2 * 1024 * 1024;
const NAMED_SENDERS = 2;
const REPORT_PAGE = 5000;

function sendersText(names) {
  const named = [...names].filter(Boolean);
  const more = named.length - NAMED_SENDERS;
  return (
    named.slice(0, NAMED_SENDERS).join(", ") + (more > 0 ? ` and ${formatCount(more)} more` : "")
  );
}

/** The first of these files, and as many more as may share its commit. */
function firstBatchOf(waiting) {
  let bytes = 0;
  return waiting.filter(({ size }, at) => (bytes += size) <= SHARED_COMMIT_BYTES || at === 0);
}

/** The files that an officer receives. */
export function createImportService({ device: { clock, filePicker, files }, db, outbox }) {
  async function afterRowsChanged(sql, betweenPages) {
    await settle(sql, betweenPages);
    await refreshBlocks(sql);
    await forgetPairSearch(sql);
  }

  async function store(sql, { name, uri, size }, report) {
    const { readSurveyFile } = await import("../../formats/import/readSurveyFile.js");
    const seq = await insertImport(sql, { fileName: name, importedAt: timestampOf(clock) });
    const counts = { rowCount: 0, rejected: 0 };
    const senders = new Set();

    async function onPiece({ rows, rejected, bytesRead }) {
      if (rows.length > 0) await storeRows(sql, seq, rows);
      if (rejected.length > 0) await insertRejections(sql, seq, rejected);
      rows.forEach((row) => senders.add(row[AT.SurveyorName]));
      counts.rowCount += rows.length;
      counts.rejected += rejected.length;
      await report(bytesRead);
    }
    const { cutShort } = await readSurveyFile(
      { size, open: () => files.openReader(uri) },
      {
        onPiece,
        today: todayOf(clock),
        utcOffsetMinutes: clock.utcOffsetMinutes(clock.now()),
      },
    );

    await finishImport(sql, seq, { ...counts, cutShort, senders: sendersText(senders) });
    await afterRowsChanged(sql, () => report(size));
    return seq;
  }

  /**
   * Stores files up to the first that fails, each whole or not at all, and gives the `seq` of each.
   * A refusal is kept too, for the officer to see and pass on.
   */
  async function storeBatch(batch) {
    const stored = [];
    try {
      await db.write(async (sql) => {
        for (const file of batch) stored.push(await store(sql, file, file.report));
      });
      return stored;
    } catch (error) {
      const failedAt = Math.min(stored.length, batch.length - 1);
      // The rollback also took out the files that were done.
      const kept = [];
      for (const file of batch.slice(0, failedAt))
        kept.push(await db.write((sql) => store(sql, file, () => clock.yieldToScreen())));
      if (error.code !== "file_refused") throw error;
      const refused = {
        fileName: batch[failedAt].name,
        importedAt: timestampOf(clock),
        refusal: error.message,
      };
      return [...kept, await db.write((sql) => insertImport(sql, refused))];
    }
  }

  /** Takes `[{ name, uri, size }]`, and gives each file's `seq` in the order that they went in. */
  async function addFiles(picked, progress) {
    const checkpoint = createCheckpoint(clock, progress);
    let total = 0;
    const queue = newestFirst(picked).map((file, at) => {
      const before = total;
      const detail = `File ${at + 1} of ${picked.length}`;
      total += file.size;
      return { ...file, report: (bytesRead) => checkpoint(before + bytesRead, total, detail) };
    });
    const added = [];
    while (added.length < queue.length)
      added.push(...(await storeBatch(firstBatchOf(queue.slice(added.length)))));
    return added;
  }

  return {
    addFiles,
    pick: () => filePicker.pick({ multiple: true }),

    /** The picker's copies are plain text, so they go at once. The sweep takes any that will not. */
    addPicked: (picked, progress) =>
      addFiles(picked, progress).finally(() =>
        Promise.allSettled(picked.map(({ uri }) => files.remove(uri))),
      ),

    undo: (seq, progress) =>
      db.write(async (sql) => {
        const checkpoint = createCheckpoint(clock, progress);
        await checkpoint(0);
        await removeImport(sql, seq, checkpoint);
        await afterRowsChanged(sql, () => checkpoint(1, 1));
        await dropSpentDecisions(sql, seq);
      }),

    list: (page, fromSeq) => db.read((sql) => listImports(sql, page, fromSeq ?? 0)),
    rejections: (page, ofReason) => db.read((sql) => listRejections(sql, page, ofReason)),

    get: (seq) =>
      db.read(async (sql) => {
        const file = await findImport(sql, seq);
        return file && { ...file, reasons: await listReasons(sql, seq) };
      }),

    /** A file's result as a text file, to send back to its surveyor. */
    writeResult: (seq, progress) =>
      db.read(async (sql) => {
        const checkpoint = createCheckpoint(clock, progress);
        const fileName = fileNameOf("result", await findProfile(sql), timestampOf(clock), "txt");
        return outbox.write(fileName, async (append) => {
          await append(reportOpening(await findImport(sql, seq)));
          for (const group of await listReasons(sql, seq)) {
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
