import { useServices } from "../../hooks/useApp.js";
import { useExport } from "../../hooks/useExport.js";
import { ChoiceSheet } from "../ui/ChoiceSheet.js";

const ON_PAPER = [
  { code: "pdf", label: "Share as PDF" },
  { code: "print", label: "Print" },
];
const AS_FILES = [
  { code: "xlsx", label: "Share as Excel (xlsx)" },
  { code: "csv", label: "Share as CSV" },
];

/** Prints or shares a `page` of the pages service. A list can also go as a spreadsheet. */
export function OutputSheet({ title, page, onClose }) {
  const { lists, print } = useServices();
  const share = useExport();

  function send({ code }) {
    if (code === "print") return print.onPaper(page);
    return share((progress) =>
      code === "pdf"
        ? print.writePdf(page, progress)
        : lists.writeFile(page.filter, code, progress),
    );
  }

  return (
    <ChoiceSheet
      title={title}
      options={page.kind === "list" ? [...ON_PAPER, ...AS_FILES] : ON_PAPER}
      onChoose={send}
      onClose={onClose}
    />
  );
}
