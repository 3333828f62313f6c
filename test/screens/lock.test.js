import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";
import { TEST_PIN } from "../../dev/logins.js";
import { ROUTES } from "../../src/config/routes.js";
import { enterPin, fill } from "../support/flows.js";
import { openApp, startApp } from "../support/screenUser.js";
import { fileOf, householdsLike, surveyorWith } from "../support/seeded.js";

const SURVEYED = {
  state: "draft",
  headName: "Surveyed Head",
  children: [{ name: "Surveyed Child" }],
};
const RECEIVED = {
  headName: "Received Head",
  surveyorName: "Received Sender",
  children: [{ name: "Received Child" }],
};

/** All that is mounted, in view or not, as a screen reader could reach it. */
const mounted = (pattern) => {
  const everywhere = { includeHiddenElements: true };
  return [screen.queryAllByText, screen.queryAllByLabelText, screen.queryAllByDisplayValue].flatMap(
    (find) => find(pattern, everywhere),
  ).length;
};

async function followEveryLink(user, [household], check) {
  for (const pathname of Object.values(ROUTES)) {
    const id = pathname === ROUTES.householdForm ? household.id : household.children[0].id;
    await act(async () =>
      router.push({ pathname, params: { id, householdId: household.id, seq: 1, reason: "" } }),
    );
    await user.wait(0);
    check(pathname);
    await user.pressBackButton();
    check(pathname);
  }
}

test("five minutes away locks the app, and then no link or back button shows any data", async () => {
  const phone = await surveyorWith([SURVEYED]);
  const user = await openApp(phone);
  await user.tap(/^Continue/);
  await user.tap("Delete household");
  await user.leaveApp(() => user.wait(5 * 60_000 - 1));
  expect(mounted(/Surveyed/)).toBeGreaterThan(2);

  await user.leaveApp(() => user.wait(5 * 60_000));
  await user.see("Enter your PIN");
  await followEveryLink(user, phone.households, (route) =>
    expect([route, mounted(/Surveyed|Anima|Hura/)]).toEqual([route, 0]),
  );
});

test("a cold start from a link asks for the PIN, and then leads to Home", async () => {
  const phone = await surveyorWith([SURVEYED]);
  const user = await startApp(phone, `${ROUTES.householdForm}?id=${phone.households[0].id}`);
  await user.see("Enter your PIN");
  expect(mounted(/Surveyed/)).toBe(0);
  expect((await user.input("PIN")).props.secureTextEntry).toBe(true);

  await enterPin(user, TEST_PIN);
  await user.see("Namaste");
});

test("changing the role takes the PIN and deletes nothing, and no link shows the other role's data", async () => {
  const phone = await surveyorWith([SURVEYED]);
  const user = await openApp(phone);
  async function become(Role) {
    for (const name of ["Settings", /^Edit profile/]) await user.tap(name);
    await fill(user, { Role, PIN: "0000", Save: true });
    await user.see("Wrong PIN. 4 tries left.");
    await fill(user, { PIN: TEST_PIN, Save: true });
    await user.see(`${Role} · Assistant teacher`);
  }

  await become("Compiling officer");
  await followEveryLink(user, phone.households, (route) =>
    expect([route, mounted(/Surveyed [HC]/)]).toEqual([route, 0]),
  );
  await user.pickFiles("Import files", [fileOf(householdsLike([RECEIVED]))]);
  await user.tap("Back");

  await become("Surveyor");
  await user.seeControl(/Surveyed Head/);
  await followEveryLink(user, phone.households, (route) =>
    expect([route, mounted(/Received [HCS]/)]).toEqual([route, 0]),
  );
});

test("the wait starts again after a restart, whatever the clock is set to", async () => {
  const phone = await surveyorWith([]);
  let user = await startApp(phone);
  for (let attempt = 1; attempt <= 5; attempt++) await enterPin(user, "0000");

  for (const time of ["2028-01-05T10:32:00+05:30", "2020-01-05T10:32:00+05:30"]) {
    await user.wait(30_000);
    phone.device.clock.set(time);
    user = await startApp(phone);
    await user.see("Try again in 60 s.");
  }
});
