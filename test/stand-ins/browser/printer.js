import { writeToCache } from "../wholeFiles.js";
import { crypto } from "./crypto.js";
import { addElement, firstEvent } from "./dom.js";

export const createPrinter = (files) => ({
  /** A page cannot make a PDF, so the file holds the HTML. */
  async toPdf(html) {
    const name = `${crypto.uuid()}.pdf`;
    return (await writeToCache(files, { folder: "Print", name, content: html })).uri;
  },
  async print(html) {
    const frame = addElement("iframe", {
      srcdoc: html,
      title: "Page to print",
      style: "position: fixed; visibility: hidden",
    });
    await firstEvent(frame, "load");
    frame.contentWindow.addEventListener("afterprint", () => setTimeout(() => frame.remove()));
    frame.contentWindow.print();
  },
});
