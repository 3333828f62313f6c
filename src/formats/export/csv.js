const BYTE_ORDER_MARK = "\uFEFF";

export const csvHeader = (columns) =>
  `${BYTE_ORDER_MARK}${columns.map(({ name }) => name).join(",")}\r\n`;
