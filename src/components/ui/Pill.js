import { styled } from "@tamagui/core";
import { ScrollView, StyleSheet, Text } from "react-native";
import { COLORS, HUES } from "../../theme/colors.js";
import { FONT_FAMILIES, sized } from "../../theme/fonts.js";
import { TOUCH_SIZE } from "../../theme/index.js";
import { Wrap } from "./Layout.js";
import { Tappable } from "./Tappable.js";

// Not styled() parts: a form has dozens of pills, and Tamagui would work out each one's styles anew.
const styles = StyleSheet.create({
  // A thumb high, though the pill inside it is slimmer.
  target: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: "100%",
    paddingVertical: 3,
    justifyContent: "center",
  },
  face: {
    paddingHorizontal: 11,
    paddingVertical: 9,
    borderRadius: 24,
    borderWidth: 1.5,
    borderColor: COLORS.hint,
    backgroundColor: COLORS.surface,
    color: COLORS.text,
    fontFamily: FONT_FAMILIES.semibold,
    textAlign: "center",
    ...sized(14),
  },
  small: { paddingVertical: 6, borderWidth: 1 },
  offer: {
    color: HUES.blue.ink,
    backgroundColor: HUES.blue.tint,
    borderColor: COLORS.bannerBorder,
  },
  chosen: { color: COLORS.surface, backgroundColor: COLORS.primary, borderColor: COLORS.primary },
});

export const Pill = ({
  label,
  chosen,
  small,
  offer,
  role = "radio",
  spokenAs = label,
  hint,
  onPress,
}) => (
  <Tappable
    role={role}
    label={spokenAs}
    accessibilityHint={hint}
    aria-checked={role === "button" ? undefined : chosen}
    onPress={onPress}
    style={styles.target}
  >
    <Text
      style={[styles.face, small && styles.small, offer && styles.offer, chosen && styles.chosen]}
    >
      {label}
    </Text>
  </Tappable>
);

/** Something offered, which one tap fills in. */
export const Chip = (pill) => <Pill small offer role="button" {...pill} />;

export const PillGroup = ({ label, options, value, onChange }) => (
  <Chips role="radiogroup" aria-label={label}>
    {options.map(({ code, label: text }) => (
      <Pill
        key={code}
        label={text}
        hint={label}
        chosen={code === value}
        onPress={() => onChange(code)}
      />
    ))}
  </Chips>
);

export const Chips = styled(Wrap, { columnGap: 6, rowGap: 0 });

const STRIP = { flexGrow: 0, flexShrink: 0 };

/** One line of pills that scrolls sideways. */
export const PillStrip = ({ children }) => (
  <ScrollView
    horizontal
    keyboardShouldPersistTaps="handled"
    showsHorizontalScrollIndicator={false}
    style={STRIP}
    contentContainerStyle={{ gap: 8, paddingHorizontal: 16 }}
  >
    {children}
  </ScrollView>
);
