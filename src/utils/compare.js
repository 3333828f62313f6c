export const compareValues = (a, b) => Number(a > b) - Number(a < b);

/** Compares by the first of `keys` in which two items differ. */
export const compareBy =
  (...keys) =>
  (a, b) => {
    for (const keyOf of keys) {
      const order = compareValues(keyOf(a), keyOf(b));
      if (order !== 0) return order;
    }
    return 0;
  };

/** The item that would sort last. Undefined if there is none. */
export const lastBy = (items, compare) =>
  items.reduce((last, item) => (compare(item, last) >= 0 ? item : last), items[0]);
