import { countOfChildren } from "../wording.js";
import { exportsBetween } from "./files.js";

/** A cut file stops mattering once a later whole one has come from its sender. */
export const isStillCutShort = (file, own) =>
  Boolean(file.cutShort) && !own.some((other) => !other.cutShort && other.time >= file.time);

/** The wrongly dated file may be the sender's newest, until one comes that was made after it. */
const isClockStillWrong = (own) =>
  own.some((file, at) => {
    const later = own.slice(at + 1);
    if (later.some((other) => !other.hasWrongClock && exportsBetween(file, other) > 0))
      return false;
    if (file.hasWrongClock)
      return !later.some((other) => !other.hasWrongClock && other.time > file.cameAt);
    return later.some((other) => exportsBetween(file, other) < 0);
  });

/** `have` is the `count` and `check` of the children that the officer has from this sender. */
function shortfall({ about }, have) {
  if (!about) return null;
  const count = about.sentCount - have.count;
  if (count < 0) return about.role === "surveyor" ? { kind: "surplus", count: -count } : null;
  return count > 0 || (have.check ?? about.sentCheck) !== about.sentCheck
    ? { kind: "lacking", count }
    : null;
}

/** Why the officer's picture of one sender may be untrue, from that sender's files, earliest first. */
export function senderProblem(own, have) {
  if (own.some((file) => isStillCutShort(file, own))) return { kind: "cutShort" };
  return isClockStillWrong(own) ? { kind: "wrongClock" } : shortfall(own.at(-1), have);
}

export const PROBLEM_TEXTS = {
  cutShort: () => "A file is cut short: ask for it again.",
  wrongClock: () => "A phone's date is wrong. Have it set, then ask for All records.",
  lacking: ({ count }) =>
    `A file is lacking${count > 0 ? `, with ${countOfChildren(count)}` : ""}: ask for All records.`,
  surplus: ({ count }) =>
    `You count ${countOfChildren(count)} that this phone no longer has. Send it a workbook of them to load.`,
};
