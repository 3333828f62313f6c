import { findProfile, findRecoveryKey, updateProfile } from "../../db/account/profile.js";
import { isWhole, versionOf } from "../../db/core/connection.js";
import { accessSchema } from "../../domain/schemas/access.js";
import { parseOrRefuse } from "../../domain/schemas/rules.js";
import { fileNameOf } from "../../formats/fileNames.js";
import { newDeviceTag } from "../../security/deviceTag.js";
import { recoveryKeyOf } from "../../security/recoveryCode.js";
import { timestampOf } from "../../utils/dates.js";
import { AppError } from "../../utils/errors.js";
import { createCheckpoint } from "../../utils/progress.js";

const PAGE_BYTES = 4096;

const notWhole = (cause) =>
  new AppError(
    "bad_backup",
    "This is not a whole Dehleez backup: it is cut short, damaged or another kind of file. Get the file again.",
    { cause },
  );

// To SQLCipher a wrong key and a damaged file look the same.
const notOpened = (cause) =>
  new AppError(
    "wrong_code",
    "This code does not open this file. Check the code. If it is right, the file is cut short or damaged.",
    { cause },
  );

const explainUnreadable = (explain) => (error) => {
  throw error.code === "unreadable" ? explain(error) : error;
};

// The user has typed no code and picked no file, so neither refusal above would make sense.
function explainBadCopy(error) {
  if (error.code !== "wrong_code" && error.code !== "bad_backup") throw error;
  throw new AppError(
    "bad_backup",
    "The backup did not come out whole, so it was not kept. Free some space, then try again.",
    { cause: error },
  );
}

/** A backup is the whole database as a SQLCipher file, keyed from the recovery code. */
export function createBackupService({ device, db, session, outbox }) {
  const { clock, crypto, database, files } = device;

  async function withChecked(uri, key, work) {
    const size = await files.sizeOf(uri);
    if (size === 0 || size % PAGE_BYTES !== 0) throw notWhole();
    const backup = await database.open(uri, key).catch(explainUnreadable(notOpened));
    try {
      await versionOf(backup).catch(explainUnreadable(notWhole));
      if (!(await isWhole(backup).catch(explainUnreadable(notWhole)))) throw notWhole();
      await work?.(backup);
    } finally {
      await backup.close();
    }
  }

  return {
    async create(progress) {
      const checkpoint = createCheckpoint(clock, progress);
      const key = await db.read(findRecoveryKey);
      if (!key)
        throw new AppError(
          "no_recovery_code",
          "Make a recovery code first: it is the key to your backups.",
        );
      const now = timestampOf(clock);
      const fileName = fileNameOf("backup", await db.read(findProfile), now, "dehleez");
      const file = await outbox.produce(fileName, async (uri) => {
        await checkpoint(0, 2, "Copying");
        await db.read((sql) => sql.copyTo(uri, key));
        await checkpoint(1, 2, "Checking the copy");
        await withChecked(uri, key).catch(explainBadCopy);
        await checkpoint(2, 2);
      });
      await db.write((sql) => updateProfile(sql, { lastBackupAt: now }));
      return file;
    },

    async restore(picked, answers, progress) {
      const checkpoint = createCheckpoint(clock, progress);
      const { code, pin } = parseOrRefuse(accessSchema("code", "newPin"), answers);
      const deviceTag = await newDeviceTag(crypto);
      const backupKey = await recoveryKeyOf(crypto, code);
      await checkpoint(0, 2, "Checking the backup");
      await session.begin({
        pin,
        copy: (uri, key) =>
          withChecked(picked.uri, backupKey, async (backup) => {
            await checkpoint(1, 2, "Copying");
            await backup.copyTo(uri, key);
          }),
        async fill(sql) {
          await updateProfile(sql, { deviceTag });
          await checkpoint(2, 2);
        },
      });
      // The restore stands even if the picker's copy will not go. The sweep then takes it.
      await Promise.allSettled([files.remove(picked.uri)]);
    },
  };
}
