import { TEST_PIN } from "../../dev/logins.js";
import { aChild, enterPin, fill, startHousehold, unlock } from "./flows.js";
import { OFFICE_SHEET } from "./officeSheet.js";

// Together these walk to every screen, sheet and failed state, and call `stop(name)` at each.

function guide(user, stop) {
  const tapAll = async (...names) => {
    for (const name of names) await user.tap(name);
  };
  return {
    tapAll,
    /** Taps its way there, stops, and taps its way `back`. */
    async visit(name, there, ...back) {
      await tapAll(...there);
      await stop(name);
      await tapAll(...back);
    },
  };
}

async function firstRun(user, stop) {
  const { visit, tapAll } = guide(user, stop);
  await user.see("About you");
  await stop("setup");
  await visit("setup-errors", ["Continue"]);
  await visit("restore", ["Restore a backup"]);
  await user.pickFiles("Choose the file", [
    { name: "backup.dehleez", content: Uint8Array.from({ length: 4096 }, (_, at) => at) },
  ]);
  await visit("restore-code", ["Restore"], "Back");
  await fill(user, {
    Name: "সুনীতা মাহাতো",
    Designation: "Teacher",
    Role: "Surveyor",
    PIN: TEST_PIN,
    "Confirm PIN": TEST_PIN,
  });
  await visit("area", ["Continue"]);
  await visit("area-districts", [/^District: /]);
  await visit("area-typed", ["Not listed? Type it", "Use this name"], "Close");
  await fill(user, { District: "Ranchi", Block: "Kanke" });
  await visit("home-empty", ["Save area"]);
  await visit("households-empty", ["Households"]);
  await visit("report-empty", ["Report"], "Home");
  await visit("export-nothing", ["Export", "Export and share"], "OK", "Back");

  await visit("settings", ["Settings"]);
  await visit("profile", [/^Edit profile/, "Compiling officer"], "Back", "Leave");
  await visit("change-pin", ["Change PIN"], "Back");
  await visit("about", ["About"], "Back");
  await visit("wipe", ["Wipe all data", "Wipe everything"], "Back");
  await visit("storage", ["Storage used"], "Back");

  await user.page.reload();
  await visit("forgot-pin-no-code", ["Forgot PIN"], "Back");
  await unlock(user);
  await visit("recovery-pin", [/^Make a recovery code/]);
  await user.type("PIN", TEST_PIN);
  await visit("recovery-code", ["Show the code"]);
  const code = await user.page.getByText(/^(\w{4} ){4}\w{4}$/).textContent();
  await visit("recovery-confirm", ["I have written it down"]);
  await user.type("Recovery code", code);
  await tapAll("Confirm the code", "OK");

  await user.page.reload();
  await visit("forgot-pin", ["Forgot PIN"], "Back");
  await stop("lock");
  for (const outcome of [/4 tries/, /3 tries/, /2 tries/, /1 try/, /Too many/]) {
    await enterPin(user, "0000");
    await user.see(outcome);
  }
  await stop("lockout");

  for (const fault of ["keystore", "no_cipher", "disk_full", "unreadable"]) {
    await user.page.goto(`/?fail=database.open&as=${fault}`);
    await user.see("What happened");
    await stop(`failure-${fault}`);
  }
}

async function surveyor(user, stop) {
  const { visit, tapAll } = guide(user, stop);
  await unlock(user);
  await stop("home");
  await visit("households", ["Households"]);
  await visit("households-filters", ["Filters"], "Close");
  await visit("household-view", [/^Exported \d/, /No\. 17 /], "Back", "Home");
  await tapAll("Settings", "Move households");
  await fill(user, { Block: "Para" });
  await visit("move", [/^Choose all/], "Back", "Back");
  await visit("children", [/^Out of school: /]);
  await visit("children-share", ["Share this list"], "Close");
  await visit("follow-up", [/ years, /, "Add follow-up", "Admitted", /School$/], "Save");
  await visit("child-record", [], "Back", "Back");
  await visit("report", ["Report"]);
  await visit("report-follow-up", ["Follow-up", "A period"], "Back");
  await visit("report-villages", ["Share or print", "Village register"], "Close", "Home");
  await visit("export", ["Export"]);
  await user.receive(() => user.tap("Export and share"));
  await visit("export-range", ["Date range", /^Finalise \(/]);
  await visit("export-again", ["Export again"], "Close", "Back");

  await visit("household-new", ["New household"]);
  await visit("household-errors", ["Mark complete"]);
  await visit("household-visit", ["Nobody home, refused, no children?"], "Close", "Back");
  await startHousehold(user, { "Household number": "49", "Head of household": "শ্যামল মাহাতো" }, [
    aChild("রূপা মাহাতো"),
  ]);
  await visit("child-errors", ["Add child", "Save"]);
  await visit("child-age", ["Date not known"], "Close");
  await fill(
    user,
    aChild("सुजीत", "02/07/2012", {
      "Education status": "Dropout",
      "Last class attended": "6",
      "Year of leaving": "2025",
    }),
  );
  await visit("child-reasons", [/^Reason: /], "Close");
  await fill(user, { Reason: "Family cannot afford it" });
  await stop("child");
  await visit("child-special-needs", ["Special needs", "No"]);
  await visit("household-unfinished", ["Back"]);
  await visit("household-reset", ["Reset form"], "Cancel");
  await tapAll(/Unfinished$/, "Special needs", "Save");
  await visit("household", ["Mark complete"]);
}

async function nextYear(user, stop) {
  const { visit, tapAll } = guide(user, stop);
  await unlock(user);
  await user.tap("Export");
  const workbook = await user.receive(() => user.tap("Export and share"));
  await user.tap("Back");
  await user.shareToApp([
    { name: "plan.csv", content: OFFICE_SHEET },
    workbook,
    { name: "photo.png", content: "\x00" },
  ]);
  await user.see("3 files");
  await stop("received");
  await user.tap("Open the plan");
  await user.seeControl(/^Anima Roy/);
  await stop("plan-names");
  await visit("home-plan", [/^Anima Roy/]);
  await visit("surveys", ["Settings", "Surveys"]);
  await visit("new-survey", ["Start a new survey"]);
  await fill(user, { "Survey name": "2028", PIN: TEST_PIN });
  await visit("to-confirm", ["Start the survey", /households to confirm$/]);
  await visit("door", [/, No\. \d+ · Dubra.*[23] children/], "Back", "Back");
  await tapAll("Settings", "Load households");
  await user.pickFiles("Choose the file", [workbook]);
  await user.see("What will come in");
  await stop("load");
}

async function officer(user, stop) {
  const { visit } = guide(user, stop);
  await unlock(user);
  await stop("compile");
  await visit("files", ["Files"]);
  await visit("file-result", [/^Farida Khatun/], "Back", "Compile");
  await visit("changes", [/changed record/], "Back");
  await visit("removed", [/removed by the sender/], /^Remove: /, "Back");
  await visit("duplicates", ["Same child twice"], "Count only the first", "Back");
  await visit("reporters", ["Who has reported"], "Back");
  await visit("places", ["Blocks and villages"], "Merge into Hura: Hurra", "Back");
  await visit("decisions", ["Decisions"], "Back");
  await visit("coverage", [/^Coverage/], "Back");
  await visit("plan", ["Plan"]);
  await visit("plan-village", ["Add village"], "Close", "More", "Read the office's sheet");
  await user.pickFiles("Choose the file", [{ name: "plan.csv", content: OFFICE_SHEET }]);
  await user.see("This sheet holds");
  await visit("plan-preview", [], "Back", "Back");
  await visit("officer-children", [/^Hura, Dropout: /]);
  await visit("officer-record", [/ years, /, "Leave out this child"], "Cancel", "Back", "Back");
  await visit("officer-report", ["Report"], "Compile");
  await visit("officer-export", ["Export"]);
  await visit("officer-export-open", ["Export and share"], "Close", "Back");
  await user.pickFiles(
    "Import files",
    ["notes.csv", "list.csv"].map((name) => ({ name, content: "Name,Age\r\n" })),
  );
  await user.see(/with problems/);
  await stop("files-picked");
  await user.tap(/^notes/);
  await user.see(/^Refused/);
  await stop("file-refused");
}

export const TOURS = [
  { name: "first run", path: "/", walk: firstRun },
  { name: "surveyor", path: "/?start=surveyor", walk: surveyor },
  { name: "next year", path: "/?start=surveyor&households=12", walk: nextYear },
  { name: "officer", path: "/?start=officer", walk: officer },
];
