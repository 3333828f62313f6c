import { foldName } from "../../domain/names.js";
import { groupBy } from "../../utils/groupBy.js";

const blockKeyOf = (district, block) => JSON.stringify([foldName(district), foldName(block)]);

/** Works out again which block each spelling counts as. A block is shown as most of its rows spell it. */
export async function refreshBlocks(sql) {
  const found = await sql.all(`
    SELECT district, block FROM row_tallies WHERE n > 0
    GROUP BY district, block ORDER BY sum(n * is_counted) DESC, district, block`);
  const spellings = groupBy(found, ({ district, block }) => blockKeyOf(district, block));
  const merges = await sql.all("SELECT from_key AS own, to_key AS target FROM block_merges");
  const standing = merges.filter(({ own, target }) => spellings.has(own) && spellings.has(target));
  const targets = new Map(standing.map(({ own, target }) => [own, target]));
  const countsAs = (key) => (targets.has(key) ? countsAs(targets.get(key)) : key);

  const rows = [...spellings].flatMap(([ownKey, group]) => {
    const [shown] = spellings.get(countsAs(ownKey));
    return group.map(({ district, block }) => [
      district,
      block,
      ownKey,
      countsAs(ownKey),
      shown.district,
      shown.block,
    ]);
  });
  await sql.exec("DELETE FROM block_spellings");
  await sql.run(
    `INSERT INTO block_spellings
    SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5 FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
  for (const { own } of merges.filter((merge) => !targets.has(merge.own)))
    await deleteMerge(sql, own);
}

/** Only blocks that stand by themselves can be merged, so merges never form a ring. */
export const insertMerge = (sql, ownKey, targetKey) =>
  sql.run(
    `INSERT INTO block_merges SELECT $own, $target
    WHERE $own <> $target AND NOT EXISTS (SELECT 1 FROM block_merges WHERE from_key IN ($own, $target))`,
    { $own: ownKey, $target: targetKey },
  );

export const deleteMerge = (sql, ownKey) =>
  sql.run("DELETE FROM block_merges WHERE from_key = ?", [ownKey]);

export const listMerges = (sql) =>
  sql.all(`
    SELECT own_key AS ownKey, district, block, shown_block AS countsAs
    FROM block_spellings WHERE own_key <> block_key GROUP BY own_key`);
