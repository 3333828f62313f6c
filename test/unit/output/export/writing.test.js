import { worksheetProblem } from "../../../../src/formats/export/worksheetLimit.js";
import { injectFaults } from "../../../stand-ins/faults.js";
import { phoneOf } from "../../../support/phone.js";
import {
  columnOf,
  exportOf,
  FIRST_PAGE,
  FORMATS,
  phoneWithSample,
  record,
  stateOf,
  textOf,
} from "./exporting.js";

const MB = 1024 * 1024;

let phone, id;
beforeEach(async () => {
  phone = await phoneOf("surveyor", { now: "2027-01-01T10:00:00+05:30" });
  id = await record(phone);
  phone.device.clock.set("2027-01-05T00:30:00+05:30");
});

const outboxOf = ({ device: { files } }) => files.list(`${files.cacheDir}outbox/`);

async function expectNothingRecorded() {
  expect(await stateOf(phone, id)).toBe("completed");
  expect(await phone.services.exports.history(FIRST_PAGE)).toEqual([]);
  expect((await phone.services.householdList.overview()).overdue).toBe(1);
}

describe.each(FORMATS)("%s", (format) => {
  const request = { format, finalise: true };

  test("is named by block, device and local time", async () => {
    const { deviceTag } = await phone.services.profile.get();
    const { fileName, uri } = await exportOf(phone, request);

    expect(deviceTag).toMatch(/^[A-Z]{6}$/);
    expect(fileName).toBe(`survey_WB-PURULIA-HURA_${deviceTag}_20270105_0030.${format}`);
    expect(uri.split("/").at(-1)).toBe(fileName);
  });

  test.each(["files.makeFolder", "files.openWriter", "writer.write", "writer.close", "files.move"])(
    "locks nothing and leaves no file when %s fails, and can be tried again",
    async (call) => {
      injectFaults(phone.device).failNext(call, "disk_full");

      await expect(exportOf(phone, request)).rejects.toMatchObject({ code: "disk_full" });

      await expectNothingRecorded();
      expect(await outboxOf(phone)).toEqual([]);
      await exportOf(phone, request);
      expect(await stateOf(phone, id)).toBe("exported");
    },
  );

  test("locks nothing when a write is lost in silence", async () => {
    injectFaults(phone.device).intercept((call) =>
      call.name === "writer.write" ? call.args[0].length : call.proceed(),
    );
    await expect(exportOf(phone, request)).rejects.toMatchObject({ code: "disk_full" });
    await expectNothingRecorded();
  });

  test("a second export in the same minute leaves the first file as it was", async () => {
    const first = await exportOf(phone, request);
    const content = textOf(first);
    const added = await record(phone);

    const second = await exportOf(phone, request);

    expect(second.fileName).toBe(first.fileName);
    expect(textOf(first)).toBe(content);
    expect(columnOf(second, "HouseholdID")).toEqual([id, added]);
  });
});

test("progress counts cells, and cancelling at any step leaves nothing done", async () => {
  const full = await phoneWithSample("surveyor", 1001);
  const before = await full.services.householdList.overview();
  const request = { format: "xlsx", finalise: true };
  const pages = [500, 1000, 1001];
  const beforeTheFile = [0, 0, 0];
  const steps = [
    ...beforeTheFile,
    ...pages.map((rows) => 28 * rows),
    ...pages.map((rows) => 28 * 1001 + 5 * rows),
  ];

  for (let cancelAt = 1; cancelAt <= steps.length; cancelAt++) {
    const controller = new AbortController();
    const seen = [];
    function onProgress({ done }) {
      if (seen.push(done) === cancelAt) controller.abort();
    }
    await expect(
      exportOf(full, request, { signal: controller.signal, onProgress }),
    ).rejects.toMatchObject({ code: "cancelled" });
    expect(seen).toEqual(steps.slice(0, cancelAt));
  }

  expect(await full.services.householdList.overview()).toEqual(before);
  expect(await full.services.exports.history(FIRST_PAGE)).toEqual([]);
  expect(await outboxOf(full)).toEqual([]);
});

test.each([
  [20 * MB, null],
  [20 * MB - 1, 20 * MB - 1],
  [0, 0],
])("with %d bytes free the warning is %p, and it blocks nothing", async (free, warning) => {
  phone.device.files.freeSpace = async () => free;
  expect(await phone.services.rowFiles.lowStorage()).toBe(warning);
  expect(await exportOf(phone)).toMatchObject({ childCount: 1 });
});

test("a worksheet holds 1,048,575 children under its header", () => {
  expect(worksheetProblem(1_048_575)).toBe(false);
  expect(worksheetProblem(1_048_576)).toMatch(/1,048,576 rows.*Choose CSV/);
});

test("an xlsx is written though the phone's clock has fallen back to 1970", async () => {
  const now = jest.spyOn(Date, "now").mockReturnValue(0);
  const file = await exportOf(phone, { format: "xlsx" }).finally(() => now.mockRestore());
  expect(columnOf(file, "HouseholdID")).toEqual([id]);
});
