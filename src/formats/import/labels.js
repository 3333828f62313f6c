import { OTHER } from "../../config/codeList.js";
import { OTHER_PREFIX } from "../../domain/columns.js";
import { typedText, valueText } from "./cellText.js";

const OTHER_WITH_TEXT = new RegExp(`^${OTHER}\\s*:\\s*`, "i");

// A mark before a digit stays, or -1 would read as 1.
const fold = (text) => text.toLowerCase().replace(/[\s_:'’()]|[-–,.](?!\d)/g, "");

/** The returned function gives the list's label for a cell, or null if it names none. */
export function createLabelFinder({ list, hasOtherText }) {
  const labels = new Map();
  for (const { code, label } of list.options) {
    // A spreadsheet writes a tick box as TRUE or 1.
    const spellings = typeof code === "boolean" ? [code, label, Number(code)] : [code, label];
    spellings.forEach((spelling) => labels.set(fold(String(spelling)), label));
  }

  return (cell) => {
    if (hasOtherText) {
      const text = typedText(cell);
      const otherText = text.replace(OTHER_WITH_TEXT, "");
      if (otherText !== text && otherText !== "") return OTHER_PREFIX + otherText;
    }
    return labels.get(fold(valueText(cell))) ?? null;
  };
}
