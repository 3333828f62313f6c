import { ListCard } from "../../src/components/ui/ListCard.js";
import { Loaded, ReadFailure } from "../../src/components/ui/Loaded.js";
import { Screen, Scroll } from "../../src/components/ui/Screen.js";
import { Heading } from "../../src/components/ui/Text.js";
import { ROLES } from "../../src/config/answers.js";
import { ROUTES } from "../../src/config/routes.js";
import { WHOLE_DISTRICT } from "../../src/domain/wording.js";
import { useProfile, useServices } from "../../src/hooks/useApp.js";
import { useGo } from "../../src/hooks/useGo.js";
import { useRead } from "../../src/hooks/useRead.js";
import { useShare } from "../../src/hooks/useShare.js";
import { formatTimestamp } from "../../src/utils/dates.js";
import { dotted } from "../../src/utils/text.js";

function SafeKeeping({ hasCode }) {
  const { backups, profile } = useServices();
  const go = useGo();
  const share = useShare();
  const saved = useRead(profile.get);
  const lastBackupAt = saved.data?.lastBackupAt;
  const backUp = () => (hasCode ? share("Backing up", backups.create) : go.to(ROUTES.recovery));
  return (
    <>
      <ReadFailure query={saved} what="The last backup's time" />
      <ListCard
        icon="archive"
        hue="teal"
        title="Back up now"
        lines={[
          lastBackupAt
            ? `Last backup: ${formatTimestamp(lastBackupAt)}`
            : saved.data && "No backup yet",
          !hasCode && "Needs a recovery code first",
        ]}
        onPress={backUp}
      />
      <ListCard
        icon="key"
        hue={hasCode ? "teal" : "amber"}
        title={hasCode ? "Replace recovery code" : "Make a recovery code"}
        lines={["Opens backups, and resets a forgotten PIN"]}
        onPress={() => go.to(ROUTES.recovery)}
      />
    </>
  );
}

export default function Settings() {
  const profile = useProfile();
  const go = useGo();
  const hasCode = useRead(useServices().access.hasRecoveryCode);
  const link = (route) => () => go.to(route);
  return (
    <Screen
      title="Settings"
      subtitle={`Device tag ${profile.deviceTag}`}
      icon="settings"
      hue="slate"
    >
      <Scroll>
        <ListCard
          icon="person"
          hue="blue"
          title="Edit profile"
          lines={[dotted(profile.name, ROLES.labelOf(profile.role))]}
          onPress={link(ROUTES.profile)}
        />
        <ListCard
          icon="location"
          hue="blue"
          title="Change area"
          lines={[dotted(profile.activeBlockName ?? WHOLE_DISTRICT, profile.activeDistrictName)]}
          onPress={link(ROUTES.area)}
        />
        <Heading>Keep it safe</Heading>
        <Loaded query={hasCode}>{(exists) => <SafeKeeping hasCode={exists} />}</Loaded>
        <ListCard icon="keypad" hue="teal" title="Change PIN" onPress={link(ROUTES.pin)} />
        <Heading>This phone</Heading>
        <ListCard icon="server" hue="slate" title="Storage used" onPress={link(ROUTES.storage)} />
        <ListCard
          icon="information-circle"
          hue="slate"
          title="About"
          onPress={link(ROUTES.about)}
        />
        <ListCard icon="trash" hue="red" title="Wipe all data" onPress={link(ROUTES.wipe)} />
      </Scroll>
    </Screen>
  );
}
