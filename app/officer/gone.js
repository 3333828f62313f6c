import { QuestionList } from "../../src/components/compile/QuestionList.js";
import { Details } from "../../src/components/ui/Details.js";
import { addressOf } from "../../src/domain/wording.js";
import { useServices } from "../../src/hooks/useApp.js";
import { formatTimestamp } from "../../src/utils/dates.js";
import { countOf, dotted } from "../../src/utils/text.js";

const VERDICTS = [
  { verdict: "keep", one: "Keep", all: "Keep all", effect: "they stay in the totals." },
  {
    verdict: "leave_out",
    one: "Leave out",
    all: "Leave all out",
    effect: "they leave the totals. You can take that back under Left out.",
  },
];

const cardOf = (row) => ({
  name: row.ChildName,
  note: addressOf(row),
  body: (
    <Details
      rows={[
        ["Recorded as", dotted(row.Gender, countOf(Number(row.Age), "year"), row.Status)],
        ["In the visit of", row.SurveyedAt ? formatTimestamp(row.SurveyedAt) : "A draft"],
        ["Not in the visit of", formatTimestamp(row.revisitedAt)],
        ["Surveyor", row.SurveyorName],
      ]}
    />
  ),
});

export default function GoneChildren() {
  const { decisions } = useServices();
  return (
    <QuestionList
      kind="gone"
      title="No longer listed"
      icon="person-remove"
      intro="A later file has the household without this child. The child counts until you decide."
      read={decisions.gone}
      decide={decisions.decideGone}
      verdicts={VERDICTS}
      cardOf={cardOf}
    />
  );
}
