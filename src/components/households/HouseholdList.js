import { useLocalSearchParams } from "expo-router";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ROUTES } from "../../config/routes.js";
import { NO_HOUSEHOLDS } from "../../domain/wording.js";
import { useServices } from "../../hooks/useApp.js";
import { useFilter } from "../../hooks/useFilter.js";
import { useGo } from "../../hooks/useGo.js";
import { useIsKeyboardOpen } from "../../hooks/useKeyboard.js";
import { usePagedRead, useRead } from "../../hooks/useRead.js";
import { useSurvey } from "../../hooks/useSurvey.js";
import { dotted } from "../../utils/text.js";
import { IconButton } from "../ui/Button.js";
import { EmptyState } from "../ui/EmptyState.js";
import { ReadFailure } from "../ui/Loaded.js";
import { Footer, Screen } from "../ui/Screen.js";
import { VirtualList } from "../ui/VirtualList.js";
import { HouseholdFilters } from "./HouseholdFilters.js";
import { HouseholdRow } from "./HouseholdRow.js";
import { NewHouseholdButton } from "./NewHouseholdButton.js";
import { SwipeToDelete } from "./SwipeToDelete.js";

const ORDERS = {
  saved: { text: "Last saved first", other: "number", switchLabel: "Sort by number" },
  number: { text: "By number", other: "saved", switchLabel: "Sort by last saved" },
};

export function HouseholdList() {
  const survey = useSurvey();
  const { householdList } = useServices();
  const go = useGo();
  const { group = "all" } = useLocalSearchParams();
  const [filter, narrow] = useFilter({ group, has: [], village: null, search: "", order: "saved" });
  const query = usePagedRead(householdList.list, filter);
  const counts = useRead(householdList.counts);
  const isSearching = useIsKeyboardOpen();
  const order = ORDERS[filter.order];

  function renderRow(household) {
    const open = () => go.to(ROUTES.householdForm, { id: household.id });
    return household.state === "exported" || survey.isOver ? (
      <HouseholdRow household={household} onPress={open} />
    ) : (
      <SwipeToDelete household={household} onPress={open} />
    );
  }

  return (
    <Screen
      title="Households"
      subtitle={dotted(survey.name, order.text)}
      icon="home"
      action={
        <IconButton
          icon="swap-vertical"
          label={order.switchLabel}
          onPress={() => narrow({ order: order.other })}
        />
      }
    >
      <HouseholdFilters
        filter={filter}
        openedOn={group}
        counts={counts.error ? null : counts.data}
        onChange={narrow}
      />
      <ReadFailure query={counts} what="The counts" />
      {/* Here and not at the root, where it would load Reanimated at every start. */}
      <GestureHandlerRootView>
        <VirtualList
          query={query}
          keyOf={({ id }) => id}
          renderRow={renderRow}
          empty={
            counts.data?.all !== 0 ? (
              <EmptyState
                icon="search"
                title="No household matches"
                text="Take a filter off, or try another spelling."
              />
            ) : (
              <EmptyState icon="home" title={NO_HOUSEHOLDS} />
            )
          }
        />
      </GestureHandlerRootView>
      <ReadFailure query={survey.query} what="The survey" />
      {!isSearching && !survey.isOver && (
        <Footer>
          <NewHouseholdButton />
        </Footer>
      )}
    </Screen>
  );
}
