import { Image } from "react-native";
import logo from "../../../assets/logo.png";
import { HEADER_TEXT_GROWTH, HeaderBar } from "../ui/Header.js";
import { Fill } from "../ui/Layout.js";
import { Text } from "../ui/Text.js";

export const Logo = ({ size }) => (
  <Image source={logo} aria-hidden style={{ width: size, height: size }} />
);

/** The header of the screens that come before Home. */
export const BrandHeader = ({ title = "Dehleez" }) => (
  <HeaderBar>
    <Logo size={48} />
    <Fill>
      <Text kind="figure" role="heading" aria-level={1} maxFontSizeMultiplier={HEADER_TEXT_GROWTH}>
        {title}
      </Text>
      <Text kind="meta" maxFontSizeMultiplier={HEADER_TEXT_GROWTH}>
        Household child education survey
      </Text>
    </Fill>
  </HeaderBar>
);
