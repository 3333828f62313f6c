import { styled, View } from "@tamagui/core";
import { Fill, Row } from "./Layout.js";
import { Tappable } from "./Tappable.js";
import { Text } from "./Text.js";

const Track = styled(View, {
  width: 52,
  padding: 3,
  borderRadius: "$round",
  backgroundColor: "$hint",
  variants: { on: { true: { backgroundColor: "$primary", alignItems: "flex-end" } } },
});
const Thumb = styled(View, {
  width: 24,
  height: 24,
  borderRadius: "$round",
  backgroundColor: "$surface",
});

/** The whole row is the switch. */
export const Toggle = ({ label, note, value, onChange }) => (
  <Tappable role="switch" label={label} aria-checked={value} onPress={() => onChange(!value)}>
    <Row minHeight="$touch">
      <Fill>
        <Text kind="name">{label}</Text>
        {note && <Text kind="meta">{note}</Text>}
      </Fill>
      <Track on={value}>
        <Thumb />
      </Track>
    </Row>
  </Tappable>
);
