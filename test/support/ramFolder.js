import fs from "node:fs";
import os from "node:os";
import path from "node:path";

const LINUX_RAM_DISK = "/dev/shm";

/** Gives `work` a temporary folder, in memory where that can be had, since every commit waits for the disk. */
export function inRamFolder(work) {
  const root = fs.existsSync(LINUX_RAM_DISK) ? LINUX_RAM_DISK : os.tmpdir();
  const folder = fs.mkdtempSync(path.join(root, "dehleez-"));
  return work(folder).finally(() => fs.rmSync(folder, { recursive: true }));
}
