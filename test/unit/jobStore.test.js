import { createJobStore } from "../../src/store/job.store.js";

test("a job's cover changes only when its percentage or its words do", async () => {
  const session = { getState: () => ({ untilUnlocked: async () => {} }) };
  const jobs = createJobStore(
    session,
    { appState: { keepAwake: async () => {} } },
    { getState: () => ({}) },
  );
  const shown = [];
  jobs.subscribe(({ running }) => shown.push(running && [running.percent, running.detail]));
  await jobs.getState().run("Working", async ({ onProgress }) => {
    for (let done = 0; done < 25; done++) onProgress({ done, total: 1000 });
    onProgress({ done: 25, total: 1000, detail: "File 2 of 2" });
  });
  expect(shown).toEqual([[0, undefined], [1, undefined], [2, undefined], [2, "File 2 of 2"], null]);
});
