import { MAX_UNPACKED_BYTES } from "../../config/limits.js";
import {
  findProfile,
  findRecoveryKey,
  findWorkTimes,
  updateProfile,
} from "../../db/account/profile.js";
import { isWhole, versionOf } from "../../db/core/connection.js";
import { dateNotice, isBackupDue } from "../../domain/phoneDate.js";
import { accessSchema } from "../../domain/schemas/access.js";
import { parseOrRefuse } from "../../domain/schemas/rules.js";
import { BACKUP_ENTRY, formatOf } from "../../formats/fileKinds.js";
import { fileNameOf } from "../../formats/fileNames.js";
import { readRange } from "../../formats/readBytes.js";
import { newDeviceTag } from "../../security/deviceTag.js";
import { recoveryKeyOf } from "../../security/recoveryCode.js";
import { timestampOf } from "../../utils/dates.js";
import { AppError } from "../../utils/errors.js";
import { createCheckpoint } from "../../utils/progress.js";

const PIECE_BYTES = 256 * 1024;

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
function explainRefusal(error) {
  throw error.code === "file_refused" ? notWhole(error) : error;
}

function explainBadCopy(error) {
  if (error.code !== "wrong_code" && error.code !== "bad_backup") throw error;
  throw new AppError(
    "bad_backup",
    "The backup did not come out whole, so it was not kept. Free some space, then try again.",
    { cause: error },
  );
}

/** A backup is the whole database as a SQLCipher file, keyed from the recovery code, in a zip. */
export function createBackupService({ device, db, access, session, inbox, outbox }) {
  const { clock, crypto, database, files } = device;

  /** Stock Android's Bluetooth carries a zip, but no file of a kind that it does not know. */
  async function appendZipped(uri, append, checkpoint) {
    const { createZip } = await import("../../formats/zip/createZip.js");
    const zip = createZip();
    const add = zip.add(BACKUP_ENTRY, { isPacked: false });
    const length = await files.sizeOf(uri);
    let done = 0;
    await readRange(
      { open: () => files.openReader(uri) },
      { length, pieceBytes: PIECE_BYTES },
      async (bytes) => {
        add(bytes);
        await append(...zip.takeReady());
        await checkpoint(2 + (done += bytes.length) / length, 3, "Packing");
      },
    );
    add(new Uint8Array(0), true);
    zip.end();
    await append(...zip.takeReady());
  }

  /** Gives `work` the SQLCipher file of a picked backup. The first release's had no zip around it. */
  const withUnzipped = (picked, pause, work) =>
    inbox.withCopy(picked, { maxBytes: MAX_UNPACKED_BYTES }, (file) =>
      inbox.inScratch(async (newUri) => {
        const { format, entries } = await formatOf(file).catch(explainRefusal);
        if (format !== "backup") throw notWhole();
        if (!entries) return work(file.uri);
        const entry = entries.find(({ path }) => path === BACKUP_ENTRY);
        const unzipped = await inbox
          .extract(file, entry, await newUri(), pause)
          .catch(explainRefusal);
        return work(unzipped.uri);
      }),
    );

  async function withChecked(uri, key, work) {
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
      const fileName = fileNameOf("backup", await db.read(findProfile), timestampOf(clock), "zip");
      return inbox.inScratch(async (newUri) => {
        const uri = await newUri();
        await checkpoint(0, 3, "Copying");
        await db.read((sql) => sql.copyTo(uri, key));
        await checkpoint(1, 3, "Checking the copy");
        await withChecked(uri, key).catch(explainBadCopy);
        return outbox.write(fileName, (append) => appendZipped(uri, append, checkpoint));
      });
    },

    /** A backup counts only once it has left the app. `way` is "saved" or "shared". */
    noteKept: (way) =>
      db.write((sql) =>
        updateProfile(sql, { lastBackupAt: timestampOf(clock), lastBackupWay: way }),
      ),

    /** What Home and Settings say about keeping the data safe. */
    status: () =>
      db.read(async (sql) => {
        const { lastBackupAt, lastBackupWay } = await findProfile(sql);
        const [work, now] = [await findWorkTimes(sql), timestampOf(clock)];
        return {
          lastBackupAt,
          lastBackupWay,
          hasRecoveryCode: (await findRecoveryKey(sql)) !== null,
          isDue: isBackupDue(work, lastBackupAt, now),
          dateNotice: dateNotice(now, work.latest),
        };
      }),

    /** Data that is in use is set aside, which takes its `currentPin`. */
    async restore(picked, answers, progress) {
      const checkpoint = createCheckpoint(clock, progress);
      const { code, pin } = parseOrRefuse(accessSchema("code", "newPin"), answers);
      if ("currentPin" in answers) await access.checkPin(answers.currentPin);
      const deviceTag = await newDeviceTag(crypto);
      const backupKey = await recoveryKeyOf(crypto, code);
      await checkpoint(0, 3, "Checking the backup");
      await withUnzipped(
        picked,
        (done, size) => checkpoint(done / size, 3, "Checking the backup"),
        (backupUri) =>
          session.begin({
            pin,
            copy: (uri, key) =>
              withChecked(backupUri, backupKey, async (backup) => {
                await checkpoint(2, 3, "Copying");
                await backup.copyTo(uri, key);
              }),
            async fill(sql) {
              const before = await findProfile(sql);
              const earlierTags = `${before.earlierTags} ${before.deviceTag}`.trim();
              await updateProfile(sql, {
                deviceTag,
                earlierTags,
                lastBackupAt: timestampOf(clock),
                lastBackupWay: "restored",
              });
              await checkpoint(3, 3);
            },
          }),
      );
      await inbox.release([picked]);
    },
  };
}
