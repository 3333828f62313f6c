import { strFromU8 } from "fflate";
import { MAX_UNPACKED_BYTES, MAX_ZIP_FILES } from "../../config/limits.js";
import { sumBy } from "../../utils/sum.js";
import { refuse } from "../import/refusals.js";
import { readBytes } from "../readBytes.js";

// fflate reads a zip only whole or from its start, and gives no checksums, so the directory is read here.

const END = { mark: 0x06054b50, bytes: 22, longestComment: 0xffff };
const END_64 = { locatorMark: 0x07064b50, locatorBytes: 20, bytes: 56 };
const ENTRY = { mark: 0x02014b50, bytes: 46 };
const IN_ZIP_64 = 0xffffffff;
const ZIP_64_FIELD = 1;
const HAS_PASSWORD = 1;
const LONGEST_DIRECTORY = 4 * 1024 * 1024;

const LITTER = /(^|\/)(__MACOSX\/|\.[^/]*$|~\$[^/]*$|thumbs\.db$|desktop\.ini$|$)/i;

async function viewOf(file, offset, length) {
  if (offset + length > file.size) throw refuse.damagedZip();
  const bytes = await readBytes(file, offset, length);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const checked = (size, read) => (at) => {
    if (at + size > bytes.length) throw refuse.damagedZip();
    return read(at);
  };
  const u32 = checked(4, (at) => view.getUint32(at, true));
  return {
    bytes,
    u16: checked(2, (at) => view.getUint16(at, true)),
    u32,
    u64: (at) => u32(at) + u32(at + 4) * 2 ** 32,
  };
}

async function findDirectory(file) {
  const length = Math.min(file.size, END.bytes + END.longestComment);
  const { u16, u32, u64 } = await viewOf(file, file.size - length, length);
  let at = length - END.bytes;
  while (at >= 0 && u32(at) !== END.mark) at--;
  if (at < 0) throw refuse.cutZip();
  const locator = at - END_64.locatorBytes;
  if (locator < 0 || u32(locator) !== END_64.locatorMark)
    return { count: u16(at + 10), length: u32(at + 12), offset: u32(at + 16) };
  const end = await viewOf(file, u64(locator + 8), END_64.bytes);
  return { count: end.u64(32), length: end.u64(40), offset: end.u64(48) };
}

function entryAt({ bytes, u16, u32, u64 }, at) {
  if (u32(at) !== ENTRY.mark) throw refuse.damagedZip();
  if (u16(at + 8) & HAS_PASSWORD) throw refuse.password();
  const fieldsAt = at + ENTRY.bytes + u16(at + 28);
  const commentAt = fieldsAt + u16(at + 30);
  let field = fieldsAt;
  while (field < commentAt && u16(field) !== ZIP_64_FIELD) field += 4 + u16(field + 2);
  let wide = field - 4;
  const [size, packedSize, offset] = [24, 20, 42]
    .map((place) => u32(at + place))
    .map((value) => (value === IN_ZIP_64 ? u64((wide += 8)) : value));
  const path = strFromU8(bytes.subarray(at + ENTRY.bytes, fieldsAt)).replaceAll("\\", "/");
  return {
    path,
    method: u16(at + 10),
    crc: u32(at + 16) | 0,
    size,
    packedSize,
    offset,
    next: commentAt + u16(at + 32),
  };
}

/** Without folders, and without what a computer leaves beside files. */
export const withoutLitter = (entries) => entries.filter(({ path }) => !LITTER.test(path));

/** The entries of a zip, for `readEntry`. One past a limit is refused before anything is unpacked. */
export async function readDirectory(file) {
  const { count, length, offset } = await findDirectory(file);
  if (length > LONGEST_DIRECTORY && length < file.size) throw refuse.tooManyFiles();
  const directory = await viewOf(file, offset, length);
  const entries = [];
  for (let at = 0; at < length; at = entries.at(-1).next) entries.push(entryAt(directory, at));
  if (withoutLitter(entries).length > MAX_ZIP_FILES) throw refuse.tooManyFiles();
  if (entries.length !== count) throw refuse.damagedZip();
  if (sumBy(entries, ({ size }) => size) > MAX_UNPACKED_BYTES) throw refuse.unpacksTooLarge();
  return entries;
}
