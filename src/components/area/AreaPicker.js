import { YStack } from "@tamagui/stacks";
import { useState } from "react";
import { areaNameSchema } from "../../domain/schemas/area.js";
import { WHOLE_DISTRICT } from "../../domain/wording.js";
import { useAsk, useServices } from "../../hooks/useApp.js";
import { useSheet } from "../../hooks/useSheet.js";
import { AskSheet } from "../form/AskSheet.js";
import { Label } from "../form/Field.js";
import { Button } from "../ui/Button.js";
import { ChoiceSheet } from "../ui/ChoiceSheet.js";
import { Select } from "../ui/Select.js";

const asOption = ({ code, name, state, wholeDistrict }) => ({
  code,
  name,
  label: name,
  hint: wholeDistrict ? WHOLE_DISTRICT : state,
});

function PlacePicker({
  label,
  districtCode,
  code,
  text,
  disabled,
  adjust = (options) => options,
  onChoose,
}) {
  const { areas } = useServices();
  const [options, setOptions] = useState(null);
  const typing = useSheet();
  const ask = useAsk();
  const close = () => setOptions(null);

  async function takeTyped(answers) {
    const typed = await areas.typed(answers, districtCode);
    const alike = await areas.alikeTo(typed, districtCode);
    const meansAlike =
      alike !== null &&
      (await ask({
        title: `Did you mean ${alike.name}?`,
        message: "It is in the list. Another spelling would count as another place.",
        yes: `Use ${alike.name}`,
        no: `Keep ${typed.name}`,
      }));
    if (meansAlike !== null) onChoose(meansAlike ? alike : typed);
  }

  return (
    <YStack gap={4}>
      <Label text={label} required />
      <Select
        label={label}
        text={text}
        placeholder={disabled ? "Choose the district first" : undefined}
        disabled={disabled}
        onPress={async () => setOptions(adjust((await areas.list(districtCode)).map(asOption)))}
      />
      {options && (
        <ChoiceSheet
          searchable
          title={label}
          options={options}
          value={code}
          onChoose={onChoose}
          onClose={close}
          footer={
            <Button
              grow
              kind="outline"
              icon="create-outline"
              label="Not listed? Type it"
              onPress={() => {
                close();
                typing.open();
              }}
            />
          }
        />
      )}
      {typing.shown && (
        <AskSheet
          title={`${label} not listed`}
          note="Spell it as your officer does, so that everyone's files count together."
          schema={areaNameSchema}
          field={{ name: "name", label: `${label} name` }}
          button="Use this name"
          onAnswer={takeTyped}
          onClose={typing.close}
        />
      )}
    </YStack>
  );
}

const withWholeDistrict = (blocks) => [
  { code: null, name: null, label: WHOLE_DISTRICT },
  ...blocks.filter(({ hint }) => hint !== WHOLE_DISTRICT),
];

/** A district, and then one of its blocks. With `blockIsOptional`, no block means the whole district. */
export const AreaPicker = ({ area, blockIsOptional, onChange }) => (
  <>
    <PlacePicker
      label="District"
      code={area.districtCode}
      text={area.districtName}
      onChoose={({ code, name }) =>
        code !== area.districtCode &&
        onChange({ districtCode: code, districtName: name, blockCode: null, blockName: null })
      }
    />
    <PlacePicker
      label="Block"
      districtCode={area.districtCode}
      code={area.blockCode}
      text={area.blockName ?? (blockIsOptional && area.districtCode ? WHOLE_DISTRICT : null)}
      disabled={!area.districtCode}
      adjust={blockIsOptional ? withWholeDistrict : undefined}
      onChoose={({ code, name }) => onChange({ ...area, blockCode: code, blockName: name })}
    />
  </>
);
