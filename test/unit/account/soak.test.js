import { spawnSync } from "node:child_process";
import { soak } from "../../soak/soak.js";
import { scratchFolder } from "../../support/phone.js";

const runCommand = (...args) =>
  spawnSync(process.execPath, ["test/soak/run.js", ...args], { encoding: "utf8" });

test("a short soak loses nothing, and its last line gives the counts", () => {
  const { status, stdout, stderr } = runCommand("--seed", "7", "--interruptions", "400");
  expect(stderr).toBe("");
  expect(status).toBe(0);
  const lastLine = stdout.trim().split("\n").at(-1);
  expect(lastLine).toMatch(/^seed 7: 40\d interruptions \(.+\) in \d+ steps, 0 lost$/);
  for (const kind of ["throw", "full disk", "half-written", "killed"])
    expect(lastLine).toContain(kind);
});

test("a soak of no interruptions is refused, not passed", () => {
  expect(runCommand("--interruptions", "none").status).toBe(2);
});

// Each makes the device act as if the app lacked one safeguard.
const PLANTED = {
  "writes without a transaction": [
    ({ args, proceed }) => (/BEGIN IMMEDIATE$|^COMMIT$/.test(args[0]) ? null : proceed()),
    /deep-equal/,
  ],
  "a write whose failure goes unnoticed": [
    ({ name, proceed }) => (name === "connection.run" ? proceed().catch(() => ({})) : proceed()),
    /deep-equal|damaged/,
  ],
  "an export that is locked without its file": [
    ({ name, args, proceed }) =>
      name === "files.move" && /survey_/.test(args[1]) ? null : proceed(),
    /without its file/,
  ],
  "a wipe that leaves a key": [
    ({ name, args, proceed }) =>
      name === "secrets.remove" && /^key-/.test(args[0]) ? null : proceed(),
    /wipe left something/,
  ],
};

test.each(Object.keys(PLANTED))("the soak catches %s", async (fault) => {
  const [interceptor, finding] = PLANTED[fault];
  const tamper = ({ faults }) => faults.intercept(interceptor);
  const { loss } = await soak({ folder: scratchFolder(), seed: 1, interruptions: 1000, tamper });
  expect(loss?.message).toMatch(finding);
});
