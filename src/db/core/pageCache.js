import { firstValue } from "./sql.js";

const MEGABYTE = 1024 * 1024;
// Room for a district's ID indexes, or for the index that its searches and tables read. A page that
// leaves the cache has to be decrypted again.
const MOST_BYTES = 44 * MEGABYTE;
const FEWEST_BYTES = 2 * MEGABYTE;

const cacheOf = (bytes) => `PRAGMA cache_size = -${Math.ceil(bytes / 1024)}`;

export const FULL_CACHE = cacheOf(MOST_BYTES);

/**
 * Runs `work`, which adds the rows of files of this size. Those rows are written once, so the cache
 * needs room only for what is already stored and for their indexes, which are smaller than the files.
 */
export async function withCacheForAdding(sql, fileBytes, work) {
  const stored = await firstValue(
    sql,
    "SELECT page_count * page_size FROM pragma_page_count, pragma_page_size",
  );
  await sql.exec(cacheOf(Math.min(Math.max(stored + fileBytes, FEWEST_BYTES), MOST_BYTES)));
  try {
    return await work();
  } finally {
    await sql.exec(FULL_CACHE);
  }
}
