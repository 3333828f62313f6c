import { Button as TamaguiButton } from "@tamagui/button";
import { styled } from "@tamagui/core";
import { useTamaguiTap } from "../../hooks/useTap.js";
import { COLORS, HUES } from "../../theme/colors.js";
import { Icon } from "./Icon.js";
import { PRESSED } from "./Tappable.js";
import { Text } from "./Text.js";

const Frame = styled(TamaguiButton.Frame, {
  unstyled: true,
  flexDirection: "row",
  backgroundColor: "transparent",
  cursor: "pointer",
  pressStyle: PRESSED,
  minHeight: "$touch",
  minWidth: "$touch",
  maxWidth: "100%",
  paddingHorizontal: 10,
  paddingVertical: 6,
  gap: 6,
  borderRadius: "$control",
  borderWidth: 1.5,
  borderColor: "transparent",
  alignItems: "center",
  justifyContent: "center",
  variants: {
    grow: { true: { flexGrow: 1 } },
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
  const tap = useTamaguiTap(() => disabled || onPress());
  return (
    <Frame kind={look} grow={grow} aria-label={spokenAs} disabled={disabled} {...tap}>
      {icon && <Icon name={icon} color={INK[look]} />}
      {label && (
        <Text kind="name" color={INK[look]} textAlign="center">
          {label}
        </Text>
      )}
    </Frame>
  );
}

export const IconButton = ({ label, kind = "neutral", ...rest }) => (
  <Button spokenAs={label} kind={kind} {...rest} />
);
