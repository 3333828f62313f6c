import { styled } from "@tamagui/core";
import { useRef } from "react";
import { Swipeable } from "react-native-gesture-handler";
import { useAction } from "../../hooks/useAction.js";
import { useDeleteHousehold } from "../../hooks/useDeleteHousehold.js";
import { Text } from "../ui/Text.js";
import { HouseholdRow } from "./HouseholdRow.js";

const Behind = styled(Text, { width: 96, alignSelf: "center", textAlign: "center" });
const drawBehind = () => (
  <Behind kind="name" hue="red" aria-hidden>
    Delete
  </Behind>
);

// For those who use a screen reader, which takes swipes for itself.
const ACTIONS = [{ name: "delete", label: "Delete" }];

export function SwipeToDelete({ household, onPress }) {
  const deleteHousehold = useDeleteHousehold();
  const row = useRef(null);
  const isSwiping = useRef(false);
  const remove = useAction(() => deleteHousehold(household).finally(() => row.current?.close()));
  return (
    <Swipeable
      ref={row}
      overshootRight={false}
      renderRightActions={drawBehind}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableWillOpen={() => void remove()}
    >
      <HouseholdRow
        household={household}
        onPress={() => isSwiping.current || onPress()}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={() => void remove()}
      />
    </Swipeable>
  );
}
