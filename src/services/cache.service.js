export function createCacheService({ device }) {
  const { clock, crypto, files } = device;
  return {
    /** A place for a file to share. Each has its own folder, so none replaces one being shared. */
    async reserve(fileName) {
      const folder = `${files.cacheDir}outbox/${clock.now()}-${crypto.uuid()}/`;
      await files.makeFolder(folder);
      return folder + fileName;
    },
  };
}
