import { ROUTES } from "../../config/routes.js";
import { CUT_SHORT } from "../../formats/importReport.js";
import { useGo } from "../../hooks/useGo.js";
import { formatTimestamp } from "../../utils/dates.js";
import { countOf, dotted, formatCount } from "../../utils/text.js";
import { ListCard } from "../ui/ListCard.js";

// Every file of a block starts alike. What tells them apart is the device tag and the time.
const shortName = (fileName) => fileName.replace(/^survey_.*?_(?=[A-Z]{6}_)/, "");

export function FileCard({ file }) {
  const go = useGo();
  const problems = [
    file.refusal && { label: "Refused", hue: "red" },
    file.cutShort && { label: "Cut short", hue: "amber" },
    file.rejected && { label: `${formatCount(file.rejected)} rejected`, hue: "amber" },
    file.changed && { label: `${formatCount(file.changed)} changed`, hue: "amber" },
  ].filter(Boolean);
  const counts = dotted(
    `${formatCount(file.accepted)} accepted`,
    file.duplicates && countOf(file.duplicates, "duplicate"),
  );
  return (
    <ListCard
      icon="document-text"
      hue={problems[0]?.hue ?? "teal"}
      title={file.senders || file.fileName}
      lines={[
        file.cutShort && CUT_SHORT,
        file.refusal ?? counts,
        file.senders && shortName(file.fileName),
        formatTimestamp(file.importedAt),
      ]}
      badges={problems}
      onPress={() => go.to(ROUTES.fileResult, { seq: file.seq })}
    />
  );
}
