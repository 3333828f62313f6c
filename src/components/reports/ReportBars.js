import { YStack } from "@tamagui/stacks";
import { EDUCATION_STATUSES } from "../../config/answers.js";
import { dotted, formatCount, formatRate } from "../../utils/text.js";
import { Bar } from "../ui/Bar.js";
import { Row } from "../ui/Layout.js";
import { Text } from "../ui/Text.js";

const BarLine = ({ name, figure, note, ...bar }) => (
  <YStack gap={3} accessible>
    <Row alignItems="flex-start">
      <Text kind="note" color="$text" flex={1}>
        {name}
      </Text>
      <Text kind="label">{figure}</Text>
    </Row>
    <Bar {...bar} />
    {note && <Text kind="meta">{note}</Text>}
  </YStack>
);

const largest = (rows, valueOf) => rows.reduce((most, row) => Math.max(most, valueOf(row)), 0);
const rateOf = (row) => (row.ofSchoolAge ? row.outOfSchool / row.ofSchoolAge : 0);

// Each draws one `row` of a table of totals, whose other `rows` set the scale.

export const CountBar = ({ name, row, rows, hue }) => (
  <BarLine
    name={name}
    figure={formatCount(row.children)}
    parts={[{ hue, value: row.children }]}
    isRelative
    whole={largest(rows, ({ children }) => children)}
  />
);

export const RateBar = ({ name, row, rows }) => (
  <BarLine
    name={name}
    figure={formatRate(row.outOfSchool, row.ofSchoolAge)}
    parts={[{ hue: "red", value: rateOf(row) }]}
    isRelative
    whole={largest(rows, rateOf)}
    note={`${formatCount(row.outOfSchool)} of ${formatCount(row.ofSchoolAge)} aged 6–18`}
  />
);

/** A toddler who is not yet enrolled is no bad news. */
export const StatusBar = ({ name, row }) => (
  <BarLine
    name={name}
    figure={formatCount(row.children)}
    parts={EDUCATION_STATUSES.options.map(({ hue, total }) => ({
      hue: hue === "red" && row.ofSchoolAge === 0 ? "slate" : hue,
      value: row[total],
    }))}
    whole={row.children}
    note={dotted(
      ...EDUCATION_STATUSES.options.map(
        ({ label, total }) => `${formatCount(row[total])} ${label.toLowerCase()}`,
      ),
    )}
  />
);
