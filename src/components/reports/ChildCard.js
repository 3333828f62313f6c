import { EDUCATION_STATUSES, SPECIAL_NEEDS, YES_NO } from "../../config/answers.js";
import { addressOf } from "../../domain/wording.js";
import { countOf, dotted } from "../../utils/text.js";
import { ListCard } from "../ui/ListCard.js";

/** Who, how old, where and why, from a row of either source. */
export function ChildCard({ row, onPress }) {
  const status = EDUCATION_STATUSES.withLabel(row.Status);
  return (
    <ListCard
      title={row.ChildName || "No name"}
      hue={status.hue}
      lines={[
        dotted(row.Gender, countOf(Number(row.Age), "year"), row.Class && `Class ${row.Class}`),
        addressOf(row),
        dotted(row.Reason, row.DisabilityType),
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
