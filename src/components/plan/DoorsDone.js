import { doorsText } from "../../domain/plan/coverage.js";
import { TOUCH_SIZE } from "../../theme/index.js";
import { Bar } from "../ui/Bar.js";
import { Wrap } from "../ui/Layout.js";
import { Tappable } from "../ui/Tappable.js";
import { Text } from "../ui/Text.js";

const ROW = { minHeight: TOUCH_SIZE, justifyContent: "center", gap: 4 };

/** A line of coverage: doors done, and a bar where the plan expects a number. */
export const DoorsDone = ({ name, line, onPress }) => (
  <Tappable label={`${name}: ${doorsText(line)}`} style={ROW} onPress={onPress}>
    <Wrap justifyContent="space-between" alignItems="center" rowGap={0}>
      <Text kind="name">{name}</Text>
      <Text kind="meta">{doorsText(line)}</Text>
    </Wrap>
    {line.expected !== null && (
      <Bar
        done={line.done}
        whole={line.expected}
        hue={line.done >= line.expected ? "green" : "blue"}
      />
    )}
  </Tappable>
);
