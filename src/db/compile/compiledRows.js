import { COLUMNS } from "../../domain/columns.js";

// Subqueries and not a join, so that a query which names no block pays nothing for them.
const spelling = (column) =>
  `(SELECT ${column} FROM block_spellings s WHERE s.district = i.district AND s.block = i.block)`;

const SHOWN_AS = { district: spelling("shown_district"), block: spelling("shown_block") };

export const importedRowsWhere = (condition) => `
  SELECT seq AS row_key, ${spelling("block_key")} AS block_key, 1 AS n,
    ${COLUMNS.map(({ column }) => `${SHOWN_AS[column] ?? column} AS ${column}`).join(", ")},
    seq AS entry_order,
    NULL AS member_count, NULL AS mother_name, NULL AS father_name, NULL AS school_type
  FROM imported_rows i WHERE ${condition}`;

/** The officer's row source. Its tallies also carry the block. */
export const COMPILED_ROWS = {
  rows: importedRowsWhere("is_counted"),
  tallies: `
    SELECT block_key, shown_district AS district, shown_block AS block, status, cwsn, age, reason, n
    FROM row_tallies JOIN block_spellings USING (district, block) WHERE is_counted = 1 AND n > 0`,
};
