import fs from "node:fs";
import { setTimeout } from "node:timers/promises";
import { DOUBLE_TAP } from "../../src/config/limits.js";

const CONTROLS = ":is(button, [role=button], [role=radio], [role=checkbox], [role=switch])";

/** A person at the app in Chromium, with the same verbs as `screenUser.js` so that both share `flows.js`. */
export function createBrowserUser(page) {
  // In a browser the other tabs stay drawn, under the open one.
  const inView = (locator) =>
    locator.filter({ visible: true }).and(page.locator(":not([aria-hidden=true] *)"));
  const labelled = (name, within = page) => within.getByLabel(name, { exact: true });
  // The last, since a sheet comes after the screen that it covers.
  const control = (name, within) =>
    inView(labelled(name, within).and(page.locator(CONTROLS))).last();
  const input = (label) => inView(labelled(label).and(page.locator("input"))).last();
  const withText = (text) => inView(page.getByText(text, { exact: true }));

  let last = {};
  /** No faster in one place than the app takes for a double tap. */
  async function press(locator) {
    const x = await locator.evaluate(
      (node) => node.getBoundingClientRect().left + node.offsetWidth / 2,
    );
    const isNear = Math.abs(x - last.x) < 2 * DOUBLE_TAP.distance;
    if (isNear) await setTimeout(last.time + DOUBLE_TAP.ms - Date.now());
    await locator.tap();
    last = { x, time: Date.now() };
  }
  const tap = (name) => press(control(name));

  return {
    control,
    input,
    tap,
    tapFirst: (name) => press(inView(labelled(name)).first()),

    /** Taps within the group or the sheet of that name. */
    choose: (group, name) => press(control(name, labelled(group))),
    type: (label, text) => input(label).fill(text),
    valueOf: (label) => input(label).inputValue(),
    see: (text) => withText(text).first().waitFor(),
    seeNo: (text) => withText(text).first().waitFor({ state: "detached" }),
    seeControl: (name) => control(name).waitFor(),

    /** The file that `share()` hands to the share sheet, which here is a download. */
    async receive(share) {
      const [download] = await Promise.all([page.waitForEvent("download"), share()]);
      return {
        name: download.suggestedFilename(),
        content: fs.readFileSync(await download.path()),
      };
    },

    /** Another app shares `[{ name, content }]`, which here is a drop on the page. */
    shareToApp: (files) =>
      page.evaluate(
        (dropped) => {
          const dataTransfer = new DataTransfer();
          for (const { name, bytes } of dropped)
            dataTransfer.items.add(new File([Uint8Array.from(bytes)], name));
          window.dispatchEvent(new DragEvent("drop", { dataTransfer }));
        },
        files.map(({ name, content }) => ({ name, bytes: [...Buffer.from(content)] })),
      ),

    /** Taps the control that opens the file picker, and picks `[{ name, content }]`. */
    async pickFiles(name, files) {
      const [chooser] = await Promise.all([page.waitForEvent("filechooser"), tap(name)]);
      await chooser.setFiles(
        files.map((file) => ({
          name: file.name,
          mimeType: "application/octet-stream",
          buffer: Buffer.from(file.content),
        })),
      );
    },
  };
}
