import { browserForTests } from "../support/browserSuite.js";
import { tapAll, unlock } from "../support/flows.js";

const { openDemo } = browserForTests();

test("a failed share is offered again, a failed read is tried again, and damaged data is set aside", async () => {
  const user = await openDemo("surveyor&households=12");
  const failReads = (fault) =>
    user.page.evaluate((as) => void window.faults.failAlways("connection.all", as), fault);
  const mend = () => user.page.evaluate(() => window.faults.clear());
  await user.page.goto("/?fail=sharing.share");
  await unlock(user);
  await tapAll(user, "Export", "Export and share");
  await user.see("File made").then(mend);
  expect((await user.receive(() => user.tap("Share again"))).name).toMatch(/\.xlsx$/);

  await tapAll(user, "Back").then(failReads);
  await user.tap(/^Enrolled: /);
  await user.see("Code: lists.page ERROR").then(mend);
  await user.tap("Try again");
  await user.seeControl(/ years/);

  await failReads("unreadable");
  await tapAll(user, / years/, "Set aside and start again");
  await user.see("Dehleez has started empty");
});
