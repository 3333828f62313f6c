import { MAX_IMPORT_ROW_BYTES, MAX_SHARED_TEXT } from "../../config/limits.js";
import { refuse } from "../import/refusals.js";
import { readXml } from "./readXml.js";
import { createTextGatherer } from "./textGatherer.js";

const BLOCK = 1024;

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

  const { handlers, take } = createTextGatherer({
    onClose(tag) {
      if (tag !== "si") return;
      // Longer than any cell may be, so a row that uses it is still refused.
      const text = take().slice(0, MAX_IMPORT_ROW_BYTES);
      total.length += text.length;
      if (++total.count > MAX_SHARED_TEXT.count || total.length > MAX_SHARED_TEXT.length)
        throw refuse.tooMuchText();
      if (texts.push(text) === BLOCK) closeBlock();
    },
  });

  async function afterPiece() {
    await pause?.();
    const hasEndedAny = total.count > total.countBefore;
    total.countBefore = total.count;
    return hasEndedAny;
  }

  if (entry) await readXml(file, entry, { handlers, afterPiece, tooLong: refuse.cellTooLong });
  closeBlock();

  return (index) => {
    if (!(index >= 0 && index < total.count)) throw refuse.damagedZip();
    const { ends, joined } = blocks[Math.floor(index / BLOCK)];
    const at = index % BLOCK;
    return joined.slice(at && ends[at - 1], ends[at]);
  };
}
