/** expo-sqlite on Android binds a whole number as INTEGER, a boolean as 0 or 1, undefined as NULL. */
const asBound = (value) =>
  Number.isInteger(value) || typeof value === "boolean" ? BigInt(value) : (value ?? null);

/** Parameters typed as the phone types them. `rename` respells the names of named ones. */
export function boundParams(params = [], rename = (name) => name) {
  if (Array.isArray(params)) return params.map(asBound);
  // Without a prototype, since better-sqlite3 refuses an object made in Jest's realm.
  const named = Object.create(null);
  for (const name in params) named[rename(name)] = asBound(params[name]);
  return named;
}
