import axe from "axe-core";
import { browserForTests } from "../support/browserSuite.js";
import { atSize, layoutFaults, SIZES, untilStill } from "../support/layout.js";
import { TOURS } from "../support/tours.js";

const browser = browserForTests();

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

test.each([
  [
    "surveyor",
    [
      /not exported for 3 days/,
      /^Out of school: /,
      /^Enrolled: /,
      /^Dropout: /,
      /^Never enrolled: /,
      /^Special needs: /,
      /^Draft: /,
      /^Completed: /,
      /^Exported: /,
      "New household",
      "Report",
    ],
  ],
  [
    "officer",
    [
      /^Out of school: /,
      /^All children: /,
      /^Special needs: /,
      /changed record/,
      /removed by the sender/,
      /counted twice/,
      "Import files",
      "Report",
    ],
  ],
])("at 360 × 740 the %s sees what matters without scrolling", async (role, names) => {
  const user = await browser.openDemo(role);
  for (const name of names) await user.seeControl(name);
  const isUncovered = (node) => {
    const { left, width, bottom } = node.getBoundingClientRect();
    return node.contains(document.elementFromPoint(left + width / 2, bottom - 2));
  };
  for (const name of names)
    expect([name, await user.control(name).evaluate(isUncovered)]).toEqual([name, true]);
});

test("a grid scrolls sideways under its first column", async () => {
  const user = await browser.openDemo("officer");
  const grid = user.page.getByRole("group", { name: "Blocks" });
  const leftOf = async (text) =>
    Math.round((await grid.getByText(text, { exact: true }).boundingBox()).x);
  const before = [await leftOf("Hura"), await leftOf("Rate")];
  await grid.evaluate((node) => (node.scrollLeft = 120));
  await user.page.evaluate(untilStill);
  expect([await leftOf("Hura"), await leftOf("Rate")]).toEqual([before[0], before[1] - 120]);
});
