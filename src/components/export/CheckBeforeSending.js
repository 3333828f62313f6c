import { YStack } from "@tamagui/stacks";
import { router } from "expo-router";
import { ScrollView } from "react-native";
import { ROUTES } from "../../config/routes.js";
import { CHILD_COLUMNS, HOUSEHOLD_COLUMNS } from "../../domain/columns.js";
import { addressOf } from "../../domain/wording.js";
import { useProfile } from "../../hooks/useApp.js";
import { useGo } from "../../hooks/useGo.js";
import { formatDate } from "../../utils/dates.js";
import { countOf, formatCount } from "../../utils/text.js";
import { Card } from "../ui/Card.js";
import { Notice } from "../ui/Notice.js";
import { Text } from "../ui/Text.js";

const WARNINGS = {
  leftBeforeTheEnd: (row) =>
    `${row.ChildName}: "${row.Reason}" does not fit last class ${row.LastClass}.`,
  usedNumber: (row) =>
    `${row.ChildName}'s draft has No. ${row.HouseholdNo}, which another household has.`,
  inFuture: (row) =>
    `${row.ChildName}'s record is dated ${formatDate(row.SurveyedAt)}, which is still to come.`,
  twoHouseholds: (row) => `${row.ChildName} (${addressOf(row)}) is also in another household.`,
  classTooHigh: (row) =>
    `${row.ChildName}: last class ${row.LastClass} is too high for age ${row.Age}.`,
  yearTooEarly: (row) =>
    `${row.ChildName}: leaving in ${row.LeftYear} does not fit class ${row.LastClass}.`,
};

const OF_THE_HOUSEHOLD = ["usedNumber", "inFuture"];

const FirstRows = ({ rows }) => (
  <ScrollView
    horizontal
    role="group"
    aria-label="First rows of the file"
    tabIndex={0}
    contentContainerStyle={{ gap: 16, paddingBottom: 8 }}
  >
    {[...CHILD_COLUMNS, ...HOUSEHOLD_COLUMNS]
      .filter(({ kind }) => kind !== "id")
      .map(({ name }) => (
        <YStack key={name}>
          <Text kind="tag">{name}</Text>
          <Text kind="note" color="$text">
            {rows.map((row) => row[name].replace(/\s+/g, " ") || "–").join("\n")}
          </Text>
        </YStack>
      ))}
  </ScrollView>
);

/** What deserves a second look. None of it holds the export back. */
export function CheckBeforeSending({ preview: { draftsLeftOut, warnings, firstRows } }) {
  const go = useGo();
  const isOfficer = useProfile().role === "officer";
  function open({ ChildID: id, HouseholdID: householdId, warning, state }) {
    if (isOfficer || state === "exported") return go.to(ROUTES.childRecord, { id });
    go.to(ROUTES.householdForm, { id: householdId });
    // Over its household, which must be marked complete again after a correction.
    return (
      OF_THE_HOUSEHOLD.includes(warning) ||
      router.navigate({ pathname: ROUTES.childForm, params: { householdId, id } })
    );
  }
  const unlisted = (warnings[0]?.total ?? 0) - warnings.length;
  if (firstRows.length + draftsLeftOut === 0) return null;

  return (
    <Card title="Check before sending">
      {draftsLeftOut > 0 && (
        <Notice
          hue="amber"
          text={`${countOf(draftsLeftOut, "draft")} left out.`}
          onPress={() => go.to(ROUTES.households, { group: "draft" })}
        />
      )}
      {warnings.map((row) => (
        <Notice
          key={row.ChildID}
          hue="amber"
          text={WARNINGS[row.warning](row)}
          onPress={() => open(row)}
        />
      ))}
      {unlisted > 0 && <Text kind="note">And {formatCount(unlisted)} more like these.</Text>}
      {draftsLeftOut + warnings.length === 0 && <Notice hue="green" text="Nothing looks odd." />}
      {firstRows.length > 0 && <FirstRows rows={firstRows} />}
    </Card>
  );
}
