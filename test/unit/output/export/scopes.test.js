import { phoneOf } from "../../../support/phone.js";
import {
  cellsOf,
  CHILD,
  columnOf,
  edit,
  exportOf,
  FIRST_PAGE,
  record,
  stateOf,
  workbookOf,
} from "./exporting.js";

let phone;
beforeEach(async () => {
  phone = await phoneOf("surveyor");
});

describe("Finalise", () => {
  test("writes 5 rows and a summary, locks both households and logs 2/5", async () => {
    const ids = [
      await record(phone, { children: [{}, {}] }),
      await record(phone, { children: [{}, {}, {}] }),
    ];

    const file = await exportOf(phone, { format: "xlsx", scope: "new", finalise: true });

    expect(cellsOf(file)).toHaveLength(6);
    expect(workbookOf(file).SheetNames).toEqual(["Children", "Summary", "Details", "About"]);
    expect(await phone.services.exports.history(FIRST_PAGE)).toMatchObject([
      {
        format: "xlsx",
        scope: "new",
        fileName: file.fileName,
        householdCount: 2,
        childCount: 5,
        finalised: true,
        createdAt: "2027-01-05T10:32:00+05:30",
      },
    ]);
    for (const id of ids) {
      expect(await stateOf(phone, id)).toBe("exported");
      await expect(edit(phone, id, { village: "Rakhera" })).rejects.toThrow("locked");
      await expect(phone.services.households.reset(id)).rejects.toThrow("locked");
      await expect(phone.services.households.remove(id)).rejects.toThrow("locked");
    }
  });

  test("never locks a draft", async () => {
    const id = await record(phone, { isDraft: true });
    await exportOf(phone, { finalise: true });
    expect(await stateOf(phone, id)).toBe("draft");
  });

  test("locks only what the file holds", async () => {
    const yesterdays = await record(phone);
    phone.device.clock.set("2027-01-06T09:00:00+05:30");
    const todays = await record(phone);

    await exportOf(phone, {
      scope: "range",
      fromDate: "2027-01-06",
      toDate: "2027-01-06",
      finalise: true,
    });

    expect(await stateOf(phone, yesterdays)).toBe("completed");
    expect(await stateOf(phone, todays)).toBe("exported");
  });
});

test("not yet exported offers a household again until it is finalised", async () => {
  const id = await record(phone);
  await record(phone, { isDraft: true });

  for (const finalise of [undefined, false, true])
    expect(columnOf(await exportOf(phone, { scope: "new", finalise }), "HouseholdID")).toEqual([
      id,
    ]);

  await expect(exportOf(phone, { scope: "new" })).rejects.toThrow(/^Nothing to export\.$/);
  expect(await phone.services.exports.history(FIRST_PAGE)).toHaveLength(3);
});

test("all records holds every state's saved children, and no half-typed one", async () => {
  await record(phone, { children: [{ name: "Locked" }] });
  await exportOf(phone, { finalise: true });
  const householdId = await record(phone, { isDraft: true, children: [{ name: "Saved" }] });
  await phone.services.children.keepUnfinished(
    { householdId, id: "half" },
    { ...CHILD, name: "Half" },
  );
  await record(phone, { isDraft: true, children: [] });
  await record(phone, { children: [{ name: "Completed" }] });

  const file = await exportOf(phone);

  expect(columnOf(file, "ChildName")).toEqual(["Locked", "Saved", "Completed"]);
  expect(columnOf(file, "SurveyedAt").map(Boolean)).toEqual([true, false, true]);
  expect(file).toMatchObject({ householdCount: 3, childCount: 3 });
});

test("a child added later stands with its household", async () => {
  const first = await record(phone);
  const second = await record(phone);
  await phone.services.children.save({ householdId: first, id: "late" }, CHILD);

  expect(columnOf(await exportOf(phone), "HouseholdID")).toEqual([first, first, second]);
});

describe("a date range", () => {
  const range = { scope: "range", fromDate: "2027-01-05", toDate: "2027-01-06" };

  test.each(["+05:30", "-08:00", "+14:00"])("takes whole local days at %s", async (zone) => {
    const times = [
      "04T23:59:59",
      "05T00:00:00",
      "05T00:30:00",
      "06T23:59:59",
      "07T00:00:00",
      "07T00:30:00",
    ].map((time) => `2027-01-${time}${zone}`);
    for (const time of times) {
      phone.device.clock.set(time);
      await record(phone);
    }
    phone.device.clock.set("2027-02-01T12:00:00+01:00");

    expect(columnOf(await exportOf(phone, range), "SurveyedAt")).toEqual(times.slice(1, 4));
    expect(await phone.services.exports.history(FIRST_PAGE)).toMatchObject([range]);
  });

  test("goes by the day of completion, and takes no draft", async () => {
    await record(phone, { isDraft: true });
    const id = await record(phone, { isDraft: true });
    phone.device.clock.set("2027-01-07T08:00:00+05:30");
    await phone.services.households.complete(id);

    await expect(exportOf(phone, range)).rejects.toThrow("Nothing to export.");
    expect(
      columnOf(await exportOf(phone, { ...range, toDate: "2027-01-07" }), "HouseholdID"),
    ).toEqual([id]);
  });

  test("is neither applied nor logged under another scope", async () => {
    await record(phone);
    await exportOf(phone, { scope: "new", fromDate: "2026-01-01", toDate: "2026-01-01" });
    expect(await phone.services.exports.history(FIRST_PAGE)).toMatchObject([
      { childCount: 1, fromDate: null, toDate: null },
    ]);
  });
});

test("a 19th birthday after the survey blocks nothing and changes no age", async () => {
  await record(phone, { children: [{ dob: "06/01/2008" }] });
  phone.device.clock.set("2027-03-01T10:00:00+05:30");
  expect(columnOf(await exportOf(phone, { finalise: true }), "Age")).toEqual(["18"]);
});

describe("Export again", () => {
  async function repeatLatest(format) {
    const [latest] = await phone.services.exports.history(FIRST_PAGE);
    return phone.services.exports.again(latest.id, { format });
  }

  test("gives a finalised export's rows in either format", async () => {
    await record(phone, { children: [{}, {}] });
    const first = await exportOf(phone, { scope: "new", finalise: true });
    await record(phone);

    expect(cellsOf(await repeatLatest("xlsx"))).toEqual(cellsOf(first));
    expect(cellsOf(await repeatLatest("csv"))).toEqual(cellsOf(first));
    expect(await phone.services.exports.history(FIRST_PAGE)).toMatchObject([
      { format: "csv", finalised: false, childCount: 2 },
      { format: "xlsx", finalised: false, childCount: 2 },
      { format: "csv", finalised: true, childCount: 2 },
    ]);
  });

  test("takes those households as they now stand", async () => {
    const [edited, deleted] = [await record(phone), await record(phone)];
    await exportOf(phone, { scope: "new" });
    await edit(phone, edited, { village: "Rakhera" });
    await phone.services.households.remove(deleted);
    await record(phone);

    expect(columnOf(await repeatLatest("csv"), "Village")).toEqual(["Rakhera"]);

    await phone.services.households.remove(edited);
    await expect(repeatLatest("csv")).rejects.toThrow("Nothing to export.");
  });

  test("says so when the export is unknown", async () => {
    await expect(phone.services.exports.again("gone", { format: "csv" })).rejects.toMatchObject({
      code: "not_found",
    });
  });
});
