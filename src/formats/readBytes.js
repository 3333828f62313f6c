// A file to read is `{ size, open(offset) }`, where `open` gives a reader of the device.

/** Awaits `onBytes` for each piece of `length` bytes from `offset`, or of fewer where the file ends. */
export async function readRange(file, { offset, length, pieceBytes = length }, onBytes) {
  const reader = await file.open(offset);
  try {
    for (let left = length; left > 0;) {
      const bytes = await reader.read(Math.min(left, pieceBytes));
      if (bytes.length === 0) return;
      left -= bytes.length;
      await onBytes(bytes);
    }
  } finally {
    await reader.close();
  }
}

export async function readBytes(file, offset, length) {
  const pieces = [];
  await readRange(file, { offset, length }, (bytes) => pieces.push(bytes));
  return pieces.length === 1 ? pieces[0] : Uint8Array.from(pieces.flatMap((bytes) => [...bytes]));
}
