import { sampleHouseholds } from "../../../dev/sample/households.js";

export function anyHousehold(random) {
  const [household] = sampleHouseholds({ seed: random.between(1, 2 ** 30), households: 1 });
  return { ...household, householdNo: household.id.slice(-12) };
}

export const anyPin = (random) => String(random.between(1000, 999_999));

export const anyProfile = (random) => ({
  name: anyHousehold(random).headName,
  designation: "Teacher",
  role: random.pick(["surveyor", "surveyor", "officer"]),
  pin: anyPin(random),
});

const RECEIVED = [...sampleHouseholds({ households: 12 })];

/** A few of the same twelve households, so that files overlap. */
export function someReceived(random) {
  const first = random.between(0, RECEIVED.length - 1);
  return RECEIVED.slice(first, first + random.between(1, 5));
}
