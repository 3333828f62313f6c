import { RowGroup } from "../../src/components/ui/Card.js";
import { ListRow } from "../../src/components/ui/ListRow.js";
import { Loaded } from "../../src/components/ui/Loaded.js";
import { Screen, Scroll } from "../../src/components/ui/Screen.js";
import { ROLES } from "../../src/config/answers.js";
import { ROUTES } from "../../src/config/routes.js";
import { WHOLE_DISTRICT } from "../../src/domain/wording.js";
import { useProfile, useServices } from "../../src/hooks/useApp.js";
import { useBackup } from "../../src/hooks/useBackup.js";
import { useGo } from "../../src/hooks/useGo.js";
import { useRead } from "../../src/hooks/useRead.js";
import { formatTimestamp } from "../../src/utils/dates.js";
import { dotted } from "../../src/utils/text.js";

const BACKUP_WAYS = {
  saved: "Saved to a folder",
  shared: "Shared",
  restored: "Restored from a backup",
};

const backupText = ({ lastBackupAt, lastBackupWay }) =>
  lastBackupAt
    ? `${BACKUP_WAYS[lastBackupWay] ?? "Last made"}: ${formatTimestamp(lastBackupAt)}`
    : "No backup yet";

function BackupRows({ status }) {
  const go = useGo();
  const { hasRecoveryCode } = status;
  return (
    <>
      <ListRow
        icon="archive"
        hue="teal"
        title="Back up now"
        lines={[backupText(status), !hasRecoveryCode && "Needs a recovery code first"]}
        onPress={useBackup()}
      />
      <ListRow
        icon="key"
        hue={hasRecoveryCode ? "teal" : "amber"}
        title={hasRecoveryCode ? "Replace recovery code" : "Make a recovery code"}
        lines={["Opens backups, and resets a forgotten PIN"]}
        onPress={() => go.to(ROUTES.recovery)}
      />
    </>
  );
}

export default function Settings() {
  const profile = useProfile();
  const go = useGo();
  const status = useRead(useServices().backups.status);
  const link = (route) => () => go.to(route);
  return (
    <Screen
      title="Settings"
      subtitle={`Device tag ${profile.deviceTag}`}
      icon="settings"
      hue="slate"
    >
      <Scroll>
        <RowGroup>
          <ListRow
            icon="person"
            title="Edit profile"
            lines={[dotted(profile.name, ROLES.labelOf(profile.role))]}
            onPress={link(ROUTES.profile)}
          />
          <ListRow
            icon="location"
            title="Change area"
            lines={[dotted(profile.activeBlockName ?? WHOLE_DISTRICT, profile.activeDistrictName)]}
            onPress={link(ROUTES.area)}
          />
        </RowGroup>
        <RowGroup title="Keep it safe">
          <Loaded query={status}>{(data) => <BackupRows status={data} />}</Loaded>
          <ListRow
            icon="refresh"
            hue="teal"
            title="Restore a backup"
            onPress={link(ROUTES.restoreOver)}
          />
          <ListRow icon="keypad" hue="teal" title="Change PIN" onPress={link(ROUTES.pin)} />
        </RowGroup>
        <RowGroup title="Your survey">
          {profile.role === "surveyor" && (
            <>
              <ListRow icon="clipboard" title="Plan" onPress={link(ROUTES.openPlan)} />
              <ListRow icon="swap-horizontal" title="Move households" onPress={link(ROUTES.move)} />
              <ListRow icon="download" title="Load households" onPress={link(ROUTES.load)} />
            </>
          )}
          <ListRow icon="albums" title="Surveys" onPress={link(ROUTES.surveys)} />
        </RowGroup>
        <RowGroup title="This phone">
          <ListRow icon="server" hue="slate" title="Storage used" onPress={link(ROUTES.storage)} />
          <ListRow
            icon="information-circle"
            hue="slate"
            title="About"
            onPress={link(ROUTES.about)}
          />
          <ListRow icon="trash" hue="red" title="Wipe all data" onPress={link(ROUTES.wipe)} />
        </RowGroup>
      </Scroll>
    </Screen>
  );
}
