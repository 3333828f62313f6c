import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { setUpLogin, TEST_LOGINS } from "../../dev/logins.js";
import { createServices } from "../../src/services/index.js";
import { createNodeDevice } from "../stand-ins/node/index.js";
import { refuseQuadraticQueries } from "./queryPlans.js";

export const NOW = "2027-01-05T10:32:00+05:30";

const root = fs.mkdtempSync(path.join(os.tmpdir(), "dehleez-test-"));
afterAll(() => fs.rmSync(root, { recursive: true, force: true }));

/** An empty folder that goes when the test file ends. */
export const scratchFolder = () => fs.mkdtempSync(path.join(root, "scratch-"));

/** A phone with the app just installed. */
export function freshPhone({ now = NOW } = {}) {
  const folder = scratchFolder();
  const device = createNodeDevice({ folder, now });
  refuseQuadraticQueries(device.database);
  return { folder, device, services: createServices(device) };
}

/** A phone past first run, as "surveyor" or "officer", with its database open. */
export async function phoneOf(role, { now, profile, area } = {}) {
  const phone = freshPhone({ now });
  const login = TEST_LOGINS[role];
  await setUpLogin(phone.services, {
    profile: { ...login.profile, ...profile },
    area: area ?? login.area,
  });
  return phone;
}

/** Picks `[{ name, content }]` together, and gives their results in the order they went in. */
export async function importFiles(
  { device, services: { imports, receivedFiles } },
  files,
  progress,
) {
  device.filePicker.willPick(files);
  const added = await imports.addPicked(await imports.pick(), progress);
  return Promise.all(added.map(receivedFiles.get));
}
