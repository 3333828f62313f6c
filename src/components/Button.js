import { styled } from "@tamagui/core";
import { XStack } from "@tamagui/stacks";
import { COLORS, HUES } from "../theme/colors.js";
import { Icon } from "./Icon.js";
import { Tappable } from "./Tappable.js";
import { Text } from "./Text.js";

const Face = styled(XStack, {
  minHeight: "$touch",
  minWidth: "$touch",
  paddingHorizontal: 10,
  paddingVertical: 6,
  gap: 6,
  borderRadius: "$control",
  borderWidth: 1.5,
  borderColor: "transparent",
  alignItems: "center",
  justifyContent: "center",
  variants: {
    kind: {
      primary: { backgroundColor: "$primary" },
      outline: { backgroundColor: "$surface", borderColor: "$primary" },
      quiet: {},
      neutral: { backgroundColor: "$surface", borderColor: "$hairline" },
      danger: { backgroundColor: "$redFill" },
      quietDanger: {},
      disabled: { backgroundColor: "$hairline" },
    },
  },
});

const INK = {
  primary: COLORS.surface,
  outline: COLORS.pressed,
  quiet: COLORS.pressed,
  neutral: COLORS.text,
  danger: COLORS.surface,
  quietDanger: HUES.red.fill,
  disabled: COLORS.secondary,
};
const GROW = { flexGrow: 1, maxWidth: "100%" };

export function Button({
  label,
  icon,
  kind = "primary",
  disabled,
  grow,
  spokenAs = label,
  onPress,
}) {
  const look = disabled ? "disabled" : kind;
  return (
    <Tappable label={spokenAs} disabled={disabled} onPress={onPress} style={grow && GROW}>
      <Face kind={look}>
        {icon && <Icon name={icon} color={INK[look]} />}
        {label && (
          <Text kind="name" color={INK[look]} textAlign="center">
            {label}
          </Text>
        )}
      </Face>
    </Tappable>
  );
}

export const IconButton = ({ label, kind = "neutral", ...rest }) => (
  <Button spokenAs={label} kind={kind} {...rest} />
);
