import { styled } from "@tamagui/core";
import { ScrollView } from "react-native";
import { TOUCH_SIZE } from "../theme/index.js";
import { Wrap } from "./Layout.js";
import { Tappable } from "./Tappable.js";
import { Text } from "./Text.js";

const Face = styled(Text, {
  paddingHorizontal: 11,
  paddingVertical: 9,
  borderRadius: "$round",
  borderWidth: 1.5,
  borderColor: "$hint",
  backgroundColor: "$surface",
  textAlign: "center",
  variants: {
    small: { true: { paddingHorizontal: 12, paddingVertical: 6, borderWidth: 1 } },
    offer: {
      true: { color: "$blueInk", backgroundColor: "$blueTint", borderColor: "$bannerBorder" },
    },
    chosen: { true: { color: "$surface", backgroundColor: "$primary", borderColor: "$primary" } },
  },
});

// The target is a thumb high, though the pill inside it is slimmer.
const TARGET = {
  minHeight: TOUCH_SIZE,
  minWidth: TOUCH_SIZE,
  maxWidth: "100%",
  paddingVertical: 3,
  justifyContent: "center",
};

export const Pill = ({ label, chosen, small, role = "radio", spokenAs = label, hint, onPress }) => (
  <Tappable
    accessibilityHint={hint}
    role={role}
    label={spokenAs}
    aria-checked={role === "button" ? undefined : chosen}
    onPress={onPress}
    style={TARGET}
  >
    <Face kind="label" small={small} chosen={chosen}>
      {label}
    </Face>
  </Tappable>
);

/** Something offered, which one tap fills in. */
export const Chip = ({ label, spokenAs = label, onPress }) => (
  <Tappable label={spokenAs} onPress={onPress} style={TARGET}>
    <Face kind="label" small offer>
      {label}
    </Face>
  </Tappable>
);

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
