import { TEST_PIN } from "../../dev/logins.js";

// What people do in the app, for a `user` of either screenUser.js or browserUser.js.

export const HOUSEHOLD = {
  "Village or ward": "Dubra",
  Habitation: "Majhi Tola",
  "Household number": "12",
  "Head of household": "Tapan Mahato",
  "Number of members": "6",
  Religion: "Hindu",
  Community: "OBC",
  "Mother tongue": "Bengali",
};

const ENROLLED = {
  "Education status": "Enrolled",
  "School name": "Dubra Primary School",
  "School type": "Government",
  Class: "3",
};

export const aChild = (name, dob = "04/03/2017", education = ENROLLED) => ({
  "Child's name": name,
  "Date of birth": dob,
  Gender: "Female",
  ...education,
});

export const PILLS = [
  "Role",
  "Religion",
  "Community",
  "Gender",
  "Education status",
  "School type",
  "Class",
  "Last class attended",
  "Year of leaving",
  "Certificate held",
  "Receiving support",
  "What happened",
];
export const SHEETS = ["District", "Block", "Mother tongue", "Reason", "Disability type"];

async function pickFromSheet(user, label, option) {
  await user.tap(new RegExp(`^${label}: `));
  await user.type("Search", option.slice(0, 5));
  await user.choose(label, new RegExp(`^${option}(,|$)`));
}

/** Answers each question, named by its label, in the way that it is asked. */
export async function fill(user, answers) {
  for (const [label, answer] of Object.entries(answers)) {
    if (answer === true) await user.tap(label);
    else if (PILLS.includes(label)) await user.choose(label, answer);
    else if (SHEETS.includes(label)) await pickFromSheet(user, label, answer);
    else await user.type(label, answer);
  }
}

export async function firstRun(
  user,
  { name = "Anima Roy", role = "Surveyor", area = { District: "Ranchi", Block: "Kanke" } } = {},
) {
  await fill(user, {
    Name: name,
    Designation: "Teacher",
    Role: role,
    PIN: TEST_PIN,
    "Confirm PIN": TEST_PIN,
  });
  await user.tap("Continue");
  await fill(user, area);
  await user.tap("Save area");
  await user.see("Namaste");
}

export async function enterPin(user, pin) {
  await user.type("PIN", pin);
  await user.tap("Unlock");
}

export async function unlock(user, pin = TEST_PIN) {
  await enterPin(user, pin);
  await user.see("Namaste");
}

export async function addChild(user, child) {
  await user.tap("Add child");
  await fill(user, child);
  await user.tap("Save");
  await user.seeControl("Add child");
}

/** From Home or the list, to the filled form of a new household. */
export async function startHousehold(user, answers, children = []) {
  await user.tap("New household");
  await fill(user, { ...HOUSEHOLD, ...answers });
  for (const child of children) await addChild(user, child);
}

export async function recordHousehold(user, answers, children) {
  await startHousehold(user, answers, children);
  await user.tap("Mark complete");
  await user.tap("Done");
}

export async function tapAll(user, ...names) {
  for (const name of names) await user.tap(name);
}
