import { storeExtras } from "../../db/compile/extras.js";
import { finishImport, insertImport, nextPick } from "../../db/compile/files.js";
import { forgetDuplicateSearch } from "../../db/compile/possibleDuplicates.js";
import { recount } from "../../db/compile/recount.js";
import { insertRejections } from "../../db/compile/rejections.js";
import { removeImport } from "../../db/compile/undo.js";
import { storeRows } from "../../db/compile/versions.js";
import { newestFirst } from "../../formats/fileNames.js";
import { localTime, timestampOf } from "../../utils/dates.js";
import { createCheckpoint } from "../../utils/progress.js";

// A commit writes out most pages of the ID indexes, so small files share one.
const SHARED_COMMIT_BYTES = 2 * 1024 * 1024;

/** The first of these files, and as many more as may share its commit. */
function firstBatchOf(waiting) {
  let bytes = 0;
  return waiting.filter(({ size }, at) => (bytes += size) <= SHARED_COMMIT_BYTES || at === 0);
}

/** Takes files in, and back out. */
export function createImportService({ device: { clock }, db, inbox }) {
  async function afterRowsChanged(sql, options) {
    await recount(sql, options);
    await forgetDuplicateSearch(sql);
  }

  async function store(sql, file, report) {
    const record = {
      fileName: file.name,
      pick: file.pick,
      importedAt: timestampOf(clock),
      refusal: file.refusal ?? null,
    };
    const seq = await insertImport(sql, record);
    if (file.refusal) return seq;

    const { openSurveyFile } = await import("../../formats/import/openSurveyFile.js");
    const { about, read } = await openSurveyFile(file, {
      ...localTime(clock),
      pause: () => report(0),
    });
    const counts = { rowCount: 0, accepted: 0, rejected: 0 };
    const onExtras = (kind, rows) => storeExtras(sql, seq, kind, rows);

    async function onPiece({ rows, rejected, bytesRead }) {
      if (rows.length > 0) counts.accepted += await storeRows(sql, seq, rows);
      if (rejected.length > 0) {
        await insertRejections(sql, seq, rejected);
        await onExtras(
          "rejected",
          rejected.flatMap(({ ids }) => ids.map((id) => [id])),
        );
      }
      counts.rowCount += rows.length;
      counts.rejected += rejected.length;
      await report(bytesRead);
    }
    const { cutShort } = await read({ onPiece, onExtras });
    await finishImport(sql, seq, { ...counts, cutShort, about });
    return seq;
  }

  /** One transaction. `stored` gathers each file's `seq`, and so shows where a failure came. */
  const storeTogether = (batch, stored, reportOf) =>
    db.write(async (sql) => {
      for (const file of batch) stored.push(await store(sql, file, reportOf(file)));
      const last = batch.at(-1);
      await afterRowsChanged(sql, {
        newFiles: stored.filter((_seq, at) => !batch[at].refusal),
        checkpoint: () => reportOf(last)(last.size),
      });
      return stored;
    });

  /** Stores files up to the first that fails, each whole or not at all. A refusal is noted on its file. */
  async function storeBatch(batch) {
    const stored = [];
    try {
      return await storeTogether(batch, stored, (file) => file.report);
    } catch (error) {
      const failedAt = Math.min(stored.length, batch.length - 1);
      // The rollback also took out the files that were done.
      const kept =
        failedAt > 0
          ? await storeTogether(batch.slice(0, failedAt), [], () => clock.yieldToScreen)
          : [];
      if (error.code !== "file_refused") throw error;
      batch[failedAt].refusal = error.message;
      return kept;
    }
  }

  async function storeAll(files, checkpoint) {
    const pick = await db.read(nextPick);
    let total = 0;
    const queue = newestFirst(files).map((file, at) => {
      const before = total;
      total += file.size;
      return {
        ...file,
        pick,
        report: (bytesRead) =>
          checkpoint(before + bytesRead, total, `File ${at + 1} of ${files.length}`),
      };
    });
    const added = [];
    while (added.length < queue.length)
      added.push(...(await storeBatch(firstBatchOf(queue.slice(added.length)))));
    return added;
  }

  /** Takes `[{ name, uri, size }]`, and gives each file's `seq` in the order that they went in. */
  function addFiles(files, progress) {
    const checkpoint = createCheckpoint(clock, progress);
    return inbox.withUnpacked(
      files,
      () => checkpoint(0, 1, "Unpacking"),
      (found) => storeAll(found, checkpoint),
    );
  }

  return {
    addFiles,
    pick: () => inbox.pick({ multiple: true }),

    addPicked: (picked, progress) =>
      inbox
        .withCopies(
          picked,
          { pause: createCheckpoint(clock, { signal: progress?.signal }) },
          (copies) => addFiles(copies, progress),
        )
        .finally(() => inbox.release(picked)),

    undo: (seq, progress) =>
      db.write(async (sql) => {
        const checkpoint = createCheckpoint(clock, progress);
        await checkpoint(0);
        await removeImport(sql, seq, checkpoint);
        await afterRowsChanged(sql, { checkpoint: () => checkpoint(1, 1) });
      }),
  };
}
