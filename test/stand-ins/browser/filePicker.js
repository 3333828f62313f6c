import { addElement, firstEvent } from "./dom.js";

export const createFilePicker = (disk) => ({
  async pick({ multiple = false } = {}) {
    const input = addElement("input", { type: "file", multiple, hidden: true });
    input.click();
    await firstEvent(input, "change", "cancel");
    input.remove();
    return [...input.files].map(disk.offer);
  },
});
