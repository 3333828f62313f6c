import { NOT_GIVEN } from "../../domain/wording.js";
import { useProfile, useServices } from "../../hooks/useApp.js";
import { useFetchKept } from "../../hooks/useRead.js";
import { useSheet } from "../../hooks/useSheet.js";
import { Button } from "../ui/Button.js";
import { ChoiceSheet } from "../ui/ChoiceSheet.js";
import { Footer } from "../ui/Screen.js";
import { OutputSheet } from "./OutputSheet.js";

const SUMMARY = { title: "One-page summary", page: { kind: "summary" } };

const registerOption = ({ name, within, block }) => ({
  code: `${name} ${within}`,
  label: name || NOT_GIVEN,
  hint: block,
  output: { title: "Village register", page: { kind: "register", village: name, block: within } },
});

export function PrintButtons() {
  const { print } = useServices();
  const isOfficer = useProfile().role === "officer";
  const villages = useSheet();
  const output = useSheet();
  const fetchKept = useFetchKept();

  const chooseVillage = async () =>
    villages.open((await fetchKept(print.villages)).map(registerOption));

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
