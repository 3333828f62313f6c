import { styled, View } from "@tamagui/core";
import { Switch as TamaguiSwitch } from "@tamagui/switch";
import { useAction } from "../../hooks/useAction.js";
import { Fill, Row } from "./Layout.js";
import { PRESSED } from "./Tappable.js";
import { Text } from "./Text.js";

const Track = styled(View, {
  width: 52,
  padding: 3,
  borderRadius: "$round",
  backgroundColor: "$hint",
  variants: { on: { true: { backgroundColor: "$primary" } } },
});

/** The whole row is the switch, so its thumb moves in a track at the row's end. */
export const Switch = ({ label, note, value, onChange }) => (
  <TamaguiSwitch
    unstyled
    accessible
    role="switch"
    aria-label={label}
    aria-checked={value}
    checked={value}
    onCheckedChange={useAction(onChange)}
    width="100%"
    height="auto"
    minHeight="$touch"
    padding={0}
    borderWidth={0}
    backgroundColor="transparent"
    flexDirection="row"
    pressStyle={PRESSED}
  >
    <Row minHeight="$touch">
      <Fill>
        <Text kind="name">{label}</Text>
        {note && <Text kind="meta">{note}</Text>}
      </Fill>
      <Track on={value}>
        <TamaguiSwitch.Thumb
          x={0}
          alignSelf={value ? "flex-end" : "flex-start"}
          width={24}
          height={24}
          borderRadius="$round"
          backgroundColor="$surface"
        />
      </Track>
    </Row>
  </TamaguiSwitch>
);
