import { compareBy, lastBy } from "../../utils/compare.js";
import { blockKeyOf } from "../places.js";
import { exportsBetween } from "./files.js";
import { WITHIN_ONE_SENDER } from "./versions.js";

// A sender's word about a child is "counts", "removed" or "missing".

function suggestsMissing(file, { file: earlier, version }) {
  if (!file.repeats.includes(earlier.seq)) return false;
  if (file.role === "officer") return file.blocks.map(blockKeyOf).includes(blockKeyOf(version));
  return (
    version.surveyed !== null &&
    file.firstSurveyed <= version.surveyed &&
    version.surveyed <= file.lastSurveyed
  );
}

/** What a file that lacks the child says, after the sender's `last` copy and their word so far. */
function wordIn(file, child, last, wordSoFar) {
  if (file.hasWrongClock || (last && exportsBetween(last.file, file) < 0)) return null;
  if (child.rejectedIn.includes(file.seq)) return null;
  if (child.removedIn.includes(file.seq)) return "removed";
  if (file.cutShort) return null;
  if (child.householdIn.includes(file.seq)) return "removed";
  // A workbook would have listed the child under Removed, so it answers a guess.
  if (file.about) return wordSoFar === "missing" && !file.about.place ? "counts" : null;
  return wordSoFar === "counts" && suggestsMissing(file, last) ? "missing" : null;
}

/** A file that was made before the child was recorded also lacks the child. */
function isSurelyLater(file, last) {
  if (exportsBetween(last.file, file) > 0 || file.time > last.file.cameAt) return true;
  if (last.file.hasWrongClock) return false;
  return (
    Boolean(last.file.madeAt) || (last.file.role === "surveyor" && last.version.surveyed !== null)
  );
}

function latestWord(files, child) {
  const own = child.copies.filter(({ file }) => file.sender === files[0].sender);
  const last = lastBy(own, WITHIN_ONE_SENDER);
  // A sender who never had the child says nothing in a file from before anyone had.
  const isAfterChild = (file) =>
    last
      ? file.rank > last.file.rank
      : child.copies.some(
          (copy) =>
            file.rank > copy.file.rank &&
            (!copy.file.hasWrongClock || child.removedIn.includes(file.seq)),
        );
  let word = last && { kind: "counts", files: [last.file] };
  for (const file of files) {
    const kind = isAfterChild(file) && wordIn(file, child, last, word?.kind);
    if (kind) word = { kind, files: kind === word?.kind ? [...word.files, file] : [file] };
  }
  if (!word) return [];
  const isSure = (file) =>
    child.removedIn.includes(file.seq) || (last && isSurelyLater(file, last));
  return [
    {
      kind: word.kind,
      copy: last,
      file: lastBy(word.files, LAST_TO_COME_FIRST),
      lastFile: word.files.at(-1),
      isSure: word.files.some(isSure),
    },
  ];
}

const LAST_TO_COME_FIRST = compareBy(({ seq }) => -seq);

/**
 * Each sender's latest word about a child: its `kind`, the `file` in which it first came, the
 * `lastFile` to say so, and the sender's last `copy`. `filesBySender` has each sender's files, earliest first.
 */
export function latestWords(child, { filesBySeq, filesBySender }) {
  const files = [
    ...child.copies.map(({ file }) => file),
    ...[...child.householdIn, ...child.removedIn].map((seq) => filesBySeq.get(seq)),
  ];
  const senders = [...new Set(files.map(({ sender }) => sender))];
  const words = senders.flatMap((sender) => latestWord(filesBySender.get(sender), child));
  // Nobody known can never take a removal back, so any later file that has the child does.
  const isAnswered = ({ file }) =>
    !file.tag && child.copies.some((copy) => copy.file.rank > file.rank);
  return words.filter((word) => word.kind === "counts" || !isAnswered(word));
}
