import {
  answerQuestions,
  deleteDecisions,
  deleteDecisionsOn,
  deletePairDecisions,
  insertDecision,
  isReceived,
  listDecisions,
} from "../../db/compile/decisions.js";
import { loadReceived } from "../../db/compile/files.js";
import { forgetDuplicateSearch } from "../../db/compile/possibleDuplicates.js";
import {
  countQuestions,
  countQuestionsByFile,
  listDroppedFor,
  listQuestions,
} from "../../db/compile/questions.js";
import { recount } from "../../db/compile/recount.js";
import { senderNameOf } from "../../domain/compile/files.js";
import { timestampOf } from "../../utils/dates.js";
import { groupBy } from "../../utils/groupBy.js";
import { orderedFirst } from "../../utils/orderedFirst.js";
import { createCheckpoint } from "../../utils/progress.js";
import { sumBy } from "../../utils/sum.js";

async function countMissingBySender(sql) {
  const { filesBySeq } = await loadReceived(sql);
  const counts = (await countQuestionsByFile(sql)).filter(({ missing }) => missing > 0);
  return Array.from(
    groupBy(counts, ({ seq }) => filesBySeq.get(seq).sender),
    ([sender, own]) => {
      const file = filesBySeq.get(own.at(-1).seq);
      return {
        sender,
        name: senderNameOf(file),
        role: file.role,
        files: own.map(({ seq }) => seq),
        count: sumBy(own, ({ missing }) => missing),
      };
    },
  );
}

/** What the officer is asked, and decides. `which` narrows questions as `questionsLike` says. */
export function createDecisionService({ device: { clock }, db }) {
  const decide = (change, progress) =>
    db.write(async (sql) => {
      const result = await change(sql);
      await recount(sql, { checkpoint: createCheckpoint(clock, progress) });
      return result;
    });

  const record = (decision) =>
    decide(async (sql) => {
      const { kind, subject, other } = decision;
      if (kind === "merge") await forgetDuplicateSearch(sql);
      else if (!(await isReceived(sql, subject)) || !(await isReceived(sql, other ?? subject)))
        return;
      if (other) await deletePairDecisions(sql, [subject, other]);
      else await deleteDecisionsOn(sql, kind, subject);
      await insertDecision(sql, { ...decision, decidedAt: timestampOf(clock) });
    });

  const answering = (answer) => (which, progress) =>
    decide(async (sql) => {
      if (answer === "accept" && (which.kind ?? "changed") === "changed")
        await forgetDuplicateSearch(sql);
      return answerQuestions(sql, which, answer, timestampOf(clock));
    }, progress);

  return {
    record,
    waiting: () => db.read(countQuestions),
    questions: (page, which) => db.read((sql) => listQuestions(sql, page, which)),
    missingBySender: () => db.read(countMissingBySender),
    droppedFor: (childId) => db.read((sql) => listDroppedFor(sql, childId)),
    list: (page) => db.read((sql) => listDecisions(sql, page)),

    /** Each gives the number of questions that it answered. */
    accept: answering("accept"),
    decline: answering("decline"),
    acceptAll: (progress) => answering("accept")({ isBeyondDoubt: true }, progress),

    /** `kind` is "child" or "household". */
    leaveOut: ({ kind, id }) => record({ kind: `leave_out_${kind}`, subject: id }),

    /** Stops counting `droppedId`, one of the pair's two `ids`. Null marks them as different children. */
    decidePair(ids, droppedId) {
      const [subject, other] = orderedFirst(ids, (id) => id === droppedId);
      return record({ kind: droppedId ? "same_child" : "different_children", subject, other });
    },

    /** Takes `{ seq }` for one decision, or `{ batch }` for all that were made in one tap. */
    takeBack: (which, progress) =>
      decide(async (sql) => {
        const kinds = await deleteDecisions(sql, which);
        if (kinds.includes("merge") || kinds.includes("accept_change"))
          await forgetDuplicateSearch(sql);
      }, progress),
  };
}
