import { styled } from "@tamagui/core";
import { ROLES } from "../../config/answers.js";
import { SHORTCUTS } from "../../config/menus.js";
import { ROUTES } from "../../config/routes.js";
import { useProfile, useServices } from "../../hooks/useApp.js";
import { useGo } from "../../hooks/useGo.js";
import { useQuery } from "../../hooks/useQuery.js";
import { Button, IconButton } from "../Button.js";
import { HEADER_TEXT_GROWTH, HeaderBar } from "../Header.js";
import { HueIcon, Icon } from "../Icon.js";
import { Fill, Row } from "../Layout.js";
import { Notice } from "../Notice.js";
import { Footer, Screen, Scroll } from "../Screen.js";
import { Tappable } from "../Tappable.js";
import { Heading, Text } from "../Text.js";
import { ShortcutTile, TileGrid } from "../Tiles.js";
import { WHOLE_DISTRICT } from "../wording.js";

const Banner = styled(Row, {
  paddingHorizontal: 14,
  paddingVertical: 8,
  borderRadius: "$card",
  borderWidth: 1,
  borderColor: "$bannerBorder",
  backgroundColor: "$blueTint",
});

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: HEADER_TEXT_GROWTH };

const Greeting = ({ profile, onProfile }) => (
  <HeaderBar>
    <Fill>
      <Text kind="meta" {...ONE_LINE}>
        Namaste
      </Text>
      <Text kind="figure" role="heading" aria-level={1} {...ONE_LINE}>
        {profile.name}
      </Text>
      <Text kind="tag" color="$primary" {...ONE_LINE}>
        {ROLES.labelOf(profile.role)} · {profile.designation}
      </Text>
    </Fill>
    <IconButton icon="person" label="Profile and settings" onPress={onProfile} />
  </HeaderBar>
);

function AreaBanner({ profile, onPress }) {
  const block = profile.activeBlockName ? `${profile.activeBlockName} block` : WHOLE_DISTRICT;
  const district = `${profile.activeDistrictName} district`;
  return (
    <Tappable label={`${block}, ${district}. Change area`} onPress={onPress}>
      <Banner>
        <HueIcon name="location" hue="blue" />
        <Fill>
          <Text kind="name" hue="blue">
            {block}
          </Text>
          <Text kind="meta" hue="blue">
            {district}
          </Text>
        </Fill>
        <Icon name="chevron-forward" size={16} hue="blue" />
      </Banner>
    </Tappable>
  );
}

/** Either role's home, around its own counts and its one main `action`. */
export function Dashboard({ action, children }) {
  const profile = useProfile();
  const go = useGo();
  const hasRecoveryCode = useQuery(useServices().access.hasRecoveryCode).data;
  return (
    <Screen header={<Greeting profile={profile} onProfile={() => go.to(ROUTES.settings)} />}>
      <Scroll>
        <AreaBanner profile={profile} onPress={() => go.to(ROUTES.area)} />
        {hasRecoveryCode === false && (
          <Notice
            icon="key"
            text="Make a recovery code for your PIN."
            onPress={() => go.to(ROUTES.recovery)}
          />
        )}
        {children}
        <Heading>Go to</Heading>
        <TileGrid>
          {SHORTCUTS[profile.role].map(({ route, ...tile }) => (
            <ShortcutTile key={route} {...tile} onPress={() => go.to(route)} />
          ))}
        </TileGrid>
      </Scroll>
      <Footer>
        <Button
          grow
          kind="outline"
          icon="share-social"
          label="Export"
          onPress={() => go.to(ROUTES.export)}
        />
        {action}
      </Footer>
    </Screen>
  );
}
