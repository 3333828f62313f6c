// One import a weight: the package's index would bundle all eighteen.
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { isWeb } from "@tamagui/core";

export const FONT_FILES = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

// Inter has no Indian scripts. A phone falls back well by itself; a browser has to be told.
const FALLBACKS = '"Noto Sans Devanagari", "Noto Sans Bengali", "Noto Sans Tamil", sans-serif';
const family = (name) => (isWeb ? `${name}, ${FALLBACKS}` : name);

export const FONT_FAMILIES = {
  body: family("Inter_400Regular"),
  semibold: family("Inter_600SemiBold"),
  bold: family("Inter_700Bold"),
};

// Lines are half as high again as their letters, so that no Indian script's vowel sign is clipped.
export const sized = (fontSize) => ({ fontSize, lineHeight: Math.ceil(fontSize * 1.5) });
