import { styled, Text as TamaguiText } from "@tamagui/core";
import { sized } from "../../theme/fonts.js";
import { byHue } from "../../theme/index.js";

export const Text = styled(TamaguiText, {
  fontFamily: "$body",
  color: "$text",
  textAlign: "left",
  flexShrink: 1,
  minWidth: 0,
  ...sized(15),
  variants: {
    kind: {
      lead: { fontSize: 32, lineHeight: 40, fontFamily: "$bold" },
      figure: { ...sized(22), fontFamily: "$bold" },
      title: { ...sized(20), fontFamily: "$bold" },
      heading: { ...sized(16), fontFamily: "$bold" },
      input: sized(16),
      name: { fontFamily: "$semibold" },
      label: { ...sized(14), fontFamily: "$semibold" },
      note: { ...sized(14), color: "$secondary" },
      meta: { ...sized(13), color: "$secondary" },
      tag: { ...sized(12), fontFamily: "$semibold", color: "$secondary" },
    },
    hue: byHue((hue) => ({ color: `$${hue}Ink` })),
  },
});

export const Heading = (props) => <Text kind="heading" role="heading" aria-level={2} {...props} />;
