/** The same items, with those that pass the test moved to the front. */
export const orderedFirst = (items, comesFirst) => [
  ...items.filter(comesFirst),
  ...items.filter((item) => !comesFirst(item)),
];
