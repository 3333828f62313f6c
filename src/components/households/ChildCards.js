import { EDUCATION_STATUSES, GENDERS, SPECIAL_NEEDS } from "../../config/answers.js";
import { statusShown } from "../../domain/wording.js";
import { useAsk, useServices } from "../../hooks/useApp.js";
import { countOf } from "../../utils/text.js";
import { Button, IconButton } from "../ui/Button.js";
import { RowGroup } from "../ui/Card.js";
import { Fill, Row } from "../ui/Layout.js";
import { ListRow } from "../ui/ListRow.js";
import { Text } from "../ui/Text.js";

function SavedChild({ child, onPress }) {
  const status = statusShown(EDUCATION_STATUSES.withCode(child.educationStatus), child.ageYears);
  return (
    <ListRow
      title={child.name}
      hue={status.hue}
      lines={[`${GENDERS.labelOf(child.gender)} · ${countOf(child.ageYears, "year")}`]}
      badges={[status, child.isCwsn && SPECIAL_NEEDS]}
      onPress={onPress}
    />
  );
}

function UnfinishedChild({ child, isChange, onPress }) {
  const { children } = useServices();
  const ask = useAsk();
  const name = child.typed.name.trim() || "No name yet";

  async function discard() {
    const message = isChange
      ? "The child stays as last saved."
      : "What was typed for this child will be lost.";
    if (await ask({ title: "Discard what is unfinished?", message, yes: "Discard", danger: true }))
      await children.discard(child);
  }

  return (
    <Row gap={4}>
      <Fill>
        <ListRow
          title={name}
          icon="create"
          hue="slate"
          badges={[{ label: isChange ? "Unfinished change" : "Unfinished", hue: "amber" }]}
          onPress={onPress}
        />
      </Fill>
      <IconButton
        kind="quietDanger"
        icon="trash-outline"
        label={`Discard ${name}`}
        onPress={discard}
      />
    </Row>
  );
}

export const ChildCards = ({ saved, unfinished, onOpen, onAdd }) => (
  <>
    <RowGroup title={`Children (${saved.length})`}>
      {saved.length + unfinished.length === 0 && (
        <Text kind="note" paddingHorizontal={14} paddingBottom={12}>
          Add everyone aged 0 to 18 who lives here.
        </Text>
      )}
      {saved.map((child) => (
        <SavedChild key={child.id} child={child} onPress={() => onOpen(child.id)} />
      ))}
      {unfinished.map((child) => (
        <UnfinishedChild
          key={child.id}
          child={child}
          isChange={saved.some(({ id }) => id === child.id)}
          onPress={() => onOpen(child.id)}
        />
      ))}
    </RowGroup>
    <Button kind="outline" icon="person-add" label="Add child" onPress={onAdd} />
  </>
);
