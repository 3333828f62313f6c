import { formatTimestamp } from "../utils/dates.js";
import { countOf, formatCount } from "../utils/text.js";

export const CUT_SHORT = "This file is cut short: ask for it again.";

export const rejectionLine = ([line, child, detail]) =>
  [`Line ${line}`, child, detail && detail !== child && `"${detail}"`].filter(Boolean).join(" · ");

/** The opening of the text that an officer sends back to a surveyor. */
export function reportOpening(file) {
  const counts = [
    file.cutShort && CUT_SHORT,
    `Accepted: ${formatCount(file.accepted)}`,
    `Duplicates skipped: ${formatCount(file.duplicates)}`,
    `Rejected: ${formatCount(file.rejected)}`,
  ];
  const lines = [
    `\uFEFF${file.fileName}`,
    `Received ${formatTimestamp(file.importedAt)}`,
    ...(file.refusal ? [`Refused. ${file.refusal}`] : counts),
  ];
  return `${lines.filter(Boolean).join("\r\n")}\r\n`;
}

export const reasonHeading = ({ reason, count }) => `\r\n${reason} (${countOf(count, "row")})\r\n`;
