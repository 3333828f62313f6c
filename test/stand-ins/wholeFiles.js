/** Writes a new file through a device's `files`, and gives its size. */
export async function writeFile(files, uri, data) {
  const writer = await files.openWriter(uri);
  const size = await writer.write(data);
  await writer.close();
  return size;
}

export async function readFile(files, uri) {
  const reader = await files.openReader(uri);
  const bytes = await reader.read(await files.sizeOf(uri));
  await reader.close();
  return bytes;
}

/** Leaves a file in the cache, as the phone's file picker and printer do. */
export async function writeToCache(files, { folder, name, content }) {
  const folderUri = `${files.cacheDir}${folder}/`;
  await files.makeFolder(folderUri);
  return { uri: folderUri + name, size: await writeFile(files, folderUri + name, content) };
}
