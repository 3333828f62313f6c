import { RoleTabs } from "../../../src/components/shell/RoleTabs.js";
import { TABS } from "../../../src/config/menus.js";
import { useServices } from "../../../src/hooks/useApp.js";
import { useKeptRead, useRead } from "../../../src/hooks/useRead.js";
import { useToday } from "../../../src/hooks/useToday.js";

// Compile reads the same, and shows a failure.
export default function OfficerTabs() {
  const { compile, followUps } = useServices();
  const overview = useRead(compile.overview);
  const followUp = useKeptRead(followUps.summary, useToday());
  const { changed = 0, removed = 0, missing = 0 } = overview.data ?? {};
  return (
    <RoleTabs
      tabs={TABS.officer}
      badges={{
        index: changed + removed + missing,
        children: followUp.data?.hasStarted && followUp.data.due,
      }}
    />
  );
}
