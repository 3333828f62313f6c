import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { addEventListener, getLinkingURL } from "expo-linking";
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from "expo-sharing";
import { MAX_IMPORT_FILE_BYTES } from "../config/limits.js";
import { storageCalls } from "./storageCalls.js";

const isFile = (address) => /^(content|file):/.test(address ?? "");

// Resolving a shared web address would try to fetch it, so only files are ever resolved.
const hasSharedFiles = () =>
  getSharedPayloads().length > 0 && getSharedPayloads().every(({ value }) => isFile(value));

/** Only a copy into a folder shows the name that another app gives its file. */
async function namedCopy(uri) {
  const original = new File(uri);
  if (!original.exists || original.size > MAX_IMPORT_FILE_BYTES)
    return { name: original.name, uri, size: original.size ?? 0 };
  const folder = new Directory(Paths.cache, "opened", randomUUID());
  folder.create({ intermediates: true });
  await original.copy(folder);
  const [{ name, uri: copy, size }] = folder.list();
  return { name, uri: copy, size };
}

/** Files that come by Share to Dehleez or Open with Dehleez. None is copied until it is taken. */
export function createSharedFiles() {
  const opened = [getLinkingURL()].filter(isFile);
  const listeners = new Set();
  let isShareTaken = false;
  addEventListener("url", ({ url }) => {
    if (isFile(url)) opened.push(url);
    else isShareTaken = false;
    listeners.forEach((listener) => listener());
  });

  return {
    areWaiting: () => opened.length > 0 || (!isShareTaken && hasSharedFiles()),

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    ...storageCalls({
      async take() {
        const wantsShared = !isShareTaken && hasSharedFiles();
        const addresses = opened.splice(0);
        isShareTaken = true;
        const shared = (wantsShared ? await getResolvedSharedPayloadsAsync() : []).map(
          (payload) => ({
            name: payload.originalName ?? "Shared file",
            uri: payload.contentUri.replace(/^file:\/+/, "file:///"),
            size: payload.contentSize ?? 0,
          }),
        );
        return [...shared, ...(await Promise.all(addresses.map(namedCopy)))];
      },
      clear: () => void (isShareTaken && clearSharedPayloads()),
    }),
  };
}
