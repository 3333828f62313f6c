import { NOT_GIVEN } from "../../domain/wording.js";
import { useServices } from "../../hooks/useApp.js";
import { useFetchKept } from "../../hooks/useRead.js";
import { useSheet } from "../../hooks/useSheet.js";
import { IconButton } from "../ui/Button.js";
import { ChoiceSheet } from "../ui/ChoiceSheet.js";
import { OutputSheet } from "./OutputSheet.js";

const OUTPUTS = [
  { code: "tables", label: "All tables", hint: "One workbook, or one PDF to sign" },
  { code: "summary", label: "One-page summary" },
  { code: "register", label: "Village register" },
];

const registerOption = ({ name, within, block }) => ({
  code: `${name} ${within}`,
  label: name || NOT_GIVEN,
  hint: block,
  output: { title: "Village register", page: { kind: "register", village: name, block: within } },
});

export function ShareReport({ scope }) {
  const { print } = useServices();
  const [menu, villages, output, fetchKept] = [useSheet(), useSheet(), useSheet(), useFetchKept()];

  async function choose({ code, label }) {
    if (code === "register") villages.open((await fetchKept(print.villages)).map(registerOption));
    else output.open({ title: label, page: { kind: code, scope } });
  }

  return (
    <>
      <IconButton icon="share-social" label="Share or print" onPress={menu.open} />
      {menu.shown && (
        <ChoiceSheet
          title="Share or print"
          options={OUTPUTS}
          onChoose={choose}
          onClose={menu.close}
        />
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
    </>
  );
}
