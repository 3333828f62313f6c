/** Leaves a file in the cache, as the phone's file picker and printer do, and gives its URI and size. */
export async function writeToCache(files, { folder, name, content }) {
  const folderUri = `${files.cacheDir}${folder}/`;
  await files.makeFolder(folderUri);
  const uri = folderUri + name;
  const writer = await files.openWriter(uri);
  const size = await writer.write(content);
  await writer.close();
  return { uri, size };
}
