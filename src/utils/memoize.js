const MOST_KEPT = 5000;

/** `read`, with its latest results kept. Callers share those, so none may change one. */
export function memoize(read) {
  const results = new Map();
  return (text) => {
    if (!results.has(text)) {
      if (results.size === MOST_KEPT) results.clear();
      results.set(text, read(text));
    }
    return results.get(text);
  };
}
