import { nextPick } from "../../db/compile/files.js";
import { forgetDuplicateSearch } from "../../db/compile/possibleDuplicates.js";
import { recount } from "../../db/compile/recount.js";
import { removeImport } from "../../db/compile/undo.js";
import { withCacheForAdding } from "../../db/core/pageCache.js";
import { inSavepoint } from "../../db/core/transaction.js";
import { withinSurvey } from "../../db/surveys/surveys.js";
import { countOfChildren } from "../../domain/wording.js";
import { newestFirst } from "../../formats/fileNames.js";
import { createCheckpoint } from "../../utils/progress.js";
import { sumBy } from "../../utils/sum.js";
import { formatCount } from "../../utils/text.js";
import { createSurveyCheck, storeFile } from "./storeFile.js";

// A commit writes out most pages of the ID indexes, so small files share one.
const SHARED_COMMIT_BYTES = 10 * 1024 * 1024;
// Each file after the first has a savepoint, which holds in memory every page that the file changes.
const SMALL_FILE_BYTES = 512 * 1024;

const NOT_PLACED =
  "It seems to be of another survey, so it was not imported. Start a new survey in Settings, or import it again and choose one.";

const recountText = (done, total) => `Comparing ${formatCount(done)} of ${countOfChildren(total)}`;

/** The first of these files, and as many more of its survey as may share its commit. */
function firstBatchOf(waiting) {
  let bytes = 0;
  const end = waiting.findIndex(({ size, survey }, at) => {
    bytes += size;
    return (
      at > 0 &&
      (size > SMALL_FILE_BYTES || bytes > SHARED_COMMIT_BYTES || survey !== waiting[0].survey)
    );
  });
  return end < 0 ? waiting : waiting.slice(0, end);
}

/** Asks once for all the files of a pick that raise the same doubt. */
function createSurveyChooser(askSurvey) {
  const answers = new Map();
  return async (file, route) => {
    if (!route.doubt) return { survey: route.survey.seq };
    const key = `${route.doubt} ${route.survey.seq} ${route.middleDay?.slice(0, 7)}`;
    if (!answers.has(key)) answers.set(key, await askSurvey?.({ fileName: file.name, ...route }));
    return answers.get(key) ? { survey: answers.get(key) } : { refusal: NOT_PLACED };
  };
}

/** Takes files in, and back out. */
export function createImportService({ device: { clock }, db, inbox }) {
  async function afterRowsChanged(sql, options) {
    await recount(sql, options);
    await forgetDuplicateSearch(sql);
  }

  /** Gives the `seq` of each file `stored` before the first that fails, and that one's `error`. */
  async function storeUntilFailure(sql, batch) {
    const checkSurvey = await createSurveyCheck(sql);
    const store = (file) => storeFile(sql, file, { clock, report: file.report, checkSurvey });
    const stored = [await store(batch[0])];
    for (const file of batch.slice(1)) {
      const { result, error } = await inSavepoint(sql, () => store(file));
      if (error) return { stored, error };
      stored.push(result);
    }
    return { stored };
  }

  async function storeAndRecount(sql, batch) {
    const { stored, error } = await withCacheForAdding(
      sql,
      sumBy(batch, ({ size }) => size),
      () => storeUntilFailure(sql, batch),
    );
    const last = batch.at(-1);
    await afterRowsChanged(sql, {
      newFiles: stored.filter((_seq, at) => !batch[at].refusal),
      // After Cancel, the files that were done are still kept.
      checkpoint: error
        ? clock.yieldToScreen
        : (...counts) => last.report(last.size, recountText(...counts)),
    });
    return { stored, error };
  }

  /** One transaction, with each file whole or not at all. One that fails gets its refusal or its survey. */
  async function storeBatch(batch, chooseSurvey) {
    const { stored, error } = await db
      .write((sql) => withinSurvey(sql, batch[0].survey, () => storeAndRecount(sql, batch)))
      .catch((failure) => ({ stored: [], error: failure }));
    const failed = batch[stored.length];
    if (error?.code === "other_survey")
      Object.assign(failed, await chooseSurvey(failed, error.route));
    else if (error?.code === "file_refused") failed.refusal = error.message;
    else if (error) throw error;
    return stored;
  }

  async function storeAll(files, checkpoint, chooseSurvey) {
    const pick = await db.read(nextPick);
    let total = 0;
    const queue = newestFirst(files).map((file, at) => {
      const before = total;
      total += file.size;
      return {
        ...file,
        pick,
        report: (bytesRead, detail = `File ${at + 1} of ${files.length}`) =>
          checkpoint(before + bytesRead, total, detail),
      };
    });
    const added = [];
    while (added.length < queue.length)
      added.push(...(await storeBatch(firstBatchOf(queue.slice(added.length)), chooseSurvey)));
    return added;
  }

  /**
   * Takes `[{ name, uri, size }]`, and gives each file's `seq` in the order that they went in.
   * `askSurvey` gives the survey that the officer chooses for a doubtful file, or null for none.
   */
  function addFiles(files, progress, askSurvey) {
    const checkpoint = createCheckpoint(clock, progress);
    return inbox.withUnpacked(
      files,
      () => checkpoint(0, 1, "Unpacking"),
      (found) => storeAll(found, checkpoint, createSurveyChooser(askSurvey)),
    );
  }

  return {
    addFiles,
    pick: () => inbox.pick({ multiple: true }),

    addPicked: (picked, progress, askSurvey) =>
      inbox
        .withCopies(
          picked,
          { pause: createCheckpoint(clock, { signal: progress?.signal }) },
          (copies) => addFiles(copies, progress, askSurvey),
        )
        .finally(() => inbox.release(picked)),

    undo: (seq, progress) =>
      db.write(async (sql) => {
        const checkpoint = createCheckpoint(clock, progress);
        await checkpoint(0);
        await removeImport(sql, seq, checkpoint);
        await afterRowsChanged(sql, {
          isAfterUndo: true,
          checkpoint: (...counts) => checkpoint(1, 1, recountText(...counts)),
        });
      }),
  };
}
