import { EDUCATION_STATUSES, SPECIAL_NEEDS, YES_NO } from "../../config/answers.js";
import { addressOf, statusShown } from "../../domain/wording.js";
import { formatDate } from "../../utils/dates.js";
import { countOf, dotted } from "../../utils/text.js";
import { ListRow } from "../ui/ListRow.js";

/** Who, how old, where and why, from a row of either source. */
export function ChildRow({ row, onPress }) {
  const status = statusShown(EDUCATION_STATUSES.withLabel(row.Status), row.Age);
  return (
    <ListRow
      title={row.ChildName || "No name"}
      hue={status.hue}
      lines={[
        dotted(row.Gender, countOf(Number(row.Age), "year"), row.Class && `Class ${row.Class}`),
        addressOf(row),
        dotted(row.Reason, row.DisabilityType),
        row.outcome && `${row.outcome}, ${formatDate(row.outcomeDate)}`,
      ]}
      badges={[
        status,
        YES_NO.withLabel(row.CWSN).code && SPECIAL_NEEDS,
        !row.SurveyedAt && { label: "From a draft", hue: "slate" },
      ]}
      onPress={onPress}
    />
  );
}
