import Papa from 'papaparse';

import { parseNumber } from '@/domain/text/parseNumber';
import { i18n } from '@/locales/i18n';
import type { IncomingFile } from '@/services/files/files';

import { yieldIfDue, type ProgressListener } from '../batchProcessing';
import { readFileText, RejectedFileError } from '../readFileText';
import { parseDateText } from './dateText';
import { TABLE_FORMATS, UNKNOWN_FORMAT } from './formats/tableFormats';
import { parseHeader, parseUnit } from './headerText';
import { hasDateHeader, matchColumns, type ColumnsByField, type TableFormat } from './tableFormat';

const MAX_IMPORT_MEGABYTES = 50;
const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_LENGTH = 256_000;
const MAX_TITLE_ROW_COUNT = 50;
/** Above the 1,048,576 rows of a spreadsheet, which may save its empty ones too. */
const MAX_ROW_COUNT = 1_100_000;
/** The first bytes of a ZIP archive, which an Excel workbook also is. */
const ZIP_SIGNATURE = 'PK\x03\x04';

export interface SourceRow {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  cells: string[];
}

export interface SourceTable {
  format: TableFormat;
  titles: string[];
  columnsByField: ColumnsByField;
  rows: SourceRow[];
}

/** A file split into tables, whose cells are still text. */
export interface ImportSource {
  fileName: string;
  delimiter: string;
  tables: SourceTable[];
  /** The last row, if no line break follows it. */
  unterminatedRowNumber: number | null;
}

function rejectImport(
  cause: 'archive' | 'unrecognized' | 'unclosedQuote' | 'tooManyRows',
  row = 1,
): never {
  throw new RejectedFileError(i18n.t(`dataImport.errors.${cause}`, { row }));
}

function createTable(titles: string[]): SourceTable {
  for (const format of TABLE_FORMATS) {
    const columnsByField = matchColumns(format, titles);
    if (columnsByField) return { format, titles, columnsByField, rows: [] };
  }
  return { format: UNKNOWN_FORMAT, titles, columnsByField: new Map(), rows: [] };
}

/** Papa Parse guesses from row lengths, which titles and decimal commas mislead; a header cannot. */
function findDelimiter(text: string): string | undefined {
  return DELIMITERS.find((delimiter) =>
    Papa.parse<string[]>(text.slice(0, CHUNK_LENGTH), { delimiter, preview: MAX_TITLE_ROW_COUNT })
      .data.filter(hasDateHeader)
      .some((cells) => createTable(cells).format !== UNKNOWN_FORMAT),
  );
}

/** Parses `text` a chunk at a time, and lets the UI run between chunks. */
function parseInChunks(
  text: string,
  delimiter: string,
  onChunk: (chunk: Papa.ParseResult<string[]>) => void,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const config = {
      delimiter,
      chunkSize: CHUNK_LENGTH,
      complete: () => resolve(),
      chunk(chunk: Papa.ParseResult<string[]>, parser: Papa.Parser): void {
        parser.pause();
        yieldIfDue()
          .then(() => onChunk(chunk))
          .then(() => parser.resume())
          .catch(reject);
      },
    };
    Papa.parse<string[]>(text, config);
  });
}

function isFilled(cell: string): boolean {
  return cell.trim() !== '';
}

function hasDateDigits({ columnsByField }: SourceTable, { cells }: SourceRow): boolean {
  return columnsByField.get('date')?.some(({ index }) => /\d/.test(cells[index] ?? '')) ?? false;
}

function startTable(tables: SourceTable[], titles: string[]): void {
  const table = tables.at(-1);
  const isAfterTitle = table?.rows.at(-1)?.cells.filter(isFilled).length === 1;
  if (isAfterTitle) table?.rows.pop();
  // Files that were joined end to end repeat their header.
  if (table?.titles.join() === titles.join()) return;

  const nextTable = createTable(titles);
  if (table || nextTable.format !== UNKNOWN_FORMAT) tables.push(nextTable);
}

/** Whether `cells` continues the header with the columns' units, or with only symbols. */
function isUnitRow(table: SourceTable, cells: readonly string[]): boolean {
  if (table.rows.length > 0 || /\d/.test(cells.join().normalize('NFKC'))) return false;
  return cells.some(parseUnit) || cells.every((cell) => parseHeader(cell).name === '');
}

/** Tells a table's row from a title: it starts with a date and has a number. */
function isDataRow([firstCell = '', ...otherCells]: readonly string[]): boolean {
  const hasDate = Object.values(parseDateText(firstCell)).some((day) => day !== null);
  return hasDate && otherCells.some((cell) => parseNumber(cell) !== null);
}

/** Adds `row` to the last of `tables`, or starts a new table if it is a header. */
function addRow(tables: SourceTable[], row: SourceRow): void {
  const { cells } = row;
  const table = tables.at(-1);
  if (!cells.some(isFilled)) return;

  if (!(table && hasDateDigits(table, row)) && hasDateHeader(cells)) {
    startTable(tables, cells);
  } else if (table && isUnitRow(table, cells)) {
    const titles = table.titles.map((title, index) => {
      const unitText = cells[index] ?? '';
      return parseUnit(unitText) && !parseHeader(title).unit ? `${title} ${unitText}` : title;
    });
    tables.splice(-1, 1, createTable(titles));
  } else if (table) {
    table.rows.push(row);
  } else if (isDataRow(cells)) {
    // The first table has an unknown header. Its rows are kept so that the preview lists them.
    tables.push({ ...createTable(cells.map(() => '')), rows: [row] });
  }
}

/** Finds the tables in `file` by their headers. Rejects with a `RejectedFileError` if it has none. */
export async function splitTables(
  file: IncomingFile,
  onProgress?: ProgressListener,
): Promise<ImportSource> {
  // Papa Parse accepts only one kind of line ending in a file.
  const text = (await readFileText(file, MAX_IMPORT_MEGABYTES)).replace(/\r\n?/g, '\n');
  if (text.startsWith(ZIP_SIGNATURE)) rejectImport('archive');
  const delimiter = findDelimiter(text) ?? rejectImport('unrecognized');

  const tables: SourceTable[] = [];
  let rowCount = 0;
  await parseInChunks(text, delimiter, ({ data, errors, meta }) => {
    // An error past `data` is in the chunk's incomplete last row, which the next chunk repeats.
    const error = errors.find(({ row = 0 }) => row < data.length);
    if (error) rejectImport('unclosedQuote', rowCount + (error.row ?? 0) + 1);
    if (rowCount + data.length > MAX_ROW_COUNT) rejectImport('tooManyRows', MAX_ROW_COUNT);

    for (const cells of data) {
      rowCount += 1;
      addRow(tables, { rowNumber: rowCount, cells });
    }
    onProgress?.(meta.cursor / text.length);
  });

  const unterminatedRowNumber = text.endsWith('\n') ? null : rowCount;
  return { fileName: file.name, delimiter, tables, unterminatedRowNumber };
}
