const BYTE_ORDER_MARK = "\uFEFF";

/** An encoder is three steps that each give the pieces to write: `start`, `page` and `end`. */
export const createCsv = ({ columns }) => ({
  start: () => [`${BYTE_ORDER_MARK}${columns.map(({ name }) => name).join(",")}\r\n`],
  page: (lines) => [lines],
  end: () => [],
});
