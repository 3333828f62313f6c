import { YStack } from "@tamagui/stacks";
import { useServices } from "../../hooks/useApp.js";
import { formatDate } from "../../utils/dates.js";
import { Select } from "./Select.js";
import { Text } from "./Text.js";

export function DateSelect({ label, value, min, max, invalid, onChange }) {
  const { datePicker } = useServices().device;
  async function pick() {
    const date = await datePicker.pick({ value, min, max });
    if (date) onChange(date);
  }
  return (
    <Select
      label={label}
      text={formatDate(value)}
      icon="calendar-outline"
      invalid={invalid}
      onPress={pick}
    />
  );
}

/** One end pushes the other along, so that a range never runs backwards. */
export const DateRange = ({ labels, from, to, onChange }) =>
  [
    [from, (date) => onChange({ from: date, to: date > to ? date : to })],
    [to, (date) => onChange({ to: date, from: date < from ? date : from })],
  ].map(([value, change], at) => (
    <YStack key={labels[at]} gap={4}>
      <Text kind="label">{labels[at]}</Text>
      <DateSelect label={labels[at]} value={value} onChange={change} />
    </YStack>
  ));
