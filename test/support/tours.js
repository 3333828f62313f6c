import { TEST_PIN } from "../../dev/logins.js";
import { aChild, enterPin, fill, startHousehold, unlock } from "./flows.js";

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
  await user.pickFiles("Choose the file", [{ name: "backup.dehleez", content: "not a backup" }]);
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
  await visit("households-empty", ["Households"], "Back");
  await visit("report-empty", ["Report"], "Back");
  await visit("export-nothing", ["Export", "Export and share"], "OK", "Back");

  await visit("settings", ["Settings"]);
  await visit("profile", [/^Edit profile/, "Compiling officer"], "Back");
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
  await visit("households-village", ["Village: All"], "Close");
  await visit("household-view", [/^Exported \d/, /No\. 17 /], "Back", "Back");
  await user.tap("Move households");
  await fill(user, { Block: "Para" });
  await visit("move", [/^Choose all/], "Back");
  await visit("children", [/^Out of school: /]);
  await visit("children-share", ["Share this list"], "Close");
  await visit("child-record", [/ years, /], "Back", "Back");
  await visit("report", ["Report"]);
  await visit("report-villages", ["Village register"], "Close", "Back");
  await visit("export", ["Export"]);
  await user.receive(() => user.tap("Export and share"));
  await visit("export-range", ["Date range", /^Finalise/]);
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

async function officer(user, stop) {
  const { visit } = guide(user, stop);
  await unlock(user);
  await stop("compile");
  await visit("files", ["Files received"]);
  await visit("file-result", [/^Farida Khatun/], "Back", "Back");
  await visit("changes", [/changed record/], "Back");
  await visit("gone", [/gone from a household/], /^Leave out: /, "Back");
  await visit("left-out", ["Left out"], "Back");
  await visit("pairs", ["Same child twice"]);
  await visit("pairs-decided", ["Count only the first", "Decided"], "Back");
  await visit("reporters", ["Who has reported"], "Back");
  await visit("blocks", ["Blocks"]);
  await visit("blocks-merged", ["Same as another block: Hurra", "Hura, Purulia"], "Back");
  await visit("officer-children", [/^Hura, Dropout: /]);
  await visit("officer-record", [/ years, /, "Leave out this child"], "Cancel", "Back", "Back");
  await visit("officer-report", ["Report"], "Back");
  await visit("officer-export", ["Export"]);
  await visit("officer-export-open", ["Export and share"], "Close", "Back");
  await user.pickFiles(
    "Import CSV files",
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
  { name: "officer", path: "/?start=officer", walk: officer },
];
