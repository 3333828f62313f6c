import { useSyncExternalStore } from "react";
import { todayOf } from "../utils/dates.js";
import { useServices } from "./useApp.js";

function everyMinute(listener) {
  const timer = setInterval(listener, 60_000);
  return () => clearInterval(timer);
}

/** Today's calendar date, also in a form that stays open past midnight. */
export function useToday() {
  const { clock } = useServices().device;
  return useSyncExternalStore(everyMinute, () => todayOf(clock));
}
