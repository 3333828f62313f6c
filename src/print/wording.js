import { SPECIAL_NEEDS, YES_NO } from "../config/answers.js";
import { foldName } from "../domain/names.js";
import { isolated } from "../utils/text.js";

export const joined = (parts, separator = ", ") =>
  parts.filter(Boolean).map(isolated).join(separator);

export const labelled = (label, value) => (value ? `${label} ${isolated(value)}` : "");

const areaName = (village, block, district) =>
  joined(
    [
      labelled("Village or ward:", village),
      labelled("Block:", block),
      labelled("District:", district),
    ],
    " · ",
  );

export const profileArea = (profile) =>
  areaName("", profile.activeBlockName, profile.activeDistrictName);

/** The narrowest place that holds all of `rows`, which need not be the user's area today. */
export function areaHolding(rows) {
  const namesIn = (column) => [...new Set(rows.map((row) => row[column]))];
  const isOne = (names) => new Set(names.map(foldName)).size === 1;
  const [villages, blocks, districts] = ["Village", "Block", "District"].map(namesIn);
  if (!isOne(districts)) return labelled("Districts:", joined(districts));
  if (!isOne(blocks)) return areaName("", "", districts[0]);
  return areaName(isOne(villages) && villages[0], blocks[0], districts[0]);
}

export const educationLines = (row) => [
  joined([
    row.Status,
    labelled("class", row.Class),
    labelled("after class", row.LastClass),
    labelled("left", row.LeftYear),
  ]),
  joined([row.School, row.schoolType && `(${row.schoolType})`], " "),
  row.Reason,
];

export const specialNeedsLines = (row) =>
  row.CWSN === YES_NO.labelOf(true)
    ? [
        row.DisabilityType || SPECIAL_NEEDS.label,
        labelled("Certificate:", row.Certificate),
        labelled("Support:", row.Support),
      ]
    : [];

export const parentLines = (row) => [
  labelled("Mother:", row.motherName),
  labelled("Father:", row.fatherName),
];
