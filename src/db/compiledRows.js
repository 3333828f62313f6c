import { scanTotalsByBlock } from "./rowSource.js";
import { foldSql } from "./sql.js";

const rows = `
  SELECT seq AS row_key, ${foldSql("district || '/' || block")} AS block_key, * FROM imported_rows`;

/** The officer's row source. */
export const COMPILED_ROWS = { rows, totalsByBlock: scanTotalsByBlock(rows) };
