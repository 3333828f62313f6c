import { insertProfile } from "../db/profile.js";
import { accessSchema } from "../schemas/access.js";
import { parseOrRefuse } from "../schemas/rules.js";
import { newDeviceTag } from "../security/deviceTag.js";
import { timestampOf } from "../utils/dates.js";

const LOSSES = { lost_key: "lost_key", unreadable: "damaged" };

/** Which database is open: at the start, after first run, and through a wipe. */
export function createSessionService({
  device,
  db,
  keyring,
  lockout,
  vault,
  access,
  outbox,
  autosave,
}) {
  const { clock, crypto, files, settings } = device;

  async function close() {
    autosave.dropAll();
    await db.close();
  }

  async function openInUse() {
    const [inUse] = await vault.list();
    await db.attach(await vault.open(inUse));
  }

  const finishWipe = () =>
    vault.finishWipe(async () => {
      await vault.dropHalfBuilt();
      await outbox.clear();
      await settings.clear();
      await lockout.clear();
    });

  /** Starts on a new database. Whatever was in use stays on the phone, set aside. */
  async function begin(contents) {
    await close();
    await lockout.clear();
    await vault.add(contents);
    await openInUse();
  }

  return {
    begin,
    close,

    /** Throws where trying again could help. `loss` says why data on the phone cannot be opened. */
    async start() {
      await close();
      await finishWipe();
      await vault.dropHalfBuilt();
      await outbox.sweepAtStart();
      const [inUse] = await vault.list();
      if (!inUse) return { isSetUp: false, loss: null };
      if (!(await keyring.hasPin(inUse.id))) return { isSetUp: false, loss: LOSSES.lost_key };
      try {
        await openInUse();
        return { isSetUp: true, loss: null };
      } catch (error) {
        if (error.code in LOSSES) return { isSetUp: false, loss: LOSSES[error.code] };
        throw error;
      }
    },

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
        usedBytes: stored[0].bytes,
        setAside: stored.slice(1),
        freeBytes: await files.freeSpace(),
      };
    },

    /**
     * Puts data that was set aside back in use, and sets the present data aside. It takes that
     * data's own PIN, or else anyone could get past a PIN by starting empty.
     */
    async reopen(id, pin) {
      const [inUse, ...aside] = await vault.list();
      const wanted = aside.find((file) => file.id === id);
      await (await vault.open(wanted)).close();
      const hasOwnPin = await keyring.hasPin(id);
      await access.checkPin(pin, hasOwnPin ? id : inUse.id);
      if (!hasOwnPin) await keyring.setPin(id, pin);
      await autosave.flush();
      await close();
      await vault.putInUse(wanted).finally(openInUse);
    },

    async wipe(answers) {
      const { currentPin } = parseOrRefuse(accessSchema("currentPin", "wipeWord"), answers);
      await access.checkPin(currentPin);
      const [inUse] = await vault.list();
      await close();
      await vault.beginWipe(inUse);
      await finishWipe();
    },
  };
}
