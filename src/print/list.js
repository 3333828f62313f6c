import { foldName } from "../domain/names.js";
import { countOfChildren } from "../domain/wording.js";
import { formatDate } from "../utils/dates.js";
import { groupBy } from "../utils/groupBy.js";
import { formatCount } from "../utils/text.js";
import { pagedTables } from "./pagedTable.js";
import { sheetsOf } from "./sheets.js";
import {
  areaHolding,
  educationLines,
  joined,
  labelled,
  parentLines,
  specialNeedsLines,
} from "./wording.js";

const PAPER = { landscape: true };

const COLUMNS = [
  { heading: "No.", share: 4.2, style: "number" },
  { heading: "Child", share: 15, style: "name" },
  { heading: "Family", share: 19 },
  { heading: "Where", share: 17 },
  { heading: "Education and special needs", share: 28 },
  { heading: "Follow-up, and notes", share: 19 },
];

const ROOM_TO_WRITE = [" ", " "];

const PAGE_FOR_EACH = {
  surveyor: {
    keyOf: (row) => foldName(row.SurveyorName),
    titleOf: (row) => `Surveyor: ${row.SurveyorName}`,
  },
  village: {
    keyOf: (row) => `${foldName(row.Block)} ${foldName(row.Village)}`,
    titleOf: (row) => joined([row.Village, row.Block]),
  },
};
const ALL_TOGETHER = { keyOf: () => "", titleOf: () => "" };

/** It passes through many hands, so it names no religion or community. */
export function followUpList({ title, rows, pageEach }, about) {
  const spansBlocks = rows.some(({ Block }) => Block !== rows[0].Block);
  const cellsOf = (row, at) => [
    formatCount(at + 1),
    [row.ChildName, `${row.Gender}, age ${row.Age}`],
    [labelled("Head:", row.HeadName), ...parentLines(row)],
    [
      labelled("House", row.HouseholdNo),
      joined([row.Habitation, row.Village]),
      labelled("Block:", spansBlocks && row.Block),
    ],
    [...educationLines(row), ...specialNeedsLines(row)],
    [row.outcome ? `${row.outcome}, ${formatDate(row.outcomeDate)}` : " ", ...ROOM_TO_WRITE],
  ];
  const { keyOf, titleOf } = PAGE_FOR_EACH[pageEach] ?? ALL_TOGETHER;
  const bodies = [...groupBy(rows, keyOf).values()].flatMap((own) =>
    pagedTables(
      [
        {
          title: titleOf(own[0]),
          columns: COLUMNS,
          groups: own.map((row, at) => ({ rows: [cellsOf(row, at)] })),
        },
      ],
      PAPER,
    ),
  );
  const heading = {
    title: joined(["Follow-up list", title], ": "),
    area: areaHolding(rows),
    scope: countOfChildren(rows.length),
  };
  return sheetsOf(bodies, { ...heading, ...PAPER }, about);
}
