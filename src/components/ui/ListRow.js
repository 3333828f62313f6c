import { styled, View } from "@tamagui/core";
import { byHue } from "../../theme/index.js";
import { Badge } from "./Badge.js";
import { HueIcon, Icon } from "./Icon.js";
import { Fill, Row, Wrap } from "./Layout.js";
import { Tappable } from "./Tappable.js";
import { Text } from "./Text.js";

const Frame = styled(Row, {
  minHeight: 52,
  paddingVertical: 8,
  paddingRight: 12,
  borderBottomWidth: 1,
  borderColor: "$hairline",
  backgroundColor: "$surface",
});

const Round = styled(View, {
  position: "absolute",
  left: 14,
  pointerEvents: "none",
  width: 40,
  height: 40,
  borderRadius: "$round",
  alignItems: "center",
  justifyContent: "center",
  variants: { hue: byHue((hue) => ({ backgroundColor: `$${hue}Tint` })) },
});

const Initial = ({ of: [first = ""], hue }) => (
  <Round hue={hue} aria-hidden>
    <Text kind="heading" hue={hue} maxFontSizeMultiplier={1.3}>
      {first.toUpperCase()}
    </Text>
  </Round>
);

/** A row of any list. It leads with `icon`, or else with the title's initial. `children` are buttons. */
export function ListRow({
  title,
  lines = [],
  badges = [],
  hue = "blue",
  icon,
  onPress,
  children,
  ...tappable
}) {
  const details = lines.filter(Boolean);
  const tags = badges.filter(Boolean);
  const card = (
    <Frame paddingLeft={icon ? 14 : 66}>
      {icon && <HueIcon name={icon} hue={hue} />}
      <Fill>
        <Text kind="name">{title}</Text>
        {details.length > 0 && <Text kind="meta">{details.join("\n")}</Text>}
        {tags.length > 0 && (
          <Wrap marginTop={4} columnGap={4} rowGap={4}>
            {tags.map((tag) => (
              <Badge key={tag.label} label={tag.label} hue={tag.hue} />
            ))}
          </Wrap>
        )}
        {children && <Wrap marginTop={8}>{children}</Wrap>}
      </Fill>
      {onPress && !tappable.role && <Icon name="chevron-forward" size={18} />}
    </Frame>
  );
  const label = [title, ...details, ...tags.map((tag) => tag.label)].join(", ");
  const row = onPress ? (
    <Tappable label={label} onPress={onPress} {...tappable}>
      {card}
    </Tappable>
  ) : (
    card
  );
  if (icon) return row;
  // Laid over the button and not inside it, so that the letter is no part of what the button is called.
  return (
    <View justifyContent="center">
      {row}
      <Initial of={title} hue={hue} />
    </View>
  );
}
