import { PHONE_SIZE } from "../support/browser.js";
import { browserForTests } from "../support/browserSuite.js";
import { untilStill } from "../support/layout.js";

const browser = browserForTests();
let user, page;
beforeEach(async () => {
  user = await browser.openDemo("surveyor&households=200");
  ({ page } = user);
  await user.tap("Households");
});

const focused = () => page.evaluate(() => document.activeElement.ariaLabel);
const listedNumbers = async () =>
  (
    await page
      .getByText(/^No\. \d+ · /)
      .filter({ visible: true })
      .allTextContents()
  ).map((text) => parseInt(text.slice(4)));

/** Waits until the element is what a finger would touch at its own lower edge. */
const seeUncovered = async (locator) =>
  page.waitForFunction(
    (node) => {
      const { left, bottom } = node.getBoundingClientRect();
      return document.elementFromPoint(left + 20, bottom - 3) === node;
    },
    await locator.elementHandle(),
  );

test("a swipe deletes a household after a question, and does not open it", async () => {
  const card = user.control(/No\. 199 /);
  await card.hover();
  const { y } = await card.boundingBox();
  await page.mouse.move(300, y + 30);
  await page.mouse.down();
  await page.mouse.move(100, y + 30, { steps: 12 });
  await page.mouse.up();
  await user.tap("Delete");

  await user.seeControl("All 199");
  expect(await listedNumbers()).not.toContain(199);
});

test("the list draws only what is in view, pages to its end, and sorts 2 before 10", async () => {
  await user.tap("Sort by number");
  await user.seeControl(/No\. 2 /);
  const topOf = async (number) =>
    (await user.control(new RegExp(`No\\. ${number} `)).boundingBox()).y;
  await page.mouse.move(180, 500);
  await expect(topOf(1)).resolves.toBeLessThan(await topOf(2));

  while (!(await listedNumbers()).includes(200)) await page.mouse.wheel(0, 900);
  expect((await listedNumbers()).length).toBeLessThan(40);
});

test("Next walks through the fields, and each stays above the keyboard with its error", async () => {
  await user.tap("New household");
  await user.input("Village or ward").tap();
  // What an open keyboard leaves of the screen.
  await page.setViewportSize({ ...PHONE_SIZE, height: 420 });
  for (const next of ["Habitation", "Household number", "Head of household", "Number of members"]) {
    await page.keyboard.press("Enter");
    expect(await focused()).toBe(next);
    await seeUncovered(user.input(next));
  }
  await page.keyboard.type("31");
  await seeUncovered(page.getByText("A number from 1 to 30"));
});

test("a refused save scrolls to the first error", async () => {
  await user.tap("New household");
  await user.control("Reset form").scrollIntoViewIfNeeded();
  await user.tap("Mark complete");
  await seeUncovered(page.getByText("Enter the village or ward"));
});

test("a picker's list is drawn when it opens; focus goes into it and comes back", async () => {
  await user.tap("New household");
  await user.control("Mother tongue: Choose").focus();
  expect(await page.getByText("Assamese").count()).toBe(0);
  await page.keyboard.press("Enter");
  await user.see("Assamese");
  await page.getByRole("dialog", { name: "Mother tongue" }).locator(":focus").waitFor();

  await page.keyboard.press("Escape");
  await user.seeNo("Assamese");
  expect(await focused()).toBe("Mother tongue: Choose");
});

test("SheetJS, the area list and the print code load only when first used", async () => {
  const loaded = () =>
    page.evaluate(() =>
      performance
        .getEntriesByType("resource")
        .flatMap(({ name }) => /(\w+)-\w+\.js$/.exec(name)?.[1] ?? []),
    );
  const newlyLoadedBy = async (act) => {
    const before = await loaded();
    await act();
    return (await loaded()).slice(before.length);
  };
  const shareAs = (format) => () =>
    user.receive(() => user.tap("Share this list").then(() => user.tap(format)));

  await user.tap("Children");
  expect(await newlyLoadedBy(shareAs("Share as Excel (xlsx)"))).toContain("writeWorkbook");
  expect(await newlyLoadedBy(shareAs("Share as PDF"))).toHaveLength(1);
  for (const name of ["Home", /Change area$/]) await user.tap(name);
  expect(
    await newlyLoadedBy(() => user.tap(/^District: /).then(() => user.seeControl("Close"))),
  ).toEqual(["areaList"]);
});

test("a double tap at a person's speed does not press what the first tap brought up", async () => {
  await user.tap(/No\. 200 /);
  await user.control("Mark complete").hover();
  const { x, y } = await user.control("Mark complete").boundingBox();
  const devTools = await page.context().newCDPSession(page);
  const start = Date.now() / 1000 + 1;
  // With their own times, so that a slow machine does not make two taps of them.
  async function clickAt(timestamp) {
    for (const type of ["mousePressed", "mouseReleased"]) {
      await devTools.send("Input.dispatchMouseEvent", {
        type,
        timestamp,
        x: x + 90,
        y: y + 24,
        button: "left",
        clickCount: 1,
      });
    }
  }
  await clickAt(start);
  await user.seeControl("Next household");
  await clickAt(start + 0.22);

  await user.tap("Done");
  await user.seeControl(/No\. 200 .*Completed$/);
});

test("a digit corrected in the middle of a date stays in the middle", async () => {
  for (const name of ["New household", "Add child"]) await user.tap(name);
  await user.input("Date of birth").pressSequentially("14032017");
  for (const key of [...Array(7).fill("ArrowLeft"), "Backspace", "Backspace", "5", "Enter"])
    await page.keyboard.press(key);

  expect(await user.valueOf("Date of birth")).toBe("15/03/2017");
});

test("a list that is sorted anew starts at its top", async () => {
  await user.control(/No\. 199 /).hover();
  while (Math.min(...(await listedNumbers())) > 150) await page.mouse.wheel(0, 900);
  await user.tap("Sort by number");
  await user.seeControl(/No\. 1 /);
  await page.evaluate(untilStill);
  expect((await user.control(/No\. 1 /).boundingBox()).y).toBeGreaterThan(0);
});
