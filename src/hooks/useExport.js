import { formatBytes } from "../utils/text.js";
import { useAsk, useServices } from "./useApp.js";
import { useShare } from "./useShare.js";

export const lowStorageText = (freeBytes) =>
  `Only ${formatBytes(freeBytes)} of storage is free. Delete some photos or videos, or the export may fail.`;

/** `useShare`, with the warning that comes first when storage is low. */
export function useExport() {
  const { rowFiles } = useServices();
  const ask = useAsk();
  const share = useShare();
  return async (write) => {
    const freeBytes = await rowFiles.lowStorage();
    const goesOn =
      freeBytes === null ||
      (await ask({
        title: "Storage is low",
        message: lowStorageText(freeBytes),
        yes: "Export anyway",
      }));
    return goesOn ? share("Writing the file", write) : null;
  };
}
