import { YStack } from "@tamagui/stacks";
import { STATUS_COUNTS } from "../../config/childLists.js";
import { ROUTES } from "../../config/routes.js";
import { countOfChildren, onTwoLines } from "../../domain/wording.js";
import { useGo } from "../../hooks/useGo.js";
import { TOUCH_SIZE } from "../../theme/index.js";
import { dotted, formatCount } from "../../utils/text.js";
import { Badge } from "../ui/Badge.js";
import { Wrap } from "../ui/Layout.js";
import { Tappable } from "../ui/Tappable.js";
import { Text } from "../ui/Text.js";

const CELL = {
  minWidth: "25%",
  minHeight: TOUCH_SIZE,
  paddingRight: 8,
  justifyContent: "flex-end",
};

/** One block's line of the table. Each figure opens the children behind it. */
export function BlockTotals({ block }) {
  const go = useGo();
  return (
    <YStack gap={4}>
      <Wrap alignItems="center" rowGap={0}>
        <Text kind="name">{block.block}</Text>
        <Text kind="meta">{dotted(block.district, countOfChildren(block.children))}</Text>
        {block.isOutsideArea && <Badge label="Outside your area" hue="amber" />}
      </Wrap>
      <Wrap columnGap={0}>
        {STATUS_COUNTS.map(({ label, total, hue, filter }) => (
          <Tappable
            key={total}
            style={CELL}
            label={`${block.block}, ${label}: ${formatCount(block[total])}`}
            onPress={() => go.to(ROUTES.children, { ...filter, block: block.blockKey })}
          >
            <Text kind="tag" fontFamily="$body">
              {onTwoLines(label)}
            </Text>
            <Text kind="name" hue={hue}>
              {formatCount(block[total])}
            </Text>
          </Tappable>
        ))}
      </Wrap>
    </YStack>
  );
}
