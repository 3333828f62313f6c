import { Platform, StyleSheet, TextInput } from "react-native";
import { COLORS, HUES } from "../../theme/colors.js";
import { FONT_FAMILIES } from "../../theme/fonts.js";
import { TOUCH_SIZE } from "../../theme/index.js";

// Not a styled() part: this draws on every key, and Tamagui would work its styles out each time.
const styles = StyleSheet.create({
  base: {
    minHeight: TOUCH_SIZE,
    width: "100%",
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 12,
    borderWidth: 1.5,
    borderColor: COLORS.hint,
    outlineColor: COLORS.primary,
    backgroundColor: COLORS.surface,
    color: COLORS.text,
    fontFamily: FONT_FAMILIES.body,
    fontSize: 16,
  },
  focused: { borderColor: COLORS.primary },
  invalid: { borderColor: HUES.red.edge, outlineColor: HUES.red.edge },
  search: { paddingLeft: 40, borderColor: COLORS.hairline, backgroundColor: HUES.slate.tint },
});

// On Android, autoCorrect={false} also stops the suggestions through which Latin letters become Hindi.
const AUTO_CORRECT = Platform.OS === "android" ? undefined : false;

export const Input = ({ label, look, ...rest }) => (
  <TextInput
    aria-label={label}
    aria-invalid={look === "invalid"}
    autoCorrect={AUTO_CORRECT}
    spellCheck={false}
    autoComplete="off"
    importantForAutofill="no"
    placeholderTextColor={look === "search" ? COLORS.secondary : COLORS.hint}
    style={[styles.base, styles[look]]}
    {...rest}
  />
);
