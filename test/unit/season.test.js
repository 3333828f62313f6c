import { spawnSync } from "node:child_process";
import { playSeason } from "../season/season.js";
import { scratchFolder } from "../support/phone.js";

const play = (...args) =>
  spawnSync(process.execPath, ["test/season/run.js", "--weeks", "3", ...args], {
    encoding: "utf8",
  });

test.each([
  [
    ["--seed", "1"],
    ["totals", "plan", "follow-up", "next survey"],
  ],
  [["--seed", "2", "--csv-only"], ["totals"]],
])("a short season with %j agrees with its model", (args, lines) => {
  const { status, stdout, stderr } = play(...args);
  expect([status, stderr]).toEqual([0, ""]);
  expect(stdout.match(/^[^:]+(?=: [1-9].*, 0 differences$)/gm)).toEqual(lines);
});

const PLANTED = {
  "an Accept all that also drops the missing": [
    ({ decisions }) => (decisions.acceptAll = () => decisions.accept({})),
    /dropped a real child/,
  ],
  "an Accept all that keeps the old versions": [
    ({ decisions }) => (decisions.acceptAll = () => decisions.decline({ kind: "changed" })),
    /correction/,
  ],
  "removals that are never asked about": [
    ({ decisions }) =>
      (decisions.acceptAll = () =>
        decisions.decline({ kind: "removed" }).then(() => decisions.accept({ kind: "changed" }))),
    /not asked|not told/,
  ],
};

test.each(Object.keys(PLANTED))("the season catches %s", async (fault) => {
  const [tamper, finding] = PLANTED[fault];
  const difference = await playSeason({
    folder: scratchFolder(),
    seed: 3,
    weeks: 4,
    isCsvOnly: true,
    tamper,
    print() {},
  });
  expect(difference?.message).toMatch(finding);
});
