import { PlanPreview } from "../../src/components/plan/PlanPreview.js";
import { SharePicker } from "../../src/components/plan/SharePicker.js";
import { Button } from "../../src/components/ui/Button.js";
import { Card } from "../../src/components/ui/Card.js";
import { Details } from "../../src/components/ui/Details.js";
import { EmptyState } from "../../src/components/ui/EmptyState.js";
import { Loaded } from "../../src/components/ui/Loaded.js";
import { Screen, Scroll } from "../../src/components/ui/Screen.js";
import { villagesOf } from "../../src/domain/plan/plan.js";
import { useAsk, useProfile, useServices } from "../../src/hooks/useApp.js";
import { useFileContents } from "../../src/hooks/useFileContents.js";
import { useRead } from "../../src/hooks/useRead.js";

function PresentShare({ onChooseAgain }) {
  const { plans } = useServices();
  const ask = useAsk();
  const remove = async () =>
    (await ask({
      title: "Remove the plan?",
      message: "Your area and your records stay as they are.",
      yes: "Remove",
    })) && plans.remove();
  return (
    <Loaded query={useRead(plans.share)}>
      {(share) =>
        share && (
          <Card title="Your part of the plan">
            <Details
              rows={[
                ["Block", share.area.blockName],
                [
                  "Villages",
                  villagesOf(share.places)
                    .map(({ village }) => village)
                    .join(", "),
                ],
                ["Your numbers start with", share.prefix],
              ]}
            />
            <Button
              kind="outline"
              label="Choose again"
              onPress={async () => onChooseAgain({ plan: await plans.get() })}
            />
            <Button kind="quietDanger" label="Remove the plan" onPress={remove} />
          </Card>
        )
      }
    </Loaded>
  );
}

export default function OpenPlan() {
  const { contents, setContents, pick } = useFileContents(useServices().plans.read);
  const isOfficer = useProfile().role === "officer";
  return (
    <Screen title={isOfficer ? "Read a plan" : "Plan"} icon="clipboard">
      {contents &&
        (isOfficer ? <PlanPreview contents={contents} /> : <SharePicker {...contents} />)}
      {!contents && (
        <Scroll>
          {!isOfficer && <PresentShare onChooseAgain={setContents} />}
          <EmptyState
            icon="clipboard"
            title={isOfficer ? "Find the office's sheet" : "Open your officer's plan"}
            text={
              isOfficer
                ? "An xlsx or CSV file with headings such as Block, Village, Teacher and Households."
                : "It sets your area, and has your villages and schools ready in the forms."
            }
          >
            <Button label="Choose the file" onPress={pick} />
          </EmptyState>
        </Scroll>
      )}
    </Screen>
  );
}
