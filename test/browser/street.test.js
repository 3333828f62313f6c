import { startBrowser } from "../support/browser.js";
import { walkStreet, WAYS } from "../support/street/walks.js";

let browser;
beforeAll(async () => (browser = await startBrowser()));
afterAll(() => browser.close());

test("the aids enter the same street in at most half the taps and keys", async () => {
  const plain = await walkStreet(browser, WAYS.plain);
  const aided = await walkStreet(browser, WAYS.aided);

  expect(plain.records.rows).toHaveLength(25);
  expect(new Set(plain.records.rows.map(({ School }) => School).filter(Boolean)).size).toBe(3);
  expect(plain.records.register.join()).toContain("Aided");
  expect(aided.records).toEqual(plain.records);
  expect(aided.taps + aided.keys).toBeLessThanOrEqual((plain.taps + plain.keys) / 2);
}, 900_000);
