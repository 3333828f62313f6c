import { memoize } from "../../utils/memoize.js";
import { WORKBOOK_PART } from "../fileKinds.js";
import { serialText } from "../import/dateParts.js";
import { refuse } from "../import/refusals.js";
import { readSheet } from "./readSheet.js";
import { readElements } from "./readXml.js";
import { readSharedStrings } from "./sharedStrings.js";

// The day that a workbook's dates count from, as a serial number of the usual system.
const EPOCH_1904 = 1462;

/**
 * The `sheets` of an xlsx, each with its `name`, its `size` and `read(onRows)`. `dateText` spells
 * a number as the date and time that it stands for. `pause` is awaited while texts are loaded.
 */
export async function openWorkbook(file, entries, pause) {
  const plain = (path) => path.replace(/^\//, "").toLowerCase();
  function partAt(target = "") {
    const path = plain(target.startsWith("/") ? target : `xl/${target}`);
    const entry = entries.find((each) => plain(each.path) === path);
    if (!entry) throw refuse.damagedZip();
    return entry;
  }

  const main = entries.find(({ path }) => WORKBOOK_PART.test(path));
  const elements = await readElements(file, main);
  const links = await readElements(file, partAt(`_rels/${main.path.split("/").at(-1)}.rels`));
  const strings = links.find(({ Type }) => Type?.endsWith("/sharedStrings"));
  const sharedText = await readSharedStrings(file, strings && partAt(strings.Target), pause);
  const epoch = elements.some(({ date1904 }) => date1904 === "1" || date1904 === "true")
    ? EPOCH_1904
    : 0;

  return {
    dateText: memoize((number) => serialText(number + epoch) ?? String(number)),
    sheets: elements
      .filter(({ tag }) => tag === "sheet")
      .map(({ name, id }) => {
        const entry = partAt(links.find(({ Id }) => Id === id)?.Target);
        return {
          name,
          size: entry.size,
          read: (onRows) => readSheet(file, entry, sharedText, onRows),
        };
      }),
  };
}
