import { CHILD_COLUMNS, HOUSEHOLD_COLUMNS } from "../../domain/columns.js";
import { shownCell } from "../../domain/wording.js";
import { Card } from "../ui/Card.js";
import { Details } from "../ui/Details.js";

const detailsOf = (row, columns) =>
  columns
    .filter(({ kind, name }) => kind !== "id" && name !== "ChildName")
    .map((column) => [column.label, shownCell(row, column)]);

export const ChildDetails = ({ row }) => (
  <Card title={row.ChildName}>
    <Details
      rows={[
        ...detailsOf(row, CHILD_COLUMNS),
        ["School type", row.schoolType],
        ["Mother's name", row.motherName],
        ["Father's name", row.fatherName],
      ]}
    />
  </Card>
);

export const HouseholdDetails = ({ row }) => (
  <Card title="Household details">
    <Details
      rows={[...detailsOf(row, HOUSEHOLD_COLUMNS), ["Number of members", row.memberCount]]}
    />
  </Card>
);
