import { YStack } from "@tamagui/stacks";
import { EXPORT_SCOPES } from "../../config/exportChoices.js";
import { useServices } from "../../hooks/useApp.js";
import { useRead } from "../../hooks/useRead.js";
import { useSheet } from "../../hooks/useSheet.js";
import { formatDate } from "../../utils/dates.js";
import { Label } from "../form/Field.js";
import { ChoiceSheet } from "../ui/ChoiceSheet.js";
import { Loaded } from "../ui/Loaded.js";
import { blockOption } from "../ui/options.js";
import { PillGroup } from "../ui/Pill.js";
import { Select } from "../ui/Select.js";

function DateSelect({ label, value, onChange }) {
  const { datePicker } = useServices().device;
  async function pick() {
    const date = await datePicker.pick({ value });
    if (date) onChange(date);
  }
  return (
    <YStack gap={4}>
      <Label text={label} />
      <Select label={label} text={formatDate(value)} icon="calendar-outline" onPress={pick} />
    </YStack>
  );
}

/** One end of a range pushes the other along, so that it never runs backwards. */
export const SurveyorScope = ({ request: { scope, fromDate, toDate }, onChange }) => (
  <>
    <PillGroup
      label="Records"
      options={EXPORT_SCOPES.options}
      value={scope}
      onChange={(code) => onChange({ scope: code })}
    />
    {scope === "range" && (
      <>
        <DateSelect
          label="Completed from"
          value={fromDate}
          onChange={(date) => onChange({ fromDate: date, toDate: date > toDate ? date : toDate })}
        />
        <DateSelect
          label="Completed up to"
          value={toDate}
          onChange={(date) =>
            onChange({ toDate: date, fromDate: date < fromDate ? date : fromDate })
          }
        />
      </>
    )}
  </>
);

export function OfficerScope({ request: { blockKey }, onChange }) {
  const sheet = useSheet();
  return (
    <Loaded query={useRead(useServices().compile.blocks)}>
      {(blocks) => {
        const options = [{ code: null, label: "All blocks" }, ...blocks.map(blockOption)];
        return (
          <>
            <Select
              label="Blocks"
              text={options.find(({ code }) => code === blockKey)?.label}
              onPress={sheet.open}
            />
            {sheet.shown && (
              <ChoiceSheet
                title="Blocks"
                options={options}
                value={blockKey}
                onChoose={({ code }) => onChange({ blockKey: code })}
                onClose={sheet.close}
              />
            )}
          </>
        );
      }}
    </Loaded>
  );
}
