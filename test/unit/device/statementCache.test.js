import { createStatementCache } from "../../../src/device/statementCache.js";

function newCache() {
  const prepared = [];
  const open = new Set();
  const cache = createStatementCache({
    async prepare(sql) {
      const statement = { sql };
      prepared.push(sql);
      open.add(statement);
      return statement;
    },
    finalize: async (statement) => expect(open.delete(statement)).toBe(true),
  });
  return { ...cache, prepared, open };
}

const itself = async (statement) => statement;

test("a statement in constant use is prepared once, and others make way", async () => {
  const { withStatement, prepared, open } = newCache();
  for (let other = 0; other < 100; other++) {
    await withStatement("often", itself);
    await withStatement(`once ${other}`, itself);
  }
  expect([prepared.length, open.size]).toEqual([101, 32]);
});

test("two callers at once get a statement each, and none is left open", async () => {
  const { withStatement, clear, open } = newCache();
  await withStatement("a", itself);
  const [one, other] = await Promise.all([withStatement("a", itself), withStatement("a", itself)]);
  expect(one).not.toBe(other);
  await clear();
  expect(open.size).toBe(0);
});

test("a statement that failed is not kept", async () => {
  const { withStatement, open } = newCache();
  await expect(withStatement("a", () => Promise.reject(new Error("Full")))).rejects.toThrow("Full");
  expect(open.size).toBe(0);
});
