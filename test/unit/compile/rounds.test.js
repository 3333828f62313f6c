import fs from "node:fs";
import { newOfficer } from "./officer.js";

const FOLDER = "test/fixtures/rounds";
const ROUNDS = Object.entries(JSON.parse(fs.readFileSync(`${FOLDER}/expected.json`, "utf8")));

test.each(ROUNDS)("%s", async (round, { picks, waiting = {}, totalsOnceAccepted }) => {
  const officer = await newOfficer();
  const { compile, decisions, device, possibleDuplicates } = officer;
  for (const { at, files } of picks) {
    device.clock.set(at);
    await officer.pick(
      files.map((name) => ({ name, content: fs.readFileSync(`${FOLDER}/${round}/${name}`) })),
    );
  }
  expect({
    ...(await decisions.waiting()),
    possibleDuplicates: await possibleDuplicates.openCount(),
  }).toMatchObject(waiting);

  await decisions.acceptAll();
  await decisions.accept({ kind: "missing" });
  const totals = (await compile.blocks()).map(
    ({ block, enrolled, dropout, neverEnrolled, specialNeeds }) => [
      block.toLowerCase(),
      { enrolled, dropout, neverEnrolled, specialNeeds },
    ],
  );
  expect(Object.fromEntries(totals)).toEqual(totalsOnceAccepted);
  expect(await decisions.waiting()).toMatchObject({ changed: 0, removed: 0, missing: 0 });
});
