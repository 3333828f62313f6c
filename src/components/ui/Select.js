import { styled } from "@tamagui/core";
import { Keyboard } from "react-native";
import { Icon } from "./Icon.js";
import { Row } from "./Layout.js";
import { Tappable } from "./Tappable.js";
import { Text } from "./Text.js";

const Box = styled(Row, {
  minHeight: "$touch",
  paddingHorizontal: 12,
  paddingVertical: 8,
  borderRadius: "$control",
  borderWidth: 1.5,
  borderColor: "$hint",
  backgroundColor: "$surface",
  variants: {
    invalid: { true: { borderColor: "$redEdge" } },
    off: { true: { borderColor: "$hairline", backgroundColor: "$page" } },
  },
});

/** Looks like an input, and opens a picker. */
export const Select = ({
  label,
  text,
  placeholder = "Choose",
  icon = "chevron-down",
  invalid,
  disabled,
  onPress,
}) => (
  <Tappable
    label={`${label}: ${text ?? placeholder}`}
    disabled={disabled}
    onPress={() => {
      Keyboard.dismiss();
      return onPress();
    }}
  >
    <Box invalid={invalid} off={disabled}>
      <Text kind="input" flex={1} color={text ? "$text" : "$hint"}>
        {text ?? placeholder}
      </Text>
      <Icon name={icon} />
    </Box>
  </Tappable>
);
