import type { LipidKey } from '@/domain/health/lipidResult';
import type { VitalKey } from '@/domain/health/vitals';
import type { NutrientKey } from '@/domain/nutrients';
import type { RecordData } from '@/domain/records/tables';
import { csv } from '@/locales/en/csv';

import { parseHeader, type Header, type Unit } from './headerText';
import type { Row, TableContext } from './row';

export type ImportKind = 'cronometer' | 'myFitnessPal' | 'loseIt' | 'lipidary' | 'spreadsheet';

// prettier-ignore
export type Field =
  | NutrientKey | LipidKey | VitalKey
  | 'date' | 'id' | 'meal' | 'name' | 'brand' | 'quantity' | 'unit' | 'amount' | 'type' | 'note'
  | 'deleted' | 'unknownCount' | 'weight' | 'fasting' | 'diastolic' | 'minutes' | 'met';

type ImportedTable =
  | 'logEntries'
  | 'lipidResults'
  | 'weightEntries'
  | 'vitalReadings'
  | 'exerciseEntries'
  | 'dayNotes';

/** A record that has been read from a row and has no id yet. */
export type RowRecord = {
  [Table in ImportedTable]: { table: Table; data: RecordData<Table> };
}[ImportedTable];

export type IdentifiedRecord = RowRecord & { id: string };

/** The headers that each field may have, the preferred one first. Case and punctuation are ignored. */
export type ColumnNames = Partial<Record<Field, readonly string[]>>;

/** One kind of table. Every table also has a date column, and may have the app's ids. */
export interface TableFormat {
  kind: ImportKind;
  columns: ColumnNames;
  /** A header must have at least one field of each group. */
  requiredFields: readonly (readonly Field[])[];
  /** A header that has any of these names is not of this format. */
  excludedNames?: readonly string[];
  /** Returns false for a column that must not be read in `unit`. */
  acceptsUnit?(field: Field, unit: Unit | null): boolean;
  /** Whether the tracker is known to write `MM/DD/YYYY`. */
  hasUsDates?: boolean;
  /** Fields that never have three decimals, so that `1,656` and `1.656` are both thousands. */
  integerFields?: readonly Field[];
  /** The reader returns a row's records, or skips the row by calling `row.skip`. */
  createRowReader(table: TableContext): (row: Row) => RowRecord[];
}

export interface Column extends Header {
  index: number;
  title: string;
}

/** A field has several columns if the header repeats its name, as for two units. */
export type ColumnsByField = ReadonlyMap<Field, readonly Column[]>;

// prettier-ignore
const DATE_NAMES = [
  'Date', 'Day', 'Test date', 'Date of test', 'Lab date', 'Result date', 'Collection date',
  'Date collected', 'Date/time', 'Date (DD/MM/YYYY)', 'Date (MM/DD/YYYY)', 'Date (YYYY-MM-DD)',
];

function parseColumns(titles: readonly string[]): Column[] {
  return titles.map((title, index) => ({ ...parseHeader(title), index, title: title.trim() }));
}

function findColumns(columns: readonly Column[], names: readonly string[]): Column[] {
  for (const { name } of names.map(parseHeader)) {
    const matches = columns.filter((column) => column.name === name);
    if (matches.length > 0) return matches;
  }
  return [];
}

export function hasDateHeader(cells: readonly string[]): boolean {
  const candidates = cells.filter((cell) => /date|day/i.test(cell.normalize('NFKC')));
  return candidates.length > 0 && findColumns(parseColumns(candidates), DATE_NAMES).length > 0;
}

/** Returns the columns of the header row `titles`, or null if it is not a header of `format`. */
export function matchColumns(
  format: TableFormat,
  titles: readonly string[],
): ColumnsByField | null {
  const allColumns = parseColumns(titles);
  if (findColumns(allColumns, format.excludedNames ?? []).length > 0) return null;

  const columnsByField = new Map<Field, Column[]>();
  const namesByField = Object.entries({
    date: DATE_NAMES,
    id: [csv.columns.id],
    ...format.columns,
  });
  for (const [field, names] of namesByField as [Field, string[]][]) {
    const usableColumns = allColumns.filter(
      ({ unit }) => format.acceptsUnit?.(field, unit) ?? true,
    );
    const columns = findColumns(usableColumns, names);
    if (columns.length > 0) columnsByField.set(field, columns);
  }

  const isMatch = format.requiredFields.every((fields) =>
    fields.some((field) => columnsByField.has(field)),
  );
  return isMatch ? columnsByField : null;
}
