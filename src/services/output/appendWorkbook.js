/** `writeWorkbook`, loaded only now: SheetJS is large, and most starts never need it. */
export async function appendWorkbook(sheets, append) {
  const { writeWorkbook } = await import("../../formats/xlsx/writeWorkbook.js");
  await writeWorkbook(sheets, append);
}
