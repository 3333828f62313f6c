import { doorsText, silenceText } from "../domain/plan/coverage.js";
import { formatCount } from "../utils/text.js";
import { pagedTables } from "./pagedTable.js";
import { sheetsOf } from "./sheets.js";
import { profileArea } from "./wording.js";

const PAPER = { landscape: false };

const COLUMNS = [
  { heading: "Name", share: 3, style: "name" },
  { heading: "Where", share: 4 },
  { heading: "Done", share: 2 },
  { heading: "Last heard", share: 3 },
];

/** Those who have sent nothing, or have gone quiet. */
export function awaitedList({ lines }, about) {
  const groups = lines.map((line) => ({
    rows: [[line.name, line.within, doorsText(line), silenceText(line)]],
  }));
  const heading = {
    title: "Survey files awaited",
    area: profileArea(about.profile),
    scope: `${formatCount(lines.length)} awaited`,
  };
  return sheetsOf(
    pagedTables([{ columns: COLUMNS, groups }], PAPER),
    { ...heading, ...PAPER },
    about,
  );
}
