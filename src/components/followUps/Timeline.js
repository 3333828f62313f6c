import { SPECIAL_NEEDS } from "../../config/answers.js";
import { OUTCOMES, STAGES } from "../../config/followUps.js";
import { ROUTES } from "../../config/routes.js";
import { useAsk, useServices } from "../../hooks/useApp.js";
import { useGo } from "../../hooks/useGo.js";
import { useRead } from "../../hooks/useRead.js";
import { formatDate } from "../../utils/dates.js";
import { dotted } from "../../utils/text.js";
import { Button } from "../ui/Button.js";
import { RowGroup } from "../ui/Card.js";
import { ListRow } from "../ui/ListRow.js";
import { Loaded } from "../ui/Loaded.js";

function Entry({ entry }) {
  const { followUps } = useServices();
  const ask = useAsk();
  const { label, stage, of } = OUTCOMES.withCode(entry.outcome);
  const hue = STAGES.withCode(stage)?.hue ?? (of === "specialNeeds" ? SPECIAL_NEEDS.hue : "blue");
  const message = "It stays on the timeline, but no longer counts here or for your officer.";
  const takeBack = async () =>
    (await ask({ title: "Take back this entry?", message, yes: "Take back" })) &&
    followUps.takeBack(entry.id);
  return (
    <ListRow
      icon={entry.isTakenBack ? "arrow-undo" : "footsteps"}
      hue={entry.isTakenBack ? "slate" : hue}
      title={label}
      lines={[
        dotted(formatDate(entry.date), entry.recordedBy),
        dotted(entry.school, entry.class && `Class ${entry.class}`),
        entry.note,
      ]}
      badges={[entry.isTakenBack && { label: "Taken back", hue: "slate" }]}
    >
      {!entry.isTakenBack && (
        <Button
          kind="neutral"
          label="Take back"
          spokenAs={`Take back: ${label}`}
          onPress={takeBack}
        />
      )}
    </ListRow>
  );
}

/** Draws nothing for a child who needs no follow-up and has had none. */
export function Timeline({ childId }) {
  const go = useGo();
  return (
    <Loaded query={useRead(useServices().followUps.timeline, childId)}>
      {({ entries, outcomes }) =>
        entries.length + outcomes.length > 0 && (
          <RowGroup title="Follow-up">
            {outcomes.length > 0 && (
              <ListRow
                icon="add"
                title="Add follow-up"
                onPress={() => go.to(ROUTES.followUp, { id: childId })}
              />
            )}
            {entries.map((entry) => (
              <Entry key={entry.id} entry={entry} />
            ))}
          </RowGroup>
        )
      }
    </Loaded>
  );
}
