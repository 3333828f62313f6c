import { createAutosaveService } from "../../../src/services/survey/autosave.service.js";
import { diskFullError } from "../../../src/utils/errors.js";

jest.useFakeTimers();
const pass = jest.advanceTimersByTimeAsync;

let autosave, saved, isFull;
beforeEach(() => {
  [autosave, saved, isFull] = [createAutosaveService(), [], false];
});
afterEach(() => autosave.dropAll());

const type = (text, subject = { id: "house" }) =>
  autosave.schedule(subject, async () => {
    if (isFull) throw diskFullError();
    saved.push(text);
  });

test("saves the last thing typed, a second after typing stops", async () => {
  const seen = [];
  autosave.subscribe(() => seen.push(autosave.state().status));
  type("R");
  await pass(999);
  type("Ru");
  await pass(999);
  expect(saved).toEqual([]);
  await pass(1);
  expect(saved).toEqual(["Ru"]);
  expect(seen).toEqual(["waiting", "saved"]);
  expect(jest.getTimerCount()).toBe(0);
});

test("saves every 10 s while typing never stops", async () => {
  for (let at = 0; at < 25_000; at += 500) {
    type(at);
    await pass(500);
  }
  expect(saved).toEqual([9500, 19_500]);
});

test("what is typed during a slow save is saved after it", async () => {
  autosave.schedule({ id: "house" }, () => new Promise((resolve) => setTimeout(resolve, 500)));
  await pass(1200);
  type("newer");
  await pass(300);
  expect(autosave.state().status).toBe("waiting");
  await pass(700);
  expect(saved).toEqual(["newer"]);
});

test("a failed save is shown until a retry has stored the latest typing", async () => {
  isFull = true;
  type("R");
  await expect(autosave.flush()).rejects.toMatchObject({ code: "disk_full" });
  type("Ru");
  expect(autosave.state()).toMatchObject({ status: "failed", error: { code: "disk_full" } });
  await pass(60_000);
  isFull = false;
  await pass(5000);
  expect(saved).toEqual(["Ru"]);
  expect(autosave.state()).toEqual({ status: "saved" });
});

test("one failing save holds no other back, and dropping it ends the failure", async () => {
  autosave.schedule({ id: "broken" }, () => Promise.reject(new Error("broken")));
  type("Rupa");
  await pass(1000);
  expect([saved, autosave.state().status]).toEqual([["Rupa"], "failed"]);
  autosave.drop("broken");
  expect([autosave.state().status, jest.getTimerCount()]).toEqual(["idle", 0]);
});

test("dropping a household cancels its children's saves and nobody else's", async () => {
  type("house");
  type("its child", { id: "one", householdId: "house" });
  type("next door's child", { id: "two", householdId: "next" });
  autosave.drop("house");
  await pass(10_000);
  expect(saved).toEqual(["next door's child"]);
});
