import { STATUS_COUNTS } from "../../config/childLists.js";
import { ROUTES } from "../../config/routes.js";
import { useGo } from "../../hooks/useGo.js";
import { Heading } from "../ui/Text.js";
import { CountTile, TileGrid } from "../ui/Tiles.js";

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
