import * as XLSX from "xlsx";
import { browserForTests } from "../support/browserSuite.js";
import { fill, tapAll } from "../support/flows.js";
import { OFFICE_SHEET } from "../support/officeSheet.js";

const { openDemo } = browserForTests();
let user;
beforeEach(async () => {
  user = await openDemo("surveyor&households=12");
});
const fileAfter = (...taps) => user.receive(() => tapAll(user, ...taps));

test("an export is saved to a folder, made again, and finalised later", async () => {
  await fileAfter("Export", "Save to a folder");
  await user.see(/^✓ File made and saved: 6 households/);
  expect((await fileAfter("Export again", /^CSV, /)).name).toMatch(/\.csv$/);
  await fileAfter("Finalise this export", "Finalise");
  await user.tap("Back");
  await user.seeControl("Exported: 10");
});

test("households are moved, the block follows, and a form is reset, marked and deleted", async () => {
  await fill(user, { Settings: true, "Move households": true, Block: "Para" });
  await tapAll(user, "Choose all 8", "Move 8 households", "Move", "Use Para", "Back", "Back");
  await user.see("Para block, Purulia district");
  await user.seeControl("Completed: 6");

  await tapAll(user, /^Continue/, "Reset form", "Reset");
  await user.see("Children (0)");
  await fill(user, {
    "Household number": "99",
    "Nobody home, refused, no children?": true,
    "What happened": "Refused",
    "Mark this house": true,
    Done: true,
  });
  await tapAll(user, "2 houses to visit again", /No\. 99/, "Delete household", "Delete");
  await user.seeControl("All 11");
});

test("the report goes out as a workbook, as pages to sign, and to the printer", async () => {
  await user.tap("Report");
  const { SheetNames } = XLSX.read(
    (await fileAfter("Share or print", /^All tables/, "Share as Excel (xlsx)")).content,
  );
  expect(SheetNames).toContain("Villages");
  for (const page of [/^All tables/, "One-page summary"])
    expect(String((await fileAfter("Share or print", page, "Share as PDF")).content)).toContain(
      "Signature",
    );
  await user.page.evaluate(() =>
    new MutationObserver(
      () => (window.printed ??= document.querySelector("iframe")?.srcdoc),
    ).observe(document.body, { childList: true }),
  );
  await tapAll(user, "Share or print", "Village register", /^Dubra, Hura$/, "Print");
  await user.page.waitForFunction(() => window.printed?.includes("Village education register"));
  await user.tap("Show every day as a table");
  await user.see("7 Jan 2027");
  expect(
    String((await fileAfter(/^Enrolled: /, "Share this list", "Share as CSV")).content),
  ).toContain("FollowUpDate");
});

test("a plan's villages are picked from Settings, picked again and removed, and a shared file is discarded", async () => {
  await tapAll(user, "Settings", "Plan");
  await user.pickFiles("Choose the file", [{ name: "plan.csv", content: OFFICE_SHEET }]);
  await tapAll(user, "Pick villages", "Dubra, Hura", "Take 1 village");
  await user.seeControl(/^Dubra: \d of 120 doors/);
  await tapAll(user, "Settings", "Plan", "Choose again", /^Biplab Gorai/);
  await user.seeControl("Ladurka: 0 of 45 doors");
  await tapAll(user, "Settings", "Plan", "Remove the plan", "Remove", "Back", "Back");
  await user.shareToApp([{ name: "plan.csv", content: OFFICE_SHEET }]);
  await user.tap("Discard");
  await user.see("Namaste");
  await user.seeNo("Your villages");
});

test("a birth date is picked or given as an age, and a child and a mark are taken away again", async () => {
  await tapAll(user, "1 house to visit again", /Nobody home$/, /^Nobody home: /, "Remove the mark");
  await user.seeControl("Nobody home, refused, no children?");
  await tapAll(user, "Add child", "Pick from a calendar");
  await user.page.locator("input[type=date]").fill("2016-02-29");
  await user.page.getByRole("button", { name: "OK" }).tap();
  await user.see("Age: 10 years");
  await fill(user, { "Date not known": true, "Age in years": "8", "Use this age": true });
  await user.see("Age: 8 years");
  await tapAll(user, "Back", "Discard No name yet", "Discard");
  await user.seeNo("Unfinished");

  const count = Number(
    (await user.page.getByText(/^Children \(\d\)$/).textContent()).replace(/\D/g, ""),
  );
  await tapAll(user, /ale · \d+ year/, "Delete child", "Delete");
  await user.see(`Children (${count - 1})`);
});

test("a typed block is met with the listed one that it is like", async () => {
  await tapAll(user, /Change area$/, /^Block: /, "Not listed? Type it");
  await fill(user, { "Block name": "Para Block", "Use this name": true });
  await user.see("Did you mean Para?");
  await tapAll(user, "Use Para", "Save area", "Change area");
  await user.see("Para block, Purulia district");
});
