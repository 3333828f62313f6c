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
function keysOf({ name, head, mother, door }) {
  const keys = new Set([`${name.whole.outline}=${head.whole.outline}`]);
  if (mother.words.length > 0) keys.add(`${name.whole.outline}=${mother.whole.outline}`);
  const headWords = ownOutlines(head, name);
  for (const word of ownOutlines(name, head)) {
    keys.add(`${word[0]}#${door}`);
    for (const headWord of headWords)
      keys.add(`${word}>${headWord[0]}`).add(`${word[0]}<${headWord}`);
  }
  return keys;
}

/**
 * Takes the `size` records of a group in order of name, and gives for each the earlier ones worth
 * comparing. In a large group those are its nearest under each of its keys, so the work grows in
 * step with the group.
 */
export function createCandidateFinder(size) {
  const inFull = size <= LARGEST_COMPARED_IN_FULL;
  const buckets = new Map();
  return (record) => {
    const candidates = new Set();
    for (const key of inFull ? [""] : keysOf(record)) {
      const bucket = buckets.get(key) ?? [];
      bucket.forEach((earlier) => candidates.add(earlier));
      buckets.set(key, (inFull ? bucket : bucket.slice(1 - NEIGHBOURS)).concat(record));
    }
    return candidates;
  };
}
