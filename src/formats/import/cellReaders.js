import { COLUMNS } from "../../domain/columns.js";
import { hasLostScript, NO_VALUE } from "../../domain/names.js";
import { typedText, valueText, visibleText } from "./cellText.js";
import { createLabelFinder } from "./labels.js";
import { numberOf } from "./numbers.js";
import { COLUMN_REJECTIONS } from "./rejections.js";

const OUR_ID = /^[\da-f][\da-f-]*$/;
const AGES = Array.from({ length: 100 }, (_, age) => String(age));
const YEARS = AGES.map((_, year) => String(2000 + year));

/** Empty also where a tool or a person has written that there is no value. */
function presentText(cell) {
  const text = visibleText(cell);
  return NO_VALUE.test(text) ? "" : text;
}

export const readId = (cell) =>
  OUR_ID.test(cell) ? cell : presentText(cell).toLowerCase() || null;

function readName(cell) {
  const name = typedText(cell);
  return hasLostScript(name) ? null : name;
}

function findInteger(cell) {
  const number = numberOf(valueText(cell));
  return Number.isSafeInteger(number) ? String(number) : null;
}

/** Looks a cell up among our own spellings first, as `find` costs many times more. */
function readerOf({ name }, ourSpellings, find) {
  const isNeeded = name in COLUMN_REJECTIONS;
  const ours = new Set(isNeeded ? ourSpellings : ["", ...ourSpellings]);
  return (cell) => (ours.has(cell) ? cell : (find(cell) ?? (isNeeded ? null : presentText(cell))));
}

const BY_KIND = {
  id: () => readId,
  text: () => typedText,
  integer: (column) => readerOf(column, [...AGES, ...YEARS], findInteger),
  label(column) {
    const labels = column.list.options.map(({ label }) => label);
    return readerOf(column, labels, createLabelFinder(column));
  },
};

const BY_NAME = {
  District: () => visibleText,
  Block: () => (cell) => presentText(cell) || null,
  HeadName: () => readName,
  ChildName: () => (cell) => readName(cell) || null,
  // An age that cannot be read is worked out, once the row's dates are known.
  Age: (column) => readerOf(column, AGES, (cell) => findInteger(cell) ?? ""),
  DeviceTag: () => (cell) => visibleText(cell).toUpperCase(),
};

let sharedReaders;

/**
 * One function a column. Each gives its cell in our own spelling, or null if the row must be
 * rejected. Only `dateReaders` depend on the file, so the others are built once.
 */
export function cellReadersWith(dateReaders) {
  sharedReaders ??= COLUMNS.map((column) =>
    (BY_NAME[column.name] ?? BY_KIND[column.kind])?.(column),
  );
  return COLUMNS.map(({ kind }, index) => sharedReaders[index] ?? dateReaders[kind]);
}
