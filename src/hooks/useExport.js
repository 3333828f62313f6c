import { AppError } from "../utils/errors.js";
import { countOf, formatBytes } from "../utils/text.js";
import { useAsk, useRunJob, useServices } from "./useApp.js";

export const lowStorageText = (freeBytes) =>
  `Only ${formatBytes(freeBytes)} of storage is free. Delete some photos or videos, or the export may fail.`;

/** Resolves true unless storage is low and the user, warned, stops. */
export function useStorageCheck() {
  const { rowFiles } = useServices();
  const ask = useAsk();
  return async () => {
    const freeBytes = await rowFiles.lowStorage();
    return (
      freeBytes === null ||
      ask({ title: "Storage is low", message: lowStorageText(freeBytes), yes: "Export anyway" })
    );
  };
}

export function useAskToFinalise() {
  const ask = useAsk();
  return (count, more = "") =>
    ask({
      title: `Lock ${countOf(count, "household")}?`,
      message: `${more}Locked households can never be edited or deleted. This cannot be undone.`,
      yes: "Finalise",
      danger: true,
    });
}

/** Makes a survey file with `write(progress)`, and hands it over in one `way`: "shared" or "saved". */
export function useExport() {
  const { exports, outbox } = useServices();
  const [ask, run, hasRoom] = [useAsk(), useRunJob(), useStorageCheck()];

  async function handOver(file, way, isLocked) {
    try {
      const isDone =
        way === "saved"
          ? await outbox.saveToFolder(file)
          : await outbox.share(file).then(() => true);
      if (!isDone) return;
    } catch (error) {
      const cause = error instanceof AppError ? ` ${error.message}` : "";
      const again = await ask({
        title: isLocked ? "File made and locked" : "File made",
        message: `${way === "saved" ? "It could not be saved to that folder." : "The share sheet did not open, so nothing has been sent."}${cause}`,
        choices: [
          { code: "shared", label: "Share again" },
          { code: "saved", label: "Save to a folder" },
        ],
        no: "Later",
      });
      if (again) await handOver(file, again, isLocked);
      return;
    }
    await exports.noteHandedOver(file.id, way);
  }

  return async (write, { way = "shared", isLocked, onMade } = {}) => {
    const file = (await hasRoom()) && (await run("Writing the file", write));
    if (!file) return;
    onMade?.(file);
    await handOver(file, way, isLocked);
  };
}
