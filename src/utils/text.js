// Where zero stands in each script: Arabic, Urdu, the nine Brahmic scripts, Ol Chiki and Meitei.
const ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0x1c50, 0xabf0,
];
const DIGIT_VALUES = new Map(
  ZEROS.flatMap((zero) =>
    Array.from({ length: 10 }, (_, value) => [String.fromCharCode(zero + value), String(value)]),
  ),
);
const SCRIPT_DIGIT = new RegExp(`[${[...DIGIT_VALUES.keys()].join("")}]`, "g");

export const toAsciiDigits = (text) =>
  text.replace(SCRIPT_DIGIT, (digit) => DIGIT_VALUES.get(digit));

// Pasted text often has a zero-width space or a direction mark at an end. A joiner there is spelling.
const VISIBLE_PART = /[^\s\u200B\u200E\u200F\u2060](?:[^]*[^\s\u200B\u200E\u200F\u2060])?/;

const NEEDS_MORE_THAN_TRIM = /[\0\u200B\u200E\u200F\u2060]/;
const BEYOND_ASCII = /[^ -~]/;

// SQLite's text functions stop at a NUL.
const visiblePart = (text) => VISIBLE_PART.exec(text.replaceAll("\0", ""))?.[0] ?? "";

export function cleanText(text) {
  // On Android each normalize() is a call into Java.
  if (!BEYOND_ASCII.test(text)) return text.trim();
  return (NEEDS_MORE_THAN_TRIM.test(text) ? visiblePart(text) : text.trim()).normalize("NFC");
}

/** Groups digits as India does: 3,00,000. */
export const formatCount = (count) => String(count).replace(/\B(?=(\d\d)*\d{3}$)/g, ",");

export const countOf = (count, one, many = `${one}s`) =>
  `${formatCount(count)} ${count === 1 ? one : many}`;

/** "12.5%". A rate of nobody is a dash. */
export const formatRate = (part, whole) =>
  whole ? `${(Math.round((part * 1000) / whole) / 10).toFixed(1)}%` : "–";

export function formatBytes(bytes) {
  const megabytes = bytes / 1024 / 1024;
  if (megabytes < 1) return `${Math.ceil(bytes / 1024)} KB`;
  const [size, unit] = megabytes < 1024 ? [megabytes, "MB"] : [megabytes / 1024, "GB"];
  return `${Math.floor(size * 10) / 10} ${unit}`;
}

const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** Keeps Urdu text from changing places with what stands beside it. */
export const isolated = (text) => (RIGHT_TO_LEFT.test(text) ? `\u2068${text}\u2069` : text);

/** "No. 12 · Dubra", from the parts that are given. */
export const dotted = (...parts) => parts.filter(Boolean).map(isolated).join(" · ");
