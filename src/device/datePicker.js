import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { clamp } from "date-fns/clamp";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { Platform } from "react-native";
import { DateSheetHost, pickInSheet } from "./DateSheet.js";

const EARLIEST = "1900-01-01";
const LATEST = "2100-12-31";

const pickInDialog = (dates, startOnYearSelection) =>
  new Promise((resolve, reject) =>
    DateTimePickerAndroid.open({
      ...dates,
      mode: "date",
      startOnYearSelection,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    }),
  );

export const datePicker = {
  Host: DateSheetHost,

  // The pickers work in the phone's own zone, as parseISO and formatISO do.
  async pick({ value, min, max, startOnYear = false } = {}) {
    const [start, end] = [parseISO(min || EARLIEST), parseISO(max || LATEST)];
    const dates = {
      value: clamp(value ? parseISO(value) : new Date(), { start, end }),
      minimumDate: start,
      maximumDate: end,
    };
    const picked = await (Platform.OS === "android"
      ? pickInDialog(dates, startOnYear)
      : pickInSheet(dates));
    return picked && formatISO(picked, { representation: "date" });
  },
};
