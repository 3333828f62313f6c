import { YStack } from "@tamagui/stacks";
import { STATUS_COUNTS } from "../../config/childLists.js";
import { FEWEST_FOR_A_RATE } from "../../config/limits.js";
import { useGo } from "../../hooks/useGo.js";
import { TOUCH_SIZE } from "../../theme/index.js";
import { dotted, formatCount, formatRate } from "../../utils/text.js";
import { CardFrame } from "../ui/Card.js";
import { CountCell, CountCells } from "../ui/CountCell.js";
import { Wrap } from "../ui/Layout.js";
import { Tappable } from "../ui/Tappable.js";
import { Text } from "../ui/Text.js";

/** The figure that the survey exists for, over the spec's counts. Each opens its children in `scope`. */
export function ChildCounts({ totals, scope }) {
  const go = useGo();
  const { outOfSchool, ofSchoolAge, children, underSchoolAge } = totals;
  const open = (filter) => () => go.toChildren({ ...scope, ...filter });
  const context = dotted(
    ofSchoolAge >= FEWEST_FOR_A_RATE && formatRate(outOfSchool, ofSchoolAge),
    `of ${formatCount(ofSchoolAge)} aged 6–18`,
  );
  return (
    <CardFrame padding={12} gap={8}>
      <Wrap justifyContent="space-between" rowGap={0}>
        <YStack maxWidth="100%">
          <Tappable
            label={`Out of school: ${formatCount(outOfSchool)}`}
            style={LEAD}
            onPress={open({ list: "out_of_school" })}
          >
            {/* Reversed, so that its words stand in the order in which they are spoken. */}
            <Wrap
              flexDirection="row-reverse"
              justifyContent="flex-end"
              alignItems="baseline"
              rowGap={0}
            >
              <Text kind="name">out of school</Text>
              <Text kind="lead">{formatCount(outOfSchool)}</Text>
            </Wrap>
          </Tappable>
          <Text kind="meta" pointerEvents="none">
            {context}
          </Text>
        </YStack>
        <Tappable label={`All children: ${formatCount(children)}`} style={ASIDE} onPress={open({})}>
          <Text kind="meta">All children</Text>
          <Text kind="heading">{formatCount(children)}</Text>
        </Tappable>
      </Wrap>
      <CountCells>
        {STATUS_COUNTS.map(({ label, total, hue, filter }) => (
          <CountCell
            key={total}
            label={label}
            count={totals[total]}
            hue={total === "neverEnrolled" && totals[total] === underSchoolAge ? "slate" : hue}
            onPress={open(filter)}
          />
        ))}
      </CountCells>
      {underSchoolAge > 0 && (
        <Text kind="meta">{`Never enrolled: of whom ${formatCount(underSchoolAge)} under 6`}</Text>
      )}
    </CardFrame>
  );
}

const LEAD = { paddingVertical: 4, marginVertical: -4 };
const ASIDE = {
  minWidth: TOUCH_SIZE,
  minHeight: TOUCH_SIZE,
  alignItems: "flex-end",
  justifyContent: "flex-end",
};
