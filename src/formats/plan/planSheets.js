import { SCHOOL_TYPES } from "../../config/answers.js";
import { NOT_ASSIGNED } from "../../domain/plan/readPlanRows.js";

/** A plan as a workbook that can be edited and read again. An empty plan gives the template. */
export const planSheets = ({ district, places, schools }) => [
  {
    name: "Villages",
    widths: [18, 18, 24, 20, 24, 22, 16],
    cells: [
      [
        "District",
        "Block",
        "Village",
        "Habitation",
        "Surveyor",
        "Households expected",
        "Number prefix",
      ],
      // An empty cell would be read as the surveyor above it.
      ...places.map((place) => [
        district,
        place.block,
        place.village,
        place.habitation,
        place.surveyor || NOT_ASSIGNED,
        place.expected,
        place.prefix,
      ]),
    ],
  },
  {
    name: "Schools",
    widths: [40, 14, 24],
    cells: [
      ["School", "Type", "Village"],
      ...schools.map(({ name, type, village }) => [name, SCHOOL_TYPES.labelOf(type), village]),
    ],
  },
];
