import { useLocalSearchParams } from "expo-router";
import { AbsentChild, QuestionList } from "../../src/components/compile/QuestionList.js";
import { EmptyState } from "../../src/components/ui/EmptyState.js";
import { ListRow } from "../../src/components/ui/ListRow.js";
import { Screen } from "../../src/components/ui/Screen.js";
import { VirtualList } from "../../src/components/ui/VirtualList.js";
import { ROUTES } from "../../src/config/routes.js";
import { countOfChildren, NOT_GIVEN } from "../../src/domain/wording.js";
import { useServices } from "../../src/hooks/useApp.js";
import { useGo } from "../../src/hooks/useGo.js";
import { useRead } from "../../src/hooks/useRead.js";

const ANSWERS = {
  decline: { one: "Keep", all: "Keep all", effect: "They stay in the totals." },
  accept: {
    one: "Drop",
    all: "Drop all",
    effect: "They leave the totals. Do this only if the sender says that they were deleted.",
  },
};

const MAY_MEAN = {
  surveyor:
    "They may have been deleted. They may also be finalised, a draft again, or outside a date range.",
  officer:
    "That officer may have left them out, or moved them to a block that the file did not cover.",
};

export default function MissingChildren() {
  const query = useRead(useServices().decisions.missingBySender);
  const { sender } = useLocalSearchParams();
  const go = useGo();
  const chosen =
    query.data?.length === 1 && !sender
      ? query.data[0]
      : query.data?.find((each) => each.sender === sender);

  if (chosen) {
    return (
      <QuestionList
        which={{ kind: "missing", files: chosen.files }}
        counts={query}
        countIn={() => chosen.count}
        title="Missing"
        icon="help"
        intro={`A later CSV from ${chosen.name} lacks these households. ${MAY_MEAN[chosen.role]} An Excel export from the sender would settle it.`}
        answers={ANSWERS}
        bodyOf={(question) => <AbsentChild {...question} />}
      />
    );
  }
  return (
    <Screen title="Missing" subtitle="By sender" icon="help" hue="amber">
      <VirtualList
        query={query}
        keyOf={(each) => each.sender}
        renderRow={(each) => (
          <ListRow
            hue="amber"
            title={each.name || NOT_GIVEN}
            lines={[countOfChildren(each.count)]}
            onPress={() => go.to(ROUTES.missing, { sender: each.sender })}
          />
        )}
        empty={
          <EmptyState
            icon="checkmark-done"
            hue="green"
            title="Nothing to decide"
            text="Compile will tell you when a file brings a new question."
          />
        }
      />
    </Screen>
  );
}
