import fs from "node:fs";
import { createServices } from "../../src/services/index.js";
import { injectFaults } from "../stand-ins/faults.js";

/** The paths of all files under a folder. */
export const filesUnder = (folder) =>
  fs
    .readdirSync(folder, { recursive: true })
    .map((name) => `${folder}/${name}`)
    .filter((path) => fs.statSync(path).isFile());

/** The names of everything that the app has on the phone. */
export const everythingOn = ({ folder, device }) => [
  ...filesUnder(folder),
  ...device.secrets.entries.keys(),
  ...device.settings.entries.keys(),
];

/** Lets a `{ folder, device, services }` that has not started yet fail, be killed and start again. */
export function makeFallible(phone) {
  const { device } = phone;
  const faults = injectFaults(device);

  /** Closing rolls a transaction back, which a killed app cannot do, so its files are put back. */
  async function kill() {
    const midWrite = filesUnder(device.files.documentsDir)
      .filter((path) => path.endsWith("-journal"))
      .flatMap((journal) => [journal, journal.replace(/-journal$/, "")])
      .filter((path) => fs.existsSync(path))
      .map((path) => [path, fs.readFileSync(path)]);
    phone.services.autosave.dropAll();
    await faults.closeHandles();
    for (const [path, bytes] of midWrite) fs.writeFileSync(path, bytes);
    phone.services = createServices(device);
  }

  return Object.assign(phone, {
    faults,
    kill,

    async restart() {
      await kill();
      return phone.services.session.start();
    },

    async pick(name, content) {
      device.filePicker.willPick([{ name, content }]);
      return (await device.filePicker.pick())[0];
    },
  });
}
