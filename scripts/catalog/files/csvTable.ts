import type { Readable } from 'node:stream';

import Papa from 'papaparse';

import type { RecordOutcome } from '../buildReport';

/** Returns a row's trimmed field by its lower-case column name; '' if there is no such column. */
export type GetField = (column: string) => string;

export interface Table {
  /** Identifies the table in error messages. */
  name: string;
  encoding?: BufferEncoding;
  openStream(): Promise<Readable>;
}

/** Checks `header` and returns a function that gives access by column name to the fields of a row. */
export function parseHeader(
  tableName: string,
  header: readonly string[],
  requiredColumns: readonly string[],
): (fields: readonly string[]) => GetField {
  const indexes = new Map(header.map((column, index) => [column.trim().toLowerCase(), index]));
  const missingColumns = requiredColumns.filter((column) => !indexes.has(column));
  if (missingColumns.length > 0) {
    throw new Error(`The first row of ${tableName} lacks the columns ${missingColumns.join(', ')}`);
  }
  return (fields) => (column) => {
    const index = indexes.get(column);
    return index === undefined ? '' : (fields[index]?.trim() ?? '');
  };
}

/** Copies a field that will be kept, since a V8 substring holds its whole input chunk in memory. */
export function detachText(text: string): string {
  return Buffer.from(text).toString();
}

/**
 * Streams a CSV table to `onRow`. A row with too many or too few fields is dropped,
 * because its figures may be under the wrong columns.
 */
export async function readCsvTable(
  table: Table,
  requiredColumns: readonly string[],
  record: RecordOutcome,
  onRow: (getField: GetField) => void,
): Promise<void> {
  const stream = (await table.openStream()).setEncoding(table.encoding ?? 'utf8');
  let header: { length: number; bindRow: (fields: string[]) => GetField } | undefined;

  function handleRow(fields: string[]): void {
    if (!header)
      header = { length: fields.length, bindRow: parseHeader(table.name, fields, requiredColumns) };
    else if (fields.length === header.length) onRow(header.bindRow(fields));
    else record('dropped', `wrong number of fields in ${table.name}`);
  }

  await new Promise((resolve, reject) => {
    Papa.parse<string[]>(stream, {
      delimiter: ',',
      skipEmptyLines: true,
      beforeFirstChunk: (chunk) => chunk.replace(/^\ufeff/, ''),
      chunk: ({ data }) => data.forEach(handleRow),
      complete: resolve,
      error: reject,
    });
  }).finally(() => stream.destroy());
  if (!header) throw new Error(`${table.name} is empty`);
}
