import { EXPORT_FORMATS, EXPORT_SCOPES } from "../../config/exportChoices.js";
import { countsText } from "../../domain/wording.js";
import { useServices } from "../../hooks/useApp.js";
import { useExport } from "../../hooks/useExport.js";
import { useSheet } from "../../hooks/useSheet.js";
import { formatDate, formatTimestamp } from "../../utils/dates.js";
import { Button } from "../ui/Button.js";
import { ChoiceSheet } from "../ui/ChoiceSheet.js";
import { ListCard } from "../ui/ListCard.js";

function scopeText({ scope, fromDate, toDate, blockKey }) {
  if (blockKey) return "One block";
  if (scope === "new") return "New records";
  return scope === "range"
    ? `${formatDate(fromDate)} to ${formatDate(toDate)}`
    : EXPORT_SCOPES.labelOf(scope);
}

export function PastExport({ log }) {
  const { exports } = useServices();
  const share = useExport();
  const sheet = useSheet();
  return (
    <ListCard
      icon="document-text"
      hue="teal"
      title={formatTimestamp(log.createdAt)}
      lines={[countsText(log), scopeText(log)]}
      badges={[
        { label: log.format.toUpperCase(), hue: "slate" },
        log.finalised && { label: "Finalised", hue: "teal" },
      ]}
    >
      <Button kind="outline" label="Export again" onPress={sheet.open} />
      {sheet.shown && (
        <ChoiceSheet
          title="Export again"
          options={EXPORT_FORMATS.options}
          onChoose={({ code }) => share((progress) => exports.again(log.id, code, progress))}
          onClose={sheet.close}
        />
      )}
    </ListCard>
  );
}
