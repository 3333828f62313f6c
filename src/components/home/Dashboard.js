import { ROLES } from "../../config/answers.js";
import { ROUTES } from "../../config/routes.js";
import { WHOLE_DISTRICT } from "../../domain/wording.js";
import { useProfile } from "../../hooks/useApp.js";
import { useGo } from "../../hooks/useGo.js";
import { SaveFailure } from "../households/SaveState.js";
import { Badge } from "../ui/Badge.js";
import { Button, IconButton } from "../ui/Button.js";
import { HEADER_TEXT_GROWTH, HeaderBar } from "../ui/Header.js";
import { Icon } from "../ui/Icon.js";
import { Fill, Row, Wrap } from "../ui/Layout.js";
import { ReadFailure } from "../ui/Loaded.js";
import { Footer, Screen, Scroll } from "../ui/Screen.js";
import { Tappable } from "../ui/Tappable.js";
import { Text } from "../ui/Text.js";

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
    <IconButton icon="person" label="Settings" onPress={onProfile} />
  </HeaderBar>
);

function AreaLine({ profile, surveyName, onPress }) {
  const block = profile.activeBlockName ? `${profile.activeBlockName} block` : WHOLE_DISTRICT;
  const district = `${profile.activeDistrictName} district`;
  return (
    <Wrap
      alignItems="center"
      justifyContent="space-between"
      rowGap={0}
      marginTop={-16}
      marginBottom={-12}
    >
      <Tappable label={`${block}, ${district}. Change area`} style={SHRINKS} onPress={onPress}>
        <Row minHeight="$touch" gap={6}>
          <Icon name="location" hue="blue" size={18} />
          <Text kind="label">{`${block}, ${district}`}</Text>
        </Row>
      </Tappable>
      {surveyName && <Badge label={surveyName} hue="blue" />}
    </Wrap>
  );
}

const SHRINKS = { flexShrink: 1 };

/** Either role's home, around its own cards and its one main `action`. `survey` is from `useSurvey`. */
export function Dashboard({ action, survey, children }) {
  const profile = useProfile();
  const go = useGo();
  return (
    <Screen header={<Greeting profile={profile} onProfile={() => go.to(ROUTES.settings)} />}>
      <Scroll>
        <AreaLine profile={profile} surveyName={survey.name} onPress={() => go.to(ROUTES.area)} />
        <ReadFailure query={survey.query} what="The survey" />
        <SaveFailure />
        {children}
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
