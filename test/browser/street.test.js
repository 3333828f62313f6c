import { browserForTests } from "../support/browserSuite.js";
import { confirmStreet, NEWBORN, walkStreet, WAYS } from "../support/street/walks.js";

const browser = browserForTests();

test("the aids enter the same street in at most half the taps and keys, and next year takes a fifth of that", async () => {
  const [plain, aided] = await Promise.all([
    walkStreet(browser, WAYS.plain),
    walkStreet(browser, WAYS.aided),
  ]);
  expect(plain.records.rows).toHaveLength(25);
  expect(new Set(plain.records.rows.map(({ School }) => School).filter(Boolean)).size).toBe(3);
  expect(plain.records.register.join()).toContain("Aided");
  expect(aided.records).toEqual(plain.records);
  expect(aided.taps + aided.keys).toBeLessThanOrEqual((plain.taps + plain.keys) / 2);

  const next = await confirmStreet(aided.user);
  const namesIn = ({ records }) => records.rows.map(({ ChildName }) => ChildName);
  expect(namesIn(next)).toEqual([...namesIn(aided).slice(1), NEWBORN]);
  expect(next.taps + next.keys).toBeLessThanOrEqual((aided.taps + aided.keys) / 5);
}, 900_000);
