import { addElement } from "./dom.js";
import { nameOf } from "./files.js";

const DOWNLOAD_START_MS = 60_000;

/** Sharing is a download. The printer's "PDF" holds HTML, so it is named as such. */
export const createSharing = (disk) => ({
  async share(uri, { mimeType }) {
    const type = mimeType === "application/pdf" ? "text/html" : mimeType;
    const href = URL.createObjectURL(new Blob([await disk.read(uri)], { type }));
    const link = addElement("a", { href, download: nameOf(uri).replace(/\.pdf$/, ".html") });
    link.click();
    link.remove();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  },
});
