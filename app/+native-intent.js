/** A shared or opened file is no route. The device takes it, and Home offers it after the PIN. */
export function redirectSystemPath({ path, initial }) {
  const bringsFile = /^(content|file):|:\/\/expo-sharing/.test(path);
  if (!bringsFile) return path;
  return initial ? "/" : null;
}
