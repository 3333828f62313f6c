import { EDUCATION_STATUSES, SPECIAL_NEEDS } from "../../config/answers.js";
import { ROUTES } from "../../config/routes.js";
import { useGo } from "../../hooks/useGo.js";
import { Heading } from "../Text.js";
import { CountTile, TileGrid } from "../Tiles.js";

/** The spec's four counts, each with the `filter` that lists the children behind it. */
export const STATUS_COUNTS = [
  ...EDUCATION_STATUSES.options.map((status) => ({ ...status, filter: { status: status.code } })),
  { ...SPECIAL_NEEDS, filter: { specialNeeds: "yes" } },
];

const TILES = [
  ...STATUS_COUNTS,
  {
    label: "Out of school",
    total: "outOfSchool",
    icon: "flag",
    hue: "red",
    filter: { list: "out_of_school" },
  },
  { label: "All children", total: "children", icon: "people", hue: "blue", filter: {} },
];

export function ChildCounts({ totals }) {
  const go = useGo();
  return (
    <>
      <Heading>Children</Heading>
      <TileGrid>
        {TILES.map(({ label, total, icon, hue, filter }) => (
          <CountTile
            key={total}
            label={label}
            count={totals[total]}
            icon={icon}
            hue={hue}
            onPress={() => go.to(ROUTES.children, filter)}
          />
        ))}
      </TileGrid>
    </>
  );
}
