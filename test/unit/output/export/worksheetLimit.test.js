import { exportOf, FIRST_PAGE, phoneWithSample } from "./exporting.js";

jest.mock("../../../../src/config/limits.js", () => ({
  ...jest.requireActual("../../../../src/config/limits.js"),
  WORKSHEET_ROWS: 10,
}));

test("a worksheet is filled to its last row", async () => {
  const phone = await phoneWithSample("officer", 9);
  expect((await phone.services.exports.preview({})).worksheetProblem).toBe(false);
  expect(await exportOf(phone, { format: "xlsx" })).toMatchObject({ childCount: 9 });
});

test("one child more is refused as xlsx, and goes out as CSV", async () => {
  const phone = await phoneWithSample("officer", 10);

  expect((await phone.services.exports.preview({})).worksheetProblem).toMatch("Choose CSV");
  await expect(exportOf(phone, { format: "xlsx" })).rejects.toMatchObject({
    code: "too_many_rows",
  });
  await exportOf(phone);

  expect(await phone.services.exports.history(FIRST_PAGE)).toMatchObject([
    { format: "csv", childCount: 10 },
  ]);
});
