const LARGEST_COMPARED_IN_FULL = 24;
const NEIGHBOURS = 8;

/** Leaves out the family name, which half a village may share. */
function ownOutlines(name, relative) {
  const outlines = name.mainWords.map((word) => word.outline);
  const own = outlines.filter(
    (outline) => !relative.mainWords.some((word) => word.outline === outline),
  );
  return own.length > 0 ? own : outlines;
}

/** Two records of one child share a key even with a slip in the child's name or the head's. */
function keysOf({ name, head, door }) {
  const keys = new Set([`${name.whole.outline}=${head.whole.outline}`]);
  const headWords = ownOutlines(head, name);
  for (const word of ownOutlines(name, head)) {
    keys.add(`${word[0]}#${door}`);
    for (const headWord of headWords)
      keys.add(`${word}>${headWord[0]}`).add(`${word[0]}<${headWord}`);
  }
  return keys;
}

function toBuckets(records) {
  const buckets = new Map();
  records.forEach((record, index) => {
    for (const key of keysOf(record)) {
      if (buckets.has(key)) buckets.get(key).push(index);
      else buckets.set(key, [index]);
    }
  });
  return [...buckets.values()];
}

/**
 * The pairs worth comparing, among records sorted by name. In a large group a record meets only
 * its nearest neighbours under each of its keys, so the work grows in step with the group.
 */
export function duplicateCandidates(records) {
  const inFull = records.length <= LARGEST_COMPARED_IN_FULL;
  const buckets = inFull ? [[...records.keys()]] : toBuckets(records);
  const reach = inFull ? records.length : NEIGHBOURS;
  const later = records.map(() => new Set());
  for (const bucket of buckets) {
    bucket.forEach((index, at) => {
      for (const other of bucket.slice(at + 1, at + 1 + reach)) later[index].add(records[other]);
    });
  }
  return records.flatMap((record, index) => [...later[index]].map((other) => [record, other]));
}
