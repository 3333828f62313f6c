import { MAX_IMPORT_ROW_BYTES, MAX_SHARED_TEXT } from "../../config/limits.js";
import { refuse } from "../import/refusals.js";
import { readXml } from "./readXml.js";
import { createTextGatherer, PLAIN_TEXT } from "./textGatherer.js";

const BLOCK = 1024;
const PLAIN_ITEM = new RegExp(`<si><t(?: xml:space="preserve")?>${PLAIN_TEXT}</t></si>`, "y");

/** Gives the text at each index. Texts are joined in blocks, which takes a third of the memory. */
export async function readSharedStrings(file, entry, pause) {
  const blocks = [];
  const texts = [];
  const total = { count: 0, length: 0, countBefore: 0 };

  function closeBlock() {
    let end = 0;
    blocks.push({
      ends: Uint32Array.from(texts, ({ length }) => (end += length)),
      joined: texts.splice(0).join(""),
    });
  }

  function add(whole) {
    // Longer than any cell may be, so a row that uses it is still refused.
    const text = whole.slice(0, MAX_IMPORT_ROW_BYTES);
    total.length += text.length;
    if (++total.count > MAX_SHARED_TEXT.count || total.length > MAX_SHARED_TEXT.length)
      throw refuse.tooMuchText();
    if (texts.push(text) === BLOCK) closeBlock();
  }

  function readPlainItems(xml, at) {
    PLAIN_ITEM.lastIndex = at;
    for (let item; (item = PLAIN_ITEM.exec(xml)); at = PLAIN_ITEM.lastIndex) add(item[1]);
    return at;
  }

  const { handlers, take } = createTextGatherer({ onClose: (tag) => tag === "si" && add(take()) });
  const shortcut = { closing: "</si>", read: readPlainItems };

  async function afterPiece() {
    await pause?.();
    const hasEndedAny = total.count > total.countBefore;
    total.countBefore = total.count;
    return hasEndedAny;
  }

  if (entry)
    await readXml(file, entry, { handlers, shortcut, afterPiece, tooLong: refuse.cellTooLong });
  closeBlock();

  return (index) => {
    if (!(index >= 0 && index < total.count)) throw refuse.damagedZip();
    const { ends, joined } = blocks[Math.floor(index / BLOCK)];
    const at = index % BLOCK;
    return joined.slice(at && ends[at - 1], ends[at]);
  };
}
