import { diskFullError } from "../../../src/utils/errors.js";

const SHELVES = ["files", "secrets", "settings"];

const answerTo = (request) =>
  new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

function openIndexedDb() {
  const request = indexedDB.open("dehleez-device");
  request.onupgradeneeded = () => SHELVES.forEach((name) => request.result.createObjectStore(name));
  return answerTo(request);
}

/** Resolves once all of `change` is on disk. */
const commit = (db, shelves, change) =>
  new Promise((resolve, reject) => {
    const transaction = db.transaction(shelves, "readwrite", { durability: "strict" });
    transaction.oncomplete = () => resolve();
    transaction.onabort = ({ target: { error } }) =>
      reject(error?.name === "QuotaExceededError" ? diskFullError(error) : error);
    shelves.forEach((name) => change(transaction.objectStore(name)));
    transaction.commit();
  });

function shelfOf(db, name) {
  const reading = () => db.transaction(name).objectStore(name);
  return {
    get: (key) => answerTo(reading().get(key)),
    keys: () => answerTo(reading().getAllKeys()),
    /** Deletes the keys in `remove` and stores the values in `put`, all or nothing. */
    update: ({ remove = [], put = {} }) =>
      commit(db, [name], (store) => {
        remove.forEach((key) => store.delete(key));
        Object.entries(put).forEach(([key, value]) => store.put(value, key));
      }),
  };
}

/** `{ files, secrets, settings }`: three shelves in IndexedDB, which outlive a reload. */
export async function openShelves() {
  const db = await openIndexedDb();
  return Object.fromEntries(SHELVES.map((name) => [name, shelfOf(db, name)]));
}

export async function emptyShelves() {
  const db = await openIndexedDb();
  await commit(db, SHELVES, (store) => store.clear());
  db.close();
}
