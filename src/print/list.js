import { countOfChildren } from "../domain/wording.js";
import { formatCount } from "../utils/text.js";
import { pagedTable } from "./pagedTable.js";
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
  { heading: "Family", share: 20 },
  { heading: "Where", share: 16 },
  { heading: "Education and special needs", share: 23 },
  { heading: "Notes of the visit", share: 22 },
];

const ROOM_TO_WRITE = [" ", " ", " "];

/** It passes through many hands, so it names no religion or community. */
export function followUpList({ title, rows }, about) {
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
    ROOM_TO_WRITE,
  ];
  const groups = rows.map((row, at) => ({ rows: [cellsOf(row, at)] }));
  const heading = {
    title: joined(["Follow-up list", title], ": "),
    area: areaHolding(rows),
    scope: countOfChildren(rows.length),
  };
  return sheetsOf(pagedTable(COLUMNS, groups, PAPER), { ...heading, ...PAPER }, about);
}
