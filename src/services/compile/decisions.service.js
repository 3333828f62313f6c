import { refreshBlocks } from "../../db/compile/blocks.js";
import { leaveOut, listLeftOut, takeBack } from "../../db/compile/leftOut.js";
import { deleteVerdict, forgetPairSearch, insertVerdict } from "../../db/compile/pairs.js";
import {
  countQuestions,
  decideChanges,
  decideGone,
  listChanges,
  listGone,
} from "../../db/compile/questions.js";
import { settle } from "../../db/compile/settle.js";
import { createCheckpoint } from "../../utils/progress.js";

/** What the officer decides about children. Without a `seq`, a verdict is for everything open. */
export function createDecisionService({ device: { clock }, db }) {
  const decide = (change, progress) =>
    db.write(async (sql) => {
      const checkpoint = createCheckpoint(clock, progress);
      await change(sql);
      await settle(sql, () => checkpoint(0));
      await refreshBlocks(sql);
    });

  return {
    openCounts: () => db.read(countQuestions),
    changes: (page) => db.read((sql) => listChanges(sql, page)),
    gone: (page) => db.read((sql) => listGone(sql, page)),
    leftOut: (page) => db.read((sql) => listLeftOut(sql, page)),

    /** `verdict` is "keep" or "replace". */
    decideChange: (verdict, seq = null, progress) =>
      decide(async (sql) => {
        await decideChanges(sql, verdict, seq);
        if (verdict === "replace") await forgetPairSearch(sql);
      }, progress),

    /** `verdict` is "keep" or "leave_out". */
    decideGone: (verdict, seq = null, progress) =>
      decide((sql) => decideGone(sql, verdict === "keep", seq), progress),

    leaveOut: (subject) => decide((sql) => leaveOut(sql, subject)),
    takeBack: (subject) => decide((sql) => takeBack(sql, subject)),

    /** Stops counting `droppedId`, one of the pair's two `ids`. Null marks them as different children. */
    decidePair: (ids, droppedId) => decide((sql) => insertVerdict(sql, ids, droppedId)),
    reopenPair: (ids) => decide((sql) => deleteVerdict(sql, ids)),
  };
}
