/*
 * The rules for a child that has come more than once. They look only at the versions now stored and
 * the officer's verdicts on them, never at the history, which is why an undo leaves no trace.
 *
 * A version has `answers` (its cells as one text), `time` in seconds (null from a draft), `timeAtMost`
 * (later where a spreadsheet may have dropped the seconds) and `imports`, the files that held it.
 */

const isDraft = ({ time }) => time === null;
const isEarlier = (one, other) => !isDraft(one) && !isDraft(other) && one.timeAtMost < other.time;
const contentOf = (version) => `${isDraft(version)} ${version.answers}`;

const isChangeOf = (held) => (version) =>
  version.answers === held.answers ? isDraft(held) && !isDraft(version) : !isEarlier(version, held);

/** For one child's versions, in order of arrival: the one that stands and the one to ask about. */
export function judgeVersions(versions) {
  const [first, ...later] = versions;
  const chosen = versions
    .filter(({ verdict }) => verdict === "replace")
    .sort((a, b) => a.verdictOrder - b.verdictOrder);
  const held = chosen.at(-1) ?? first;

  const turnedDown = new Set(later.filter(({ verdict }) => verdict === "keep").map(contentOf));
  const onceHeld = new Set([first, ...chosen].map(contentOf));
  // Answers that were replaced are asked about again only if a surveyor has gone back to them.
  const isDecided = (version) =>
    turnedDown.has(contentOf(version)) ||
    (onceHeld.has(contentOf(version)) && !isEarlier(held, version));
  const open = later.filter(isChangeOf(held)).filter((version) => !isDecided(version));

  const firstOfEach = new Map([...open].reverse().map((version) => [contentOf(version), version]));
  return {
    held,
    asked: open.reduce(
      (newest, version) => (version.time < newest.time ? newest : version),
      open[0],
    ),
    changes: new Set([...later.filter(({ verdict }) => verdict), ...firstOfEach.values()]),
  };
}

/** For one household's versions: a test of whether its latest visit lacks the child with `own` versions. */
export function createGoneTest(versions) {
  const latest = versions.reduce((newest, version) =>
    version.time > newest.time ? version : newest,
  );
  if (isDraft(latest)) return () => false;
  const latestFiles = new Set(
    versions.filter(({ time }) => time === latest.time).flatMap(({ imports }) => imports),
  );
  // A draft has no time, so the order of arrival has to stand in for it.
  const cameBefore = (version) =>
    isDraft(version)
      ? Math.max(...version.imports) < Math.min(...latestFiles)
      : isEarlier(version, latest);
  // A combined file can hold one household's children with different times, and lacks none of them.
  return (own) =>
    own.every(
      (version) => cameBefore(version) && !version.imports.some((seq) => latestFiles.has(seq)),
    );
}
