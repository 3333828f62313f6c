import { startBrowser } from "../test/support/browser.js";
import buildSite from "../test/support/buildSite.js";
import { untilStill } from "../test/support/layout.js";
import { TOURS } from "../test/support/tours.js";

const FOLDER = "docs/pictures";
const IN_THE_DOCS = [
  "home",
  "household",
  "child",
  "export",
  "report",
  "compile",
  "file-result",
  "changes",
  "coverage",
  "child-record",
  "door",
];

buildSite();
const browser = await startBrowser();
try {
  for (const { path, walk } of TOURS) {
    const user = await browser.openPhone({ path, deviceScaleFactor: 1.5 });
    await walk(user, async (stop) => {
      if (!IN_THE_DOCS.includes(stop)) return;
      await user.page.evaluate(untilStill);
      await user.page.screenshot({ path: `${FOLDER}/${stop}.png` });
      console.log(`${FOLDER}/${stop}.png`);
    });
  }
} finally {
  await browser.close();
}
