import DateTimePicker from "@react-native-community/datetimepicker";
import { create } from "zustand";
import { Button } from "../components/Button.js";
import { Sheet } from "../components/Sheet.js";

// On iOS the picker is a view and not a dialog, so the app draws a sheet around it.

const useRequest = create(() => null);

/** Resolves with the chosen Date, or null. */
export function pickInSheet(dates) {
  useRequest.getState()?.resolve(null);
  return new Promise((resolve) => useRequest.setState({ ...dates, resolve }));
}

export function DateSheetHost() {
  const request = useRequest();
  if (!request) return null;

  const { resolve, ...dates } = request;
  function finish(date) {
    useRequest.setState(null);
    resolve(date);
  }
  return (
    <Sheet
      title="Choose a date"
      onClose={() => finish(null)}
      footer={<Button label="Done" onPress={() => finish(dates.value)} />}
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
