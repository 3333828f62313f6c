const AFTER_LETTERS = "ltrim(lower(household_no), 'abcdefghijklmnopqrstuvwxyz')";

/** Puts 2 before 10 and H2 before H10. It must repeat the indexes' text, as a test of query plans checks. */
export const NUMBER_ORDER = `
  substr(lower(household_no), 1, length(household_no) - length(${AFTER_LETTERS})),
  CAST(${AFTER_LETTERS} AS INTEGER), lower(household_no)`;
