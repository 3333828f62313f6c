import { DAY_MS } from "../../../../src/utils/dates.js";
import { phoneOf } from "../../../support/phone.js";
import { edit, exportOf, record } from "./exporting.js";

async function overdueAfter({ device, services }, milliseconds) {
  device.clock.advance(milliseconds);
  return (await services.householdList.overview()).overdue;
}

test.each(["2027-01-05T00:30:00+05:30", "2027-01-05T23:30:00-11:00", "2027-01-05T00:30:00+14:00"])(
  "a household completed at %s is overdue at three days, and not a second before",
  async (now) => {
    const phone = await phoneOf("surveyor", { now });
    await record(phone);
    await record(phone, { isDraft: true });

    expect(await overdueAfter(phone, 3 * DAY_MS - 1000)).toBe(0);
    expect(await overdueAfter(phone, 1000)).toBe(1);
  },
);

test("any export clears the reminder for the households that it holds", async () => {
  const phone = await phoneOf("surveyor");
  await record(phone);
  phone.device.clock.advance(DAY_MS);
  await record(phone);
  expect(await overdueAfter(phone, 3 * DAY_MS)).toBe(2);

  await exportOf(phone, { scope: "range", fromDate: "2027-01-05", toDate: "2027-01-05" });
  expect(await overdueAfter(phone, 0)).toBe(1);

  await exportOf(phone, { format: "xlsx", finalise: true });
  expect(await overdueAfter(phone, 30 * DAY_MS)).toBe(0);
});

test("an export from before the last completion does not count", async () => {
  const phone = await phoneOf("surveyor");
  const [corrected, draft] = [await record(phone), await record(phone, { isDraft: true })];
  await exportOf(phone);
  await edit(phone, corrected, { village: "Rakhera" });
  for (const id of [corrected, draft]) await phone.services.households.complete(id);

  expect(await overdueAfter(phone, 3 * DAY_MS)).toBe(2);
});
