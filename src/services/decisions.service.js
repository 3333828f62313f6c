import { refreshBlocks } from "../db/compile/blocks.js";
import { leaveOut, listLeftOut, takeBack } from "../db/compile/leftOut.js";
import {
  deleteVerdict,
  forgetPairSearch,
  insertVerdict,
  releaseOrphanedVerdicts,
} from "../db/compile/pairs.js";
import {
  countQuestions,
  decideChanges,
  decideGone,
  listChanges,
  listGone,
} from "../db/compile/questions.js";
import { settle } from "../db/compile/settle.js";

/** What the officer decides about children. Without a `seq`, a verdict is for everything open. */
export function createDecisionService({ db }) {
  const decide = (change) =>
    db.write(async (sql) => {
      await change(sql);
      await releaseOrphanedVerdicts(sql);
      await settle(sql);
      await refreshBlocks(sql);
    });

  // A child is asked about one version at a time, the newest first.
  async function keepAllTheRest(sql) {
    do await settle(sql);
    while ((await decideChanges(sql, "keep", null)) > 0);
  }

  return {
    openCounts: () => db.read(countQuestions),
    changes: (page) => db.read((sql) => listChanges(sql, page)),
    gone: (page) => db.read((sql) => listGone(sql, page)),
    leftOut: (page) => db.read((sql) => listLeftOut(sql, page)),

    /** `verdict` is "keep" or "replace". */
    decideChange: (verdict, seq = null) =>
      decide(async (sql) => {
        await decideChanges(sql, verdict, seq);
        if (seq === null) await keepAllTheRest(sql);
        if (verdict === "replace") await forgetPairSearch(sql);
      }),

    /** `verdict` is "keep" or "leave_out". */
    decideGone: (verdict, seq = null) => decide((sql) => decideGone(sql, verdict === "keep", seq)),

    leaveOut: (subject) => decide((sql) => leaveOut(sql, subject)),
    takeBack: (subject) => decide((sql) => takeBack(sql, subject)),

    /** Stops counting `droppedId`, one of the pair's two `ids`. Null marks them as different children. */
    decidePair: (ids, droppedId) => decide((sql) => insertVerdict(sql, ids, droppedId)),
    reopenPair: (ids) => decide((sql) => deleteVerdict(sql, ids)),
  };
}
