const MOST_REMEMBERED = 5000;

/** `read`, with its latest results kept. Callers share those, so none may change one. */
export function remembered(read) {
  const results = new Map();
  return (text) => {
    if (!results.has(text)) {
      if (results.size === MOST_REMEMBERED) results.clear();
      results.set(text, read(text));
    }
    return results.get(text);
  };
}
