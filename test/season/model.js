// What each person has done, in plain lists. It imports nothing from the app.

export const newYear = () => ({
  households: [],
  /** The IDs of the children whom this person has exported, and of those whom they have ever stopped counting. */
  sent: new Set(),
  dropped: new Set(),
  made: [],
  received: [],
  leftOut: new Set(),
  keptThoughMissing: new Set(),
  entries: [],
  takenBack: new Set(),
});

export const modelRows = (households) =>
  households.flatMap(({ id: householdId, block, village, surveyor, surveyedAt, children }) =>
    children.map((child) => ({ ...child, householdId, block, village, surveyor, surveyedAt })),
  );

/** A row as the app lists it, in the model's words. */
export const asModelRow = (row) => ({
  id: row.ChildID,
  householdId: row.HouseholdID,
  block: row.Block,
  village: row.Village,
  surveyor: row.SurveyorName,
  surveyedAt: row.SurveyedAt,
  name: row.ChildName,
  status: row.Status,
});

export const answersOf = ({ id, block, village, name, status }) =>
  [id, block, village, name, status].join(" | ");

export const sendersTo = ({ people }, officer) =>
  people.filter(({ sendsTo }) => sendsTo === officer);

export const isLeftOutIn = ({ leftOut }, row) =>
  leftOut.has(row.id) || leftOut.has(row.householdId);

/** The children whom a person should count once everyone has sent everything. */
export const shouldCount = (world, person, which = "year") =>
  person.role === "surveyor"
    ? modelRows(person[which].households)
    : sendersTo(world, person)
        .flatMap((sender) => shouldCount(world, sender, which))
        .filter((row) => !isLeftOutIn(person[which], row));

/** A person, and all whose files reach them. */
export const withAllBelow = (world, person) => [
  person,
  ...sendersTo(world, person).flatMap((sender) => withAllBelow(world, sender)),
];

export const isNotAtSchool = ({ status, isInOpenSchooling }) =>
  status !== "Enrolled" && !isInOpenSchooling;
