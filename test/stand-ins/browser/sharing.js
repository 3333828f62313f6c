import { addElement } from "./dom.js";
import { nameOf } from "./files.js";

const DOWNLOAD_START_MS = 60_000;

/** Sharing and saving are both a download. The printer's "PDF" holds HTML, so it is named as such. */
export function createSharing(disk) {
  function download(name, content) {
    const href = URL.createObjectURL(new Blob([content]));
    const link = addElement("a", { href, download: name.replace(/\.pdf$/, ".html") });
    link.click();
    link.remove();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  }
  const share = async (uri) => download(nameOf(uri), await disk.read(uri));
  return {
    share,
    shareText: async (text) => download("message.txt", text),
    saveToFolder: (uri) => share(uri).then(() => true),
  };
}
