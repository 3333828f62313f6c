import { YStack } from "@tamagui/stacks";
import { useWindowDimensions } from "react-native";
import { ROUTES } from "../../config/routes.js";
import { useGo } from "../../hooks/useGo.js";
import { TOUCH_SIZE } from "../../theme/index.js";
import { countOfChildren, formatCount } from "../../utils/text.js";
import { Badge } from "../Badge.js";
import { STATUS_COUNTS } from "../home/ChildCounts.js";
import { Wrap } from "../Layout.js";
import { dotted } from "../ListCard.js";
import { Tappable } from "../Tappable.js";
import { Text } from "../Text.js";

/** One block's line of the table. Each figure opens the children behind it. */
export function BlockTotals({ block }) {
  const go = useGo();
  const { fontScale } = useWindowDimensions();
  const cell = { flexGrow: 1, flexBasis: `${20 * Math.max(1, fontScale)}%`, minHeight: TOUCH_SIZE };
  return (
    <YStack gap={4}>
      <Wrap alignItems="center" rowGap={0}>
        <Text kind="name">{block.block}</Text>
        <Text kind="meta">{dotted(block.district, countOfChildren(block.children))}</Text>
        {block.isOutsideArea && <Badge label="Outside your area" hue="amber" />}
      </Wrap>
      <Wrap columnGap={4}>
        {STATUS_COUNTS.map(({ label, total, hue, filter }) => (
          <Tappable
            key={total}
            style={cell}
            label={`${block.block}, ${label}: ${formatCount(block[total])}`}
            onPress={() => go.to(ROUTES.children, { ...filter, block: block.blockKey })}
          >
            <Text kind="name" hue={hue}>
              {formatCount(block[total])}
            </Text>
            <Text kind="tag" fontFamily="$body">
              {label}
            </Text>
          </Tappable>
        ))}
      </Wrap>
    </YStack>
  );
}
