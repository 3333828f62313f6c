import { firstValue } from "./sql.js";

const memories = new WeakMap();

/** The rows of a query that reads every child to give a few, kept until anything is written. */
export async function rememberedRows(sql, query, params) {
  const changes = await firstValue(sql, "SELECT total_changes()");
  if (memories.get(sql)?.changes !== changes) memories.set(sql, { changes, answers: new Map() });
  const { answers } = memories.get(sql);
  const key = JSON.stringify([query, params]);
  if (!answers.has(key)) answers.set(key, await sql.all(query, params));
  return [...answers.get(key)];
}
