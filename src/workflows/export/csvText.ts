import Papa from 'papaparse';

/** null is an unknown value, and is written as an empty cell. */
export type Cell = string | number | null;

export interface CsvColumn<Item> {
  header: string;
  getCell(item: Item): Cell;
}

const NEWLINE = '\r\n';

/** Also matches text that only looks escaped, so that `unescapeFormula` is an exact inverse. */
const FORMULA_START = /^['\s]*[=+\-@]/;

/** Dates, figures and single words, which need neither quotes nor escaping. */
const PLAIN_TEXT = /^\w[\w.-]*$/;

/** Nearly all cells are figures, and passing those to Papa Parse too would double the time. */
function formatCell(cell: Cell): Cell {
  if (typeof cell !== 'string' || PLAIN_TEXT.test(cell)) return cell;
  return Papa.unparse([[cell]], { escapeFormulae: FORMULA_START });
}

function formatCsvRows(rows: Cell[][]): string {
  return rows.map((cells) => cells.map(formatCell).join(',') + NEWLINE).join('');
}

/** Removes the apostrophe that keeps a spreadsheet from evaluating `text`. */
export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
}

export function formatItemRows<Item>(
  columns: readonly CsvColumn<Item>[],
  items: readonly Item[],
): string {
  return formatCsvRows(items.map((item) => columns.map((column) => column.getCell(item))));
}

/** Returns the chunks of one table: title, header, `rowChunks` and an empty row. */
export function formatTable(
  title: string,
  columns: readonly { header: string }[],
  rowChunks: readonly string[],
): string[] {
  if (rowChunks.every((chunk) => chunk === '')) return [];
  return [formatCsvRows([[title], columns.map(({ header }) => header)]), ...rowChunks, NEWLINE];
}

export function formatHeader(name: string, unit: string): string {
  return `${name} (${unit})`;
}

/** Turns the screen's `1,656` into `1656`, which a spreadsheet cannot mistake for a decimal. */
export function removeGrouping(formattedNumber: string): string {
  return formattedNumber.replaceAll(',', '');
}
