import CRC32 from "crc-32";
import { Inflate } from "pako";
import { refuse } from "../import/refusals.js";
import { readBytes, readRange } from "../readBytes.js";

const HEADER_BYTES = 30;

// A packed piece can swell a thousandfold.
const METHODS = {
  0: { pieceBytes: 256 * 1024, createUnpacker: () => (bytes) => [bytes] },
  8: {
    pieceBytes: 16 * 1024,
    createUnpacker() {
      const ready = [];
      const inflate = new Inflate({ raw: true });
      inflate.onData = (bytes) => ready.push(bytes);
      return (bytes) => {
        if (!inflate.push(bytes)) throw refuse.damagedZip();
        return ready.splice(0);
      };
    },
  },
};

/** Awaits `onBytes` for each piece of an entry, and refuses one that has the wrong size or checksum. */
export async function readEntry(file, entry, onBytes) {
  if (!(entry.method in METHODS)) throw refuse.otherCompression();
  if (entry.offset + HEADER_BYTES + entry.packedSize > file.size) throw refuse.damagedZip();
  const { pieceBytes, createUnpacker } = METHODS[entry.method];
  const header = await readBytes(file, entry.offset, HEADER_BYTES);
  const nameAndFields = header[26] + header[28] + 256 * (header[27] + header[29]);
  const unpack = createUnpacker();
  let [size, crc] = [0, 0];

  await readRange(
    file,
    { offset: entry.offset + HEADER_BYTES + nameAndFields, length: entry.packedSize, pieceBytes },
    async (packed) => {
      for (const bytes of unpack(packed)) {
        if ((size += bytes.length) > entry.size) throw refuse.damagedZip();
        crc = CRC32.buf(bytes, crc);
        await onBytes(bytes);
      }
    },
  );
  if (size !== entry.size || crc !== entry.crc) throw refuse.damagedZip();
}
