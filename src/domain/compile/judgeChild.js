import { firstCounted, isChange, movedOn, offeredCopy } from "./versions.js";
import { latestWords } from "./words.js";

/** Where the officer's answers, oldest first, leave a child. `afterImport` dates an answer. */
function applyDecisions({ copies, decisions }) {
  const result = {
    version: firstCounted(copies),
    declined: [],
    removedAfter: null,
    backAfter: 0,
    keptAfter: { removed: 0, missing: 0 },
  };
  for (const { kind, version, afterImport } of decisions) {
    if (kind === "accept_change") {
      if (result.removedAfter !== null) result.backAfter = afterImport;
      Object.assign(result, { version, declined: [], removedAfter: null });
    }
    if (kind === "keep_old") result.declined.push(version);
    if (kind === "accept_removal" || kind === "drop_missing") result.removedAfter = afterImport;
    if (kind === "keep_removed") result.keptAfter.removed = afterImport;
    if (kind === "keep_missing") result.keptAfter.missing = afterImport;
  }
  return result;
}

function absenceQuestion(words, { keptAfter, backAfter }) {
  const counting = words.filter(({ kind }) => kind === "counts");
  // Nobody known never sends again, so such a file outweighs no word that came after it.
  const isOutweighed = ({ file, lastFile }) =>
    counting.some((other) => (other.file.tag ? file : lastFile).firstSeq <= backAfter);
  const unanswered = (wanted) =>
    words.filter(
      (word) =>
        word.kind === wanted && word.file.firstSeq > keptAfter[wanted] && !isOutweighed(word),
    );
  const removals = unanswered("removed");
  const word = removals.find(({ isSure }) => isSure) ?? removals[0] ?? unanswered("missing")[0];
  if (!word) return null;
  const doubt = (counting.length > 0 && "disputed") || (!word.isSure && "undated") || null;
  return { kind: word.kind, file: word.file, doubt: word.kind === "missing" ? "guess" : doubt };
}

/**
 * What follows from all that has come about one child: the `current` version, its `state`
 * ("counted", "removed" or "left_out"), the open `questions`, and the files in which a sender has
 * withdrawn the child. Accept all takes the questions that have no `doubt`.
 */
export function judgeChild(child, received) {
  const words = latestWords(child, received);
  const { version, declined, removedAfter, ...answered } = applyDecisions(child);
  const isRemoved = removedAfter !== null;

  const stillSent = words.filter(({ kind }) => kind !== "removed").map(({ copy }) => copy);
  const offered = offeredCopy(stillSent.length > 0 ? stillSent : child.copies);
  const isBack = ({ kind, file }) => kind === "counts" && file.firstSeq > removedAfter;
  const isNews = isRemoved ? words.some(isBack) : isChange(version, offered.version);
  const change = isNews &&
    declined.every((each) => isChange(each, offered.version)) && {
      kind: "changed",
      ...offered,
      doubt: null,
    };
  const absence = !isRemoved && absenceQuestion(words, answered);
  const questions = absence && !absence.doubt ? [absence] : [change, absence].filter(Boolean);

  const isLeftOut =
    version.isHouseholdLeftOut || child.decisions.some(({ kind }) => kind === "leave_out_child");

  return {
    current: movedOn(version, offered.version, child.copies),
    state: (isLeftOut && "left_out") || (isRemoved && "removed") || "counted",
    questions: isLeftOut ? [] : questions,
    withdrawnIn: words
      .filter(({ kind }) => kind === "removed" || (kind === "missing" && isRemoved))
      .map(({ file }) => file),
  };
}
