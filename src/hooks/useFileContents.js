import { useEffect, useEffectEvent, useState } from "react";
import { useAction } from "./useAction.js";
import { useIncoming, useRunJob, useServices } from "./useApp.js";

/** What `read(file, progress)` gives for the file that another screen chose, or that `pick()` then gets. */
export function useFileContents(read) {
  const { inbox } = useServices();
  const { chosen, finishWith } = useIncoming((incoming) => incoming);
  const run = useRunJob();
  const [contents, setContents] = useState(null);

  async function open(file) {
    const found =
      file &&
      (await run("Reading the file", (progress) =>
        read(file, progress).finally(() => finishWith([file])),
      ));
    if (found) setContents(found);
  }
  const openChosen = useEffectEvent(useAction(() => open(chosen)));
  useEffect(() => void openChosen(), []);

  return { contents, setContents, pick: async () => open((await inbox.pick())[0]) };
}
