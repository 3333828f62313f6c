import { useState } from "react";
import { AreaPicker } from "../../src/components/area/AreaPicker.js";
import { Button } from "../../src/components/ui/Button.js";
import { Card } from "../../src/components/ui/Card.js";
import { Notice } from "../../src/components/ui/Notice.js";
import { Footer, Screen, Scroll } from "../../src/components/ui/Screen.js";
import { ROUTES } from "../../src/config/routes.js";
import { areaOf, inSameBlock } from "../../src/domain/areas.js";
import { useAsk, useHome, useProfile, useServices, useSession } from "../../src/hooks/useApp.js";
import { useGo } from "../../src/hooks/useGo.js";
import { useSharedFiles } from "../../src/hooks/useSharedFiles.js";
import { countOf } from "../../src/utils/text.js";

// Later the tabs do this.
function SharedFilesWatcher() {
  useSharedFiles();
  return null;
}

export default function Area() {
  const { householdList } = useServices();
  const profile = useProfile();
  const chooseArea = useSession((session) => session.chooseArea);
  const ask = useAsk();
  const go = useGo();
  const [isFirstChoice] = useState(useHome() === "area");
  const [area, setArea] = useState(areaOf(profile));
  const isOfficer = profile.role === "officer";

  async function agreesAboutDrafts() {
    const { draft } = await householdList.counts();
    if (isOfficer || inSameBlock(area, areaOf(profile)) || draft === 0) return true;
    return ask({
      title: "Change the area?",
      message: `You have ${countOf(draft, "draft household")}. Drafts keep their original area. Only new households will be in ${area.blockName}.`,
      yes: "Change area",
    });
  }

  async function save() {
    if (!(await agreesAboutDrafts())) return;
    await chooseArea(area);
    if (isFirstChoice) go.home();
    else go.back();
  }

  return (
    <Screen
      title="Your area"
      subtitle="Where you are assigned"
      icon="location"
      back={!isFirstChoice}
    >
      <Scroll>
        <Card>
          <AreaPicker area={area} blockIsOptional={isOfficer} onChange={setArea} />
        </Card>
        <Notice
          text={
            isOfficer
              ? "Compile points out any rows from outside this area."
              : "Every new household takes this district and block. You can change them later in Settings."
          }
        />
        {!isOfficer && (
          <Button
            kind="outline"
            icon="clipboard"
            label="Open a plan from your officer"
            onPress={() => go.to(ROUTES.openPlan)}
          />
        )}
        {isFirstChoice && <SharedFilesWatcher />}
      </Scroll>
      <Footer>
        <Button
          grow
          label="Save area"
          disabled={!(isOfficer ? area.districtCode : area.blockCode)}
          onPress={save}
        />
      </Footer>
    </Screen>
  );
}
