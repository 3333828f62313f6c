import { getBOMEncoding, isomorphicDecode, TextDecoder } from "@exodus/bytes/encoding-lite.js";
import { MAX_IMPORT_FILE_BYTES } from "../../config/limits.js";
import { refuse } from "./refusals.js";

const SIGNATURE_BYTES = 16;
const OTHER_KINDS = [
  [/^\xD0\xCF\x11\xE0/, "an old Excel workbook (.xls), or one with a password"],
  [/^%PDF-/, "a PDF"],
  [/^(\x89PNG|\xFF\xD8\xFF|GIF8[79]a|RIFF[^]{4}WEBP|[^]{4}ftyp(hei|mif|avif))/, "a picture"],
];

export function refuseOtherKinds(firstBytes) {
  const start = isomorphicDecode(firstBytes.subarray(0, SIGNATURE_BYTES));
  const [, kind] = OTHER_KINDS.find(([signature]) => signature.test(start)) ?? [];
  if (kind) throw refuse.otherKind(kind);
}

function decoderFor(firstBytes) {
  if (firstBytes.length === 0) throw refuse.empty();
  refuseOtherKinds(firstBytes);
  return new TextDecoder(getBOMEncoding(firstBytes) ?? "utf-8", { fatal: true });
}

/** Null for bytes that are not text. No bytes end the stream. */
function decode(decoder, bytes) {
  try {
    return decoder.decode(bytes, { stream: bytes.length > 0 });
  } catch (error) {
    if (error.name === "TypeError") return null;
    throw error;
  }
}

/** Awaits `onText({ text, bytesRead, isLast, endsInsideLetter })` for each piece of the file. */
export async function readText({ size, open }, pieceBytes, onText) {
  if (size > MAX_IMPORT_FILE_BYTES) throw refuse.fileTooLarge();
  const reader = await open();
  try {
    let bytes = await reader.read(Math.max(pieceBytes, SIGNATURE_BYTES));
    const decoder = decoderFor(bytes);
    let bytesRead = 0;
    while (bytes.length > 0) {
      bytesRead += bytes.length;
      // A picker does not always know the size.
      if (bytesRead > MAX_IMPORT_FILE_BYTES) throw refuse.fileTooLarge();
      const text = decode(decoder, bytes);
      if (text === null) throw refuse.otherEncoding();
      bytes = await reader.read(pieceBytes);
      const isLast = bytes.length === 0;
      const endsInsideLetter = isLast && decode(decoder, bytes) === null;
      await onText({ text, bytesRead, isLast, endsInsideLetter });
    }
  } finally {
    await reader.close();
  }
}
