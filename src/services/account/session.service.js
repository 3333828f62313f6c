import pLimit from "p-limit";
import {
  findPinCopy,
  findProfile,
  findRecoveryKey,
  insertProfile,
} from "../../db/account/profile.js";
import { databaseClosed } from "../../db/core/database.js";
import { accessSchema } from "../../domain/schemas/access.js";
import { parseOrRefuse } from "../../domain/schemas/rules.js";
import { newDeviceTag } from "../../security/deviceTag.js";
import { timestampOf } from "../../utils/dates.js";
import { AppError } from "../../utils/errors.js";

const LOSS_OF_ERROR = { lost_key: "lost_key", unreadable: "damaged" };

function explainUnfinishedWipe(cause) {
  const message = "The wipe has begun but could not finish. Wipe again to remove the rest.";
  throw new AppError("wipe_unfinished", message, { cause });
}

/** Which database is open: at the start, after first run, and through a wipe. */
export function createSessionService({ device, db, keyring, vault, access, outbox, autosave }) {
  const { clock, crypto, files, settings } = device;
  const queue = pLimit(1);

  /** One at a time, or one call would tidy away the file that another is building. */
  const inTurn =
    (work) =>
    (...args) =>
      queue(work, ...args);

  async function close() {
    await autosave.flushAndRetry();
    autosave.dropAll();
    await db.close();
  }

  async function openInUse() {
    const inUse = await vault.inUse();
    if (!inUse) throw databaseClosed();
    return vault.open(inUse);
  }

  /** If `rename` fails, the app carries on with the data that is then in use. */
  async function closeAndRename(rename) {
    try {
      await close();
      await rename();
    } catch (error) {
      db.attach(openInUse);
      throw error;
    }
  }

  async function switchTo(file) {
    await closeAndRename(() => vault.putInUse(file));
    db.attach(openInUse);
  }

  const finishWipe = () =>
    vault.finishWipe(async () => {
      await outbox.clear();
      await settings.clear();
    });

  /** Starts on a new database. Whatever was in use stays on the phone, set aside. */
  const begin = inTurn(async (contents) => {
    // Or the next start would finish that wipe, and take the new data with it.
    await finishWipe();
    await vault.dropHalfBuilt();
    await switchTo(await vault.build(contents));
  });

  async function findSetAside(id) {
    const wanted = (await vault.list()).slice(1).find((file) => file.id === id);
    if (!wanted) throw new AppError("not_found", "This data is no longer set aside.");
    return wanted;
  }

  async function lossOf({ id }) {
    db.attach(openInUse);
    try {
      await db.read(findProfile);
      const hasWayIn =
        (await keyring.hashedPinOf(id)) ??
        (await db.read(findPinCopy)) ??
        (await db.read(findRecoveryKey));
      if (!hasWayIn)
        throw new AppError("lost_key", "The PIN of this data is no longer on this phone.");
      // Tried again at each start. A full disk must not shut the user out now.
      await Promise.allSettled([access.mendPinCopies(id)]);
      return null;
    } catch (error) {
      await db.close();
      if (error.code in LOSS_OF_ERROR) return LOSS_OF_ERROR[error.code];
      throw error;
    }
  }

  return {
    begin,
    close,

    /** Throws where trying again could help. `loss` says why data on the phone cannot be opened. */
    start: inTurn(async () => {
      await db.close();
      await finishWipe();
      // Litter that will not go must not shut the user out. Later sweeps try again, and report it.
      await Promise.allSettled([vault.dropHalfBuilt(), outbox.sweepAtStart()]);
      const inUse = await vault.inUse();
      if (!inUse) {
        await vault.requireCipher();
        return { isSetUp: false, loss: null };
      }
      const loss = await lossOf(inUse);
      return { isSetUp: !loss, loss };
    }),

    async setUp(answers) {
      const { pin, ...details } = parseOrRefuse(accessSchema("profile", "newPin"), answers);
      const profile = { ...details, id: crypto.uuid(), deviceTag: await newDeviceTag(crypto) };
      await begin({ pin, fill: (sql) => insertProfile(sql, profile) });
    },

    async storage() {
      const stored = await Promise.all(
        (await vault.list()).map(async ({ id, uri, modifiedAt }) => ({
          id,
          bytes: await files.sizeOf(uri),
          lastSavedAt: timestampOf(clock, modifiedAt),
        })),
      );
      return {
        usedBytes: stored[0]?.bytes ?? 0,
        setAside: stored.slice(1),
        freeBytes: await files.freeSpace(),
      };
    },

    /**
     * Puts data that was set aside back in use, and sets the present data aside. It takes that
     * data's own `currentPin`, or its `code` and a new `pin`. Or else anyone could get past a PIN by
     * starting empty.
     */
    reopen: inTurn(async (id, answers) => {
      const wanted = await findSetAside(id);
      const connection = await vault.open(wanted);
      const data = { id, read: (work) => work(connection) };
      await (
        answers.code ? access.resetPin(answers, data) : access.checkPin(answers.currentPin, data)
      ).finally(() => connection.close());
      await autosave.flush();
      await switchTo(wanted);
    }),

    deleteSetAside: inTurn(async (id, answers) => {
      const { currentPin } = parseOrRefuse(accessSchema("currentPin", "wipeWord"), answers);
      await access.checkPin(currentPin);
      await vault.destroy(await findSetAside(id));
    }),

    /** Called again after `wipe_unfinished`, it removes the rest. */
    wipe: inTurn(async (answers) => {
      const { currentPin } = parseOrRefuse(accessSchema("currentPin", "wipeWord"), answers);
      const inUse = await vault.inUse();
      if (inUse) {
        await access.checkPin(currentPin);
        await closeAndRename(() => vault.beginWipe(inUse));
      }
      await finishWipe().catch(explainUnfinishedWipe);
    }),
  };
}
