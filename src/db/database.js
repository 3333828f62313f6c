import pLimit from "p-limit";
import { AppError } from "../utils/errors.js";
import { inTransaction } from "./transaction.js";

/**
 * The one way to the database. Callers take turns on a single connection, so none sees another's
 * half-done work. `work` gets that connection as `sql`, and would wait for ever if it called `db`.
 */
export function createDatabase() {
  const inTurn = pLimit(1);
  const listeners = new Set();
  let connection = null;
  let writeCount = 0;

  const read = (work) =>
    inTurn(() => {
      if (!connection)
        throw new AppError("database_closed", "The survey data is not open. Start Dehleez again.");
      return work(connection);
    });

  return {
    read,

    /** All of `work` is stored, or none of it. */
    async write(work) {
      const result = await read((sql) => inTransaction(sql, work));
      writeCount++;
      listeners.forEach((listener) => listener());
      return result;
    },

    writeCount: () => writeCount,

    onWrite(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    attach: (opened) =>
      inTurn(() => {
        connection = opened;
      }),

    close: () =>
      inTurn(async () => {
        const closing = connection;
        connection = null;
        await closing?.close();
      }),
  };
}
