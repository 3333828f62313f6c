/** `arrive(files)` is another app sharing them. `describe` gives one as `{ name, uri, size }`. */
export function createSharedFiles(describe) {
  const waiting = [];
  const listeners = new Set();
  return {
    arrive(files) {
      waiting.push(...files);
      listeners.forEach((listener) => listener());
    },
    areWaiting: () => waiting.length > 0,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    take: () => Promise.all(waiting.splice(0).map(describe)),
    clear: async () => {},
  };
}
