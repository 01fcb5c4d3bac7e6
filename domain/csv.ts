/** A number is written as a number, a string always stays text, and null is an empty cell. */
export type CsvCell = string | number | null;
export type CsvRow = readonly CsvCell[];

/** Excel reads a file without this mark in the system's code page, which garbles Japanese. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
/** Japanese Excel also starts a formula on the full-width forms. */
const FORMULA_START_PATTERN = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;
const QUOTED_CHARACTER_PATTERN = /[",\r\n]/;

function formatCell(cell: CsvCell): string {
  if (cell === null) return '';
  if (typeof cell === 'number') return String(cell);
  const text = FORMULA_START_PATTERN.test(cell) ? `'${cell}` : cell;
  return QUOTED_CHARACTER_PATTERN.test(text) ? `"${text.replace(/"/g, '""')}"` : text;
}

/** Returns the text of a CSV file that Excel opens correctly once it is saved as UTF-8. */
export function formatCsv(rows: readonly CsvRow[]): string {
  return BYTE_ORDER_MARK + rows.map((row) => row.map(formatCell).join(',') + LINE_END).join('');
}
