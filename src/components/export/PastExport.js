import { EXPORT_FORMATS } from "../../config/exportChoices.js";
import { scopeOfExport } from "../../domain/exports.js";
import { countsText } from "../../domain/wording.js";
import { useServices } from "../../hooks/useApp.js";
import { useAskToFinalise, useExport } from "../../hooks/useExport.js";
import { useSheet } from "../../hooks/useSheet.js";
import { formatTimestamp } from "../../utils/dates.js";
import { dotted, formatCount } from "../../utils/text.js";
import { Button } from "../ui/Button.js";
import { ChoiceSheet } from "../ui/ChoiceSheet.js";
import { ListRow } from "../ui/ListRow.js";

const lockedText = ({ lockedCount, householdCount }) =>
  lockedCount === householdCount
    ? "Finalised"
    : `${formatCount(lockedCount)} of ${formatCount(householdCount)} finalised`;

export function PastExport({ log }) {
  const { exports } = useServices();
  const [handOver, askToFinalise, sheet] = [useExport(), useAskToFinalise(), useSheet()];
  const again = (format, finalise) =>
    handOver((progress) => exports.again(log.id, { format, finalise }, progress), {
      isLocked: finalise,
    });
  const finalise = async () =>
    (await askToFinalise(
      log.canBeLocked,
      "They are exported once more, and those that have not changed since are locked. ",
    )) && again(log.format, true);
  return (
    <ListRow
      icon="document-text"
      hue="teal"
      title={formatTimestamp(log.createdAt)}
      lines={[
        countsText(log),
        dotted(
          scopeOfExport(log),
          !log.blockKey && log.blockName,
          log.repeatOf && "Exported again, as they then stood",
        ),
        log.changedSince > 0 && `${formatCount(log.changedSince)} changed or deleted since`,
      ]}
      badges={[
        { label: log.format.toUpperCase(), hue: "slate" },
        log.handedOver === "saved" && { label: "Saved to a folder", hue: "slate" },
        log.lockedCount > 0 && { label: lockedText(log), hue: "teal" },
      ]}
    >
      <Button kind="neutral" label="Export again" onPress={sheet.open} />
      {log.canBeLocked > 0 && (
        <Button
          kind="neutral"
          label="Finalise"
          spokenAs="Finalise this export"
          onPress={finalise}
        />
      )}
      {sheet.shown && (
        <ChoiceSheet
          title="Export again"
          options={EXPORT_FORMATS.options}
          onChoose={({ code }) => again(code)}
          onClose={sheet.close}
        />
      )}
    </ListRow>
  );
}
