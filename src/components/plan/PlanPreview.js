import { foldName } from "../../domain/names.js";
import { sumExpected, surveyorsOf, villagesOf } from "../../domain/plan/plan.js";
import { useServices } from "../../hooks/useApp.js";
import { useGo } from "../../hooks/useGo.js";
import { groupBy } from "../../utils/groupBy.js";
import { countOf, dotted, formatCount } from "../../utils/text.js";
import { Button } from "../ui/Button.js";
import { Card } from "../ui/Card.js";
import { Details } from "../ui/Details.js";
import { Footer, Scroll } from "../ui/Screen.js";
import { Text } from "../ui/Text.js";

const MOST_LISTED = 20;

const Listing = ({ title, note, lines }) =>
  lines.length > 0 && (
    <Card title={title} note={note}>
      <Text kind="note">
        {[
          ...lines.slice(0, MOST_LISTED),
          ...(lines.length > MOST_LISTED
            ? [`And ${formatCount(lines.length - MOST_LISTED)} more`]
            : []),
        ].join("\n")}
      </Text>
    </Card>
  );

export const PlanProblems = ({ problems = [] }) => (
  <Listing
    title={`${countOf(problems.length, "row")} left out`}
    note="Correct them in the sheet and read it again."
    lines={problems.map(
      ({ sheet, line, name, message }) => `${dotted(sheet, `Row ${line}`, name)}: ${message}.`,
    )}
  />
);

/** What a sheet holds, before it takes the place of an officer's plan. */
export function PlanPreview({ contents: { plan, problems, repeated, alike } }) {
  const { plans } = useServices();
  const go = useGo();
  const expected = sumExpected(plan.places);
  const isEmpty = plan.places.length + plan.schools.length === 0;
  return (
    <>
      <Scroll>
        <Card
          title="This sheet holds"
          note="It will take the place of your plan. No record changes."
        >
          <Details
            rows={[
              ["District", plan.district],
              ["Blocks", formatCount(groupBy(plan.places, ({ block }) => foldName(block)).size)],
              ["Villages", formatCount(villagesOf(plan.places).length)],
              ["Surveyors", formatCount(surveyorsOf(plan.places).length)],
              ["Households expected", expected && formatCount(expected)],
              ["Schools", formatCount(plan.schools.length)],
            ]}
          />
        </Card>
        <PlanProblems problems={problems} />
        <Listing
          title="Listed more than once"
          note="Their households are added together."
          lines={repeated.map((place) => dotted(place.village, place.habitation, place.block))}
        />
        <Listing
          title="Alike names"
          note="Each counts as a village of its own."
          lines={alike.map(([a, b]) => dotted(`${a.village} and ${b.village}`, a.block))}
        />
      </Scroll>
      <Footer>
        <Button
          grow
          label="Use this plan"
          disabled={isEmpty}
          onPress={() => plans.replace(plan).then(go.back)}
        />
      </Footer>
    </>
  );
}
