import readWorkbook from 'read-excel-file/node';

/** Each sheet's rows by heading, as a reader that is not ours finds them. */
export async function workbookRows(
  bytes: Uint8Array,
): Promise<Record<string, Record<string, unknown>[]>> {
  const sheets = await readWorkbook(Buffer.from(bytes));
  return Object.fromEntries(
    sheets.map(({ sheet, data: [headings, ...rows] }) => [
      sheet,
      rows.map((cells) => Object.fromEntries(cells.map((cell, place) => [headings[place], cell]))),
    ]),
  );
}
