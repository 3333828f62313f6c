import { Buffer } from "node:buffer";
import { gunzipSync } from "node:zlib";
import { createRandom } from "../../../dev/sample/random.js";
import { createZip } from "../../../src/formats/zip/createZip.js";

const GZIP_HEADER = Buffer.from("1f8b0800000000000003", "hex");

/** The only entry, rewrapped as gzip so that zlib judges its stream, checksum and length. */
function unzipStrictly(zip) {
  const descriptor = zip.lastIndexOf("PK\x07\x08");
  const field = (offset) => zip.subarray(descriptor + offset, descriptor + offset + 4);
  const stream = zip.subarray(30 + zip.readUInt16LE(26), descriptor);
  return gunzipSync(Buffer.concat([GZIP_HEADER, stream, field(4), field(12)]));
}

test.each([[[0]], [[64_999]], [[65_000]], [[65_001]], [[130_000, 0, 1, 65_000]]])(
  "an entry written in pieces of %j bytes is one sound stream",
  (sizes) => {
    const random = createRandom(1);
    const pieces = sizes.map((length) => Uint8Array.from({ length }, () => random.between(0, 255)));
    const zip = createZip();
    const add = zip.add("entry");
    pieces.forEach((piece) => add(piece, piece === pieces.at(-1)));
    zip.end();

    expect(unzipStrictly(Buffer.concat(zip.takeReady())).equals(Buffer.concat(pieces))).toBe(true);
  },
);
