import { unescapeFromSheet } from "./escapes.js";
import { localName, xmlText } from "./readXml.js";

/** A pattern that captures a text with nothing in it to decode or unescape. */
export const PLAIN_TEXT = "([^<&_\\r]*)";

/**
 * Gathers the text of one cell or shared string: its value, or its runs of rich text without their
 * phonetic notes. `onOpen` and `onClose` hear every other element.
 */
export function createTextGatherer({ onOpen, onClose }) {
  let text = "";
  let isWanted = false;
  let isPhonetic = false;
  let hasPrefixes = null;

  return {
    handlers: {
      openTag(name, attributesOf) {
        hasPrefixes ??= name.includes(":");
        const tag = hasPrefixes ? localName(name) : name;
        if (tag === "v" || tag === "t") isWanted = !isPhonetic;
        else if (tag === "rPh") isPhonetic = true;
        else onOpen?.(tag, attributesOf);
      },
      closeTag(name) {
        const tag = hasPrefixes ? localName(name) : name;
        if (tag === "v" || tag === "t") isWanted = false;
        else if (tag === "rPh") isPhonetic = false;
        else onClose(tag);
      },
      text(piece) {
        if (isWanted) text += xmlText(piece);
      },
      cdata(piece) {
        if (isWanted) text += piece;
      },
    },

    take() {
      const taken = text;
      text = "";
      return taken.includes("_x") ? unescapeFromSheet(taken) : taken;
    },
  };
}
