import { FEWEST_FOR_A_RATE } from "../../config/limits.js";
import { compareBy } from "../../utils/compare.js";
import { groupBy } from "../../utils/groupBy.js";
import { sumBy } from "../../utils/sum.js";
import { formatCount, formatRate } from "../../utils/text.js";
import { NOT_GIVEN } from "../wording.js";
import { HEADINGS } from "./headings.js";

function columnsOf({ columns, openColumns }, groups) {
  if (!openColumns) return columns;
  const { labelOf, orderOf } = HEADINGS[openColumns];
  const found = [...new Set(groups.map((group) => group[openColumns]))]
    .filter((key) => !columns.some(({ keys }) => keys[openColumns] === key))
    .sort(compareBy(orderOf, String));
  return [
    ...columns,
    ...found.map((key) => ({ label: labelOf(key) || NOT_GIVEN, keys: { [openColumns]: key } })),
  ];
}

/** One value for each column: a count, or `{ part, whole }` for a rate. */
export const withRates = (counts, columns) =>
  columns.map(({ rate }, at) =>
    rate ? { part: counts[rate[0]], whole: counts[rate[1]] } : counts[at],
  );

function valuesOf(groups, columns) {
  const counts = columns.map(({ keys = {} }) => {
    const wanted = Object.entries(keys);
    return sumBy(groups, (group) =>
      wanted.every(([name, key]) => group[name] === key) ? group.count : 0,
    );
  });
  return withRates(counts, columns);
}

export const isRanked = ({ whole }) => whole >= FEWEST_FOR_A_RATE;

function rankOf({ values }) {
  const rate = values.find((value) => typeof value === "object");
  return isRanked(rate) ? -rate.part / rate.whole : 1;
}

const ORDERS = { rate: [rankOf], count: [({ values }) => -values[0]] };

/** A row's name for one dimension, and the filter that picks its children. */
function partOf(dimension, group) {
  const [key, name] = [group[dimension], group[`${dimension}Name`]];
  return {
    label: HEADINGS[dimension].labelOf(name ?? key) || NOT_GIVEN,
    filter: dimension === "block" ? { block: key, blockName: name } : { [dimension]: name ?? key },
    order: HEADINGS[dimension].orderOf(key),
  };
}

/**
 * A table from the `groups` that were counted for it. Its last row is the total. The children of a
 * cell are those that pass the table's `filter`, its row's `filter` and its column's `keys`.
 */
export function fillTable(table, filter, groups) {
  const columns = columnsOf(table, groups);
  // A village needs its block's name only where there are several.
  const namesBlock = table.rows.length === 1 || new Set(groups.map(({ block }) => block)).size > 1;
  const shown = table.rows.filter((dimension) => dimension !== "block" || namesBlock);

  const rows = Array.from(
    groupBy(groups, (group) => JSON.stringify(table.rows.map((name) => group[name]))).values(),
    (own) => {
      const parts = Object.fromEntries(
        table.rows.map((dimension) => [dimension, partOf(dimension, own[0])]),
      );
      return { parts, values: valuesOf(own, columns) };
    },
  )
    .sort(
      compareBy(
        ...(ORDERS[table.order] ?? []),
        ...table.rows.map(
          (name) =>
            ({ parts }) =>
              parts[name].order,
        ),
      ),
    )
    .map(({ parts, values }) => ({
      labels: shown.map((dimension) => parts[dimension].label),
      filter: Object.assign({}, ...Object.values(parts).map((part) => part.filter)),
      values,
    }));

  return {
    code: table.code,
    title: table.title,
    sheet: table.sheet,
    filter,
    headings: shown.map((dimension) => HEADINGS[dimension].title),
    columns,
    rows: [...rows, { labels: ["Total"], filter: {}, values: valuesOf(groups, columns) }],
  };
}

/** A cell as it is shown. A rate of few children is given as its counts. */
export function cellText(value) {
  if (typeof value === "number") return formatCount(value);
  return isRanked(value) || value.whole === 0
    ? formatRate(value.part, value.whole)
    : `${value.part} of ${value.whole}`;
}

export const filterOfCell = (table, row, column) => ({
  ...table.filter,
  ...row.filter,
  ...(column.keys ?? table.columns[column.rate[0]].keys),
});
