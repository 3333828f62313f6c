import pLimit from "p-limit";
import { AppError } from "../../utils/errors.js";
import { inTransaction, rollBack } from "./transaction.js";

export const databaseClosed = () =>
  new AppError("database_closed", "The survey data is not open. Start Dehleez again.");

/**
 * The one way to the database. Callers take turns on a single connection, so none sees another's
 * half-done work. `work` gets that connection as `sql`, and would wait for ever if it called `db`.
 */
export function createDatabase() {
  const inTurn = pLimit(1);
  const listeners = new Set();
  let open = null;
  let connection = null;
  let lastFailure = null;

  async function disconnect() {
    const closing = connection;
    connection = null;
    lastFailure = null;
    await closing?.close();
  }

  async function soundConnection() {
    if (!open) throw databaseClosed();
    // One damaged page spoils its connection, though a new one can read the other pages.
    if (lastFailure?.code === "unreadable") await disconnect();
    // The rollback may have failed too.
    if (lastFailure) await rollBack(connection);
    lastFailure = null;
    return (connection ??= await open());
  }

  const read = (work) =>
    inTurn(async () => {
      try {
        return await work(await soundConnection());
      } catch (error) {
        if (connection) lastFailure = error;
        throw error;
      }
    });

  const announceChange = () => listeners.forEach((listener) => listener());

  return {
    read,

    /** All of `work` is stored, or none of it. */
    async write(work) {
      const result = await read((sql) => inTransaction(sql, work));
      announceChange();
      return result;
    },

    isOpen: () => open !== null,
    isIdle: () => inTurn.activeCount + inTurn.pendingCount === 0,

    onWrite(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** `opener()` is called whenever a connection is needed, so a failed opening is tried again. */
    attach(opener) {
      open = opener;
      announceChange();
    },

    close: () =>
      inTurn(() => {
        open = null;
        return disconnect();
      }),
  };
}
