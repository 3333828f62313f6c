const LIBRARY_FOLDERS = ["DocumentPicker/", "Print/", "expo-sharing/", "opened/", "inbox/"];

/** The plain copies that picking, receiving and printing leave in the cache. */
export function createStrayCopies({ clock, files }, isSpent) {
  const folders = LIBRARY_FOLDERS.map((folder) => files.cacheDir + folder);
  // A picked copy can carry its original's date, so its age runs from when it was first seen.
  const firstSeen = new Map();

  return {
    /** Removes each copy for which `isSpent(firstSeenAt)` holds. */
    async sweep() {
      for (const folder of folders) {
        for (const { uri } of await files.list(folder)) {
          if (!firstSeen.has(uri)) firstSeen.set(uri, clock.now());
          if (!isSpent(firstSeen.get(uri))) continue;
          await files.remove(uri);
          firstSeen.delete(uri);
        }
      }
    },

    async clear() {
      for (const folder of folders) await files.remove(folder);
    },
  };
}
