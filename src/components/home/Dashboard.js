import { styled } from "@tamagui/core";
import { ROLES } from "../../config/answers.js";
import { SHORTCUTS } from "../../config/menus.js";
import { ROUTES } from "../../config/routes.js";
import { WHOLE_DISTRICT } from "../../domain/wording.js";
import { useProfile, useServices } from "../../hooks/useApp.js";
import { useGo } from "../../hooks/useGo.js";
import { useRead } from "../../hooks/useRead.js";
import { Button, IconButton } from "../ui/Button.js";
import { HEADER_TEXT_GROWTH, HeaderBar } from "../ui/Header.js";
import { HueIcon, Icon } from "../ui/Icon.js";
import { Fill, Row } from "../ui/Layout.js";
import { ReadFailure } from "../ui/Loaded.js";
import { Notice } from "../ui/Notice.js";
import { Footer, Screen, Scroll } from "../ui/Screen.js";
import { Tappable } from "../ui/Tappable.js";
import { Heading, Text } from "../ui/Text.js";
import { ShortcutTile, TileGrid } from "../ui/Tiles.js";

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
  const hasRecoveryCode = useRead(useServices().access.hasRecoveryCode);
  return (
    <Screen header={<Greeting profile={profile} onProfile={() => go.to(ROUTES.settings)} />}>
      <Scroll>
        <AreaBanner profile={profile} onPress={() => go.to(ROUTES.area)} />
        <ReadFailure query={hasRecoveryCode} what="Whether you have a recovery code" />
        {hasRecoveryCode.data === false && (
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
