import { writeToCache } from "../wholeFiles.js";
import { crypto } from "./crypto.js";
import { addElement, firstEvent } from "./dom.js";

export function createFilePicker(files) {
  async function copyToCache(file) {
    const content = new Uint8Array(await file.arrayBuffer());
    const copy = await writeToCache(files, {
      folder: "DocumentPicker",
      name: crypto.uuid(),
      content,
    });
    return { name: file.name, ...copy };
  }
  return {
    async pick({ multiple = false } = {}) {
      const input = addElement("input", { type: "file", multiple, hidden: true });
      input.click();
      await firstEvent(input, "change", "cancel");
      input.remove();
      return Promise.all([...input.files].map(copyToCache));
    },
  };
}
