import { formatTimestamp } from "../utils/dates.js";
import { countOf, dotted, formatCount } from "../utils/text.js";

export const CUT_SHORT = "This file is cut short: ask for it again.";

export const WRONG_CLOCK =
  "This file is dated after the day that it came, so a clock is wrong: the sender's or this phone's. It counts as older than rightly dated files, and removes nobody.";

const WHAT_TO_DO =
  "The children below were not counted. Open each in Dehleez and correct it, then export again. Send the new file as it is, without saving it from a spreadsheet.";

export const rejectionLine = ([line, child, detail, village, householdNo]) =>
  dotted(
    `Line ${line}`,
    village,
    householdNo && `No. ${householdNo}`,
    child,
    detail && detail !== child && `"${detail}"`,
  );

/** The opening of the text that an officer sends back to a surveyor. */
export function reportOpening(file) {
  const counts = [
    file.cutShort && CUT_SHORT,
    file.hasWrongClock && WRONG_CLOCK,
    `Accepted: ${formatCount(file.accepted)}`,
    `Duplicates skipped: ${formatCount(file.duplicates)}`,
    `Rejected: ${formatCount(file.rejected)}`,
    file.rejected > 0 && `\r\n${WHAT_TO_DO}`,
  ];
  const lines = [
    `\uFEFF${file.fileName}`,
    `Received ${formatTimestamp(file.importedAt)}`,
    ...(file.refusal ? [`Refused. ${file.refusal}`] : counts),
  ];
  return `${lines.filter(Boolean).join("\r\n")}\r\n`;
}

export const reasonHeading = ({ reason, count }) => `\r\n${reason} (${countOf(count, "row")})\r\n`;
