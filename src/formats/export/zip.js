import CRC32 from "crc-32";
import { Zip } from "fflate";
import { Deflate } from "pako";

const DEFLATE = 8;

/** A zip written in pieces. pako at level 1 compresses faster under an interpreter than fflate does. */
export function createZip() {
  const ready = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    ready.push(bytes);
  });

  return {
    /** Gives the function that takes the entry's bytes, the last of them with `isLast`. */
    add(filename) {
      const entry = { filename, compression: DEFLATE, size: 0, crc: 0 };
      const deflate = new Deflate({ level: 1, raw: true, chunkSize: 256 * 1024 });
      zip.add(entry);
      deflate.onData = (bytes) => entry.ondata(null, bytes, false);
      return (bytes, isLast = false) => {
        entry.size += bytes.length;
        entry.crc = CRC32.buf(bytes, entry.crc);
        if (!deflate.push(bytes, isLast)) throw new Error(`Compression failed: ${deflate.msg}`);
        if (isLast) entry.ondata(null, new Uint8Array(0), true);
      };
    },
    end: () => zip.end(),
    takeReady: () => ready.splice(0),
  };
}
