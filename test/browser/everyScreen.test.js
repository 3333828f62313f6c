import axe from "axe-core";
import { startBrowser } from "../support/browser.js";
import { atSize, layoutFaults, SIZES, untilStill } from "../support/layout.js";
import { TOURS } from "../support/tours.js";

let browser;
beforeAll(async () => (browser = await startBrowser()));
afterAll(() => browser.close());

async function seriousViolations(page) {
  if (!(await page.evaluate("Boolean(window.axe)"))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate("axe.run({ resultTypes: ['violations'] })");
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

test.each(TOURS)(
  "axe finds nothing serious, and the layout holds at every size: $name",
  async ({ path, walk }) => {
    const user = await browser.openPhone({ path });
    const { page, problems } = user;

    await walk(user, async (stop) => {
      await page.getByLabel("Loading").first().waitFor({ state: "hidden" });
      await page.evaluate(untilStill);
      const note = (where) => (fault) => problems.push(`${stop}, ${where}: ${fault}`);
      (await seriousViolations(page)).forEach(note("axe"));
      for (const size of SIZES)
        (await atSize(page, size, () => page.evaluate(layoutFaults))).forEach(note(size.name));
    });

    expect(problems).toEqual([]);
  },
  600_000,
);
