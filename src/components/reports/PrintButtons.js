import { useProfile, useServices } from "../../hooks/useApp.js";
import { useSheet } from "../../hooks/useSheet.js";
import { NOT_GIVEN } from "../../utils/text.js";
import { Button } from "../Button.js";
import { ChoiceSheet } from "../ChoiceSheet.js";
import { Footer } from "../Screen.js";
import { OutputSheet } from "./OutputSheet.js";

const SUMMARY = { title: "One-page summary", page: { kind: "summary" } };

const registerOption = ({ name, within, block }) => ({
  code: `${name} ${within}`,
  label: name || NOT_GIVEN,
  hint: block,
  output: { title: "Village register", page: { kind: "register", village: name, block: within } },
});

export function PrintButtons() {
  const { pages } = useServices();
  const isOfficer = useProfile().role === "officer";
  const villages = useSheet();
  const output = useSheet();

  const chooseVillage = async () => villages.open((await pages.villages()).map(registerOption));

  return (
    <Footer>
      <Button grow kind="outline" icon="print" label="Village register" onPress={chooseVillage} />
      {isOfficer && (
        <Button grow icon="print" label="Summary" onPress={() => output.open(SUMMARY)} />
      )}
      {villages.shown && (
        <ChoiceSheet
          title="Which village?"
          options={villages.shown}
          onChoose={(village) => output.open(village.output)}
          onClose={villages.close}
        />
      )}
      {output.shown && <OutputSheet {...output.shown} onClose={output.close} />}
    </Footer>
  );
}
