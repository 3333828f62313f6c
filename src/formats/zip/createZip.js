import CRC32 from "crc-32";
import { Zip } from "fflate";
import { Deflate, Z_FINISH, Z_SYNC_FLUSH } from "pako";

const DEFLATE = 8;
// A zip holds no year before 1980, where a phone's clock can stand after a flat battery.
const ENTRY_TIME = new Date(2000, 0, 1);
// Just under what deflate takes before it slides its tables, which costs a third of its time.
const RUN_BYTES = 65_000;

/** Runs that are compressed apart and flushed to a whole byte join into one stream, as in pigz. */
function deflateRun(bytes, isLast, onData) {
  const deflate = new Deflate({ level: 1, raw: true });
  deflate.onData = onData;
  if (!deflate.push(bytes, isLast ? Z_FINISH : Z_SYNC_FLUSH))
    throw new Error(`Compression failed: ${deflate.msg}`);
}

/** A zip written in pieces. pako at level 1 compresses faster under an interpreter than fflate does. */
export function createZip() {
  const ready = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    ready.push(bytes);
  });

  return {
    /** Gives the function that takes the entry's bytes, the last of them with `isLast`. */
    add(filename, { isPacked = true } = {}) {
      const entry = {
        filename,
        compression: isPacked ? DEFLATE : 0,
        mtime: ENTRY_TIME,
        size: 0,
        crc: 0,
      };
      const onData = (bytes) => entry.ondata(null, bytes, false);
      zip.add(entry);
      return (bytes, isLast = false) => {
        entry.size += bytes.length;
        entry.crc = CRC32.buf(bytes, entry.crc);
        if (!isPacked) onData(bytes);
        for (let start = 0; isPacked && start <= bytes.length; start += RUN_BYTES) {
          const end = start + RUN_BYTES;
          deflateRun(bytes.subarray(start, end), isLast && end > bytes.length, onData);
        }
        if (isLast) entry.ondata(null, new Uint8Array(0), true);
      };
    },
    end: () => zip.end(),
    takeReady: () => ready.splice(0),
  };
}
