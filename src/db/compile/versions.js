import { groupBy } from "../../utils/groupBy.js";

/*
 * The rules for a child that has come more than once, or whose household has. They look only at the
 * versions now stored and the officer's verdicts on them, which is why an undo leaves no trace.
 *
 * A version has `answers` (its cells as one text), `time` in seconds (null from a draft), `imports`
 * (the files that held it, the first one first) and its household's `latestVisit`, with the same two.
 */

const isDraft = ({ time }) => time === null;

// A spreadsheet may have dropped the seconds.
const timeAtMost = ({ time }) => (time % 60 === 0 ? time + 59 : time);

const isEarlier = (one, other) => !isDraft(one) && !isDraft(other) && timeAtMost(one) < other.time;

/** A draft counts as the oldest. Among equals it is the last to arrive. */
const newestOf = (versions) =>
  versions.reduce(
    (newest, version) => (version.time < newest.time ? newest : version),
    versions[0],
  );

/** A repeat is only sometimes stored as a version, so it must not break a tie. */
const withoutRepeats = (versions) =>
  Array.from(groupBy(versions, ({ time, answers }) => time + answers).values(), ([first]) => first);

/** The answers that have been seen. Those seen only in a draft are still news when completed. */
class SeenAnswers {
  wasCompleted = new Map();

  constructor(versions) {
    for (const version of versions) this.add(version);
  }

  has(version) {
    const wasCompleted = this.wasCompleted.get(version.answers);
    return wasCompleted !== undefined && (wasCompleted || isDraft(version));
  }

  /** Gives whether the version was news. */
  add(version) {
    if (this.has(version)) return false;
    this.wasCompleted.set(version.answers, !isDraft(version));
    return true;
  }
}

function heldOf(first, chosen) {
  const lastOrder = chosen.reduce((last, { verdictOrder }) => Math.max(last, verdictOrder), 0);
  return newestOf(chosen.filter(({ verdictOrder }) => verdictOrder === lastOrder)) ?? first;
}

function undecidedChanges(first, later, chosen) {
  const newestHeld = newestOf([first, ...chosen]);
  const held = new SeenAnswers([
    heldOf(first, chosen),
    ...later.filter(({ verdict }) => verdict === "keep"),
  ]);
  const replaced = new SeenAnswers([first, ...later.filter(({ verdict }) => verdict)]);
  // Answers that were replaced are asked about again only if a surveyor has gone back to them.
  return later.filter(
    (version) =>
      !version.verdict &&
      !held.has(version) &&
      (replaced.has(version) ? isEarlier(newestHeld, version) : !isEarlier(version, newestHeld)),
  );
}

function isMissingFrom(visit, versions) {
  if (isDraft(visit)) return false;
  const newest = newestOf(versions);
  if (!isDraft(newest) && !isEarlier(newest, visit)) return false;

  const filesOf = ({ imports }) => imports.split(",").map(Number);
  const visitFiles = new Set(filesOf(visit));
  // A combined file can hold one household's children with different times, and lacks none of them.
  if (versions.some((version) => filesOf(version).some((seq) => visitFiles.has(seq)))) return false;
  // A draft has no time, so the order of arrival has to stand in for it.
  return !isDraft(newest) || filesOf(versions[0])[0] < Math.min(...visitFiles);
}

/**
 * For one child's versions, in order of arrival. The officer is asked about the newest change. The
 * verdict also holds for those "alike", and the "waiting" ones come up after it.
 */
export function standingsOf(versions) {
  const [first, ...later] = versions;
  const chosen = versions.filter(({ verdict }) => verdict === "replace");
  const held = heldOf(first, chosen);
  const open = new Set(undecidedChanges(first, later, chosen));
  const asked = newestOf(withoutRepeats(open));
  const seen = new SeenAnswers([first]);

  function questionOf(version) {
    if (!open.has(version)) return null;
    if (version === asked) return "asked";
    return version.answers === asked.answers ? "alike" : "waiting";
  }

  function arrivalOf(version) {
    if (version === first) return "new";
    return (version.verdict || open.has(version)) && seen.add(version) ? "change" : "same";
  }

  return versions.map((version) => ({
    seq: version.seq,
    arrival: arrivalOf(version),
    question: questionOf(version),
    isHeld: version === held,
    isGone: version === held && isMissingFrom(held.latestVisit, versions),
  }));
}
