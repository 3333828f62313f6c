import { useLocalSearchParams } from "expo-router";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { HouseholdCard } from "../../../src/components/households/HouseholdCard.js";
import { HouseholdFilters } from "../../../src/components/households/HouseholdFilters.js";
import { NewHouseholdButton } from "../../../src/components/households/NewHouseholdButton.js";
import { SwipeToDelete } from "../../../src/components/households/SwipeToDelete.js";
import { IconButton } from "../../../src/components/ui/Button.js";
import { EmptyState } from "../../../src/components/ui/EmptyState.js";
import { ReadFailure } from "../../../src/components/ui/Loaded.js";
import { Footer, Screen } from "../../../src/components/ui/Screen.js";
import { VirtualList } from "../../../src/components/ui/VirtualList.js";
import { ROUTES } from "../../../src/config/routes.js";
import { NO_HOUSEHOLDS } from "../../../src/domain/wording.js";
import { useServices } from "../../../src/hooks/useApp.js";
import { useFilter } from "../../../src/hooks/useFilter.js";
import { useGo } from "../../../src/hooks/useGo.js";
import { useIsKeyboardOpen } from "../../../src/hooks/useKeyboard.js";
import { usePagedRead, useRead } from "../../../src/hooks/useRead.js";

const ORDERS = {
  saved: { text: "Last saved first", other: "number", switchLabel: "Sort by number" },
  number: { text: "By number", other: "saved", switchLabel: "Sort by last saved" },
};

export default function Households() {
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
    return household.state === "exported" ? (
      <HouseholdCard household={household} onPress={open} />
    ) : (
      <SwipeToDelete household={household} onPress={open} />
    );
  }

  return (
    <Screen
      title="Households"
      subtitle={order.text}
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
      {!isSearching && (
        <Footer>
          <NewHouseholdButton />
        </Footer>
      )}
    </Screen>
  );
}
