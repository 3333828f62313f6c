import DateTimePicker from "@react-native-community/datetimepicker";
import { useEffect } from "react";
import { create } from "zustand";
import { Button } from "../components/ui/Button.js";
import { Sheet } from "../components/ui/Sheet.js";

// On iOS the picker is a view and not a dialog, so the app draws a sheet around it.

const useRequest = create(() => null);

function finish(date) {
  useRequest.getState()?.resolve(date);
  useRequest.setState(null);
}

/** Resolves with the chosen Date, or null. */
export function pickInSheet(dates) {
  finish(null);
  return new Promise((resolve) => useRequest.setState({ ...dates, resolve }));
}

export function DateSheetHost() {
  const request = useRequest();
  // The lock unmounts this, and the question must not come back over Home.
  useEffect(() => () => finish(null), []);
  if (!request) return null;

  const { resolve, ...dates } = request;
  return (
    <Sheet
      title="Choose a date"
      onClose={() => finish(null)}
      footer={<Button grow label="Done" onPress={() => finish(dates.value)} />}
    >
      <DateTimePicker
        {...dates}
        mode="date"
        display="spinner"
        style={{ alignSelf: "center" }}
        onValueChange={(_event, value) => useRequest.setState({ value })}
      />
    </Sheet>
  );
}
