import { ROUTES } from "../../config/routes.js";
import { CUT_SHORT } from "../../formats/importReport.js";
import { useGo } from "../../hooks/useGo.js";
import { formatTimestamp } from "../../utils/dates.js";
import { countOf, dotted, formatCount } from "../../utils/text.js";
import { ListRow } from "../ui/ListRow.js";

export const needsLook = ({ refusal, isStillCutShort, rejected, hasWrongClock }) =>
  Boolean(refusal || isStillCutShort || rejected || hasWrongClock);

export const blocksText = (blocks) =>
  blocks.length > 2 ? countOf(blocks.length, "block") : blocks.join(", ");

export function FileRow({ file }) {
  const go = useGo();
  const waiting = file.changed + file.removed + file.missing;
  const problems = [
    file.refusal && { label: "Refused", hue: "red" },
    file.isStillCutShort && { label: "Cut short", hue: "amber" },
    file.hasWrongClock && { label: "Wrong clock", hue: "amber" },
    file.rejected && { label: `${formatCount(file.rejected)} rejected`, hue: "amber" },
    waiting && { label: `${formatCount(waiting)} to decide`, hue: "amber" },
  ].filter(Boolean);
  const counts = dotted(
    `${formatCount(file.accepted)} accepted`,
    file.duplicates && countOf(file.duplicates, "duplicate"),
  );
  const time = file.madeAt
    ? `Made ${formatTimestamp(file.madeAt)}`
    : `Received ${formatTimestamp(file.importedAt)}`;
  return (
    <ListRow
      hue={problems[0]?.hue ?? "teal"}
      title={file.senders || file.fileName}
      lines={[
        file.isStillCutShort && CUT_SHORT,
        file.refusal ?? counts,
        dotted(blocksText(file.blocks), time),
      ]}
      badges={problems}
      onPress={() => go.to(ROUTES.fileResult, { seq: file.seq })}
    />
  );
}
