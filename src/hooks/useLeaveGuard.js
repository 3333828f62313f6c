import { useNavigationContainerRef } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useAction } from "./useAction.js";

/** Holds every way out of the screen, Android's back button too, until `mayLeave()` agrees. */
export function useLeaveGuard(mayLeave) {
  // Not the screen's own navigation, which cannot finish a move that was meant for an outer stack.
  const navigation = useNavigationContainerRef();
  const leave = useAction(async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action);
  });
  usePreventRemove(true, leave);
}
