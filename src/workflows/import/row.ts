import { isInRange, type Day, type DayRange } from '@/domain/days';
import type { NumberRange } from '@/domain/text/fieldSchemas';

import { unescapeFormula } from '../export/csvText';
import type { Conventions } from './conventions';
import {
  inferMarkFromInteger,
  parseMeasurement,
  type DecimalMark,
  type Measurement,
} from './numberText';
import type { AskQuestion } from './questions';
import { SkippedRowError, type SkippedRow, type SkipReason } from './skippedRows';
import type { SourceRow, SourceTable } from './splitTables';
import type { Column, Field } from './tableFormat';

const UNKNOWN_VALUE = /^(#?n\/?a|nan|null|none|unknown|[-–—?]+)$/i;
const RECORD_ID = /^[\w:-]{1,100}$/;
const TRUE_VALUE = /^(1([.,]0+)?|true|t|yes|y|x)$/i;
const FALSE_VALUE = /^(0([.,]0+)?|false|f|no|n)$/i;

/** What a format's row reader may use beyond the current row. */
export interface TableContext {
  rows: readonly Row[];
  askQuestion: AskQuestion;
  /** Lists a cell that is left out of a row that is otherwise read. */
  reportOmittedCell(cell: SkippedRow): void;
}

interface RowEnvironment {
  table: SourceTable;
  /** The indexes of the known columns other than the date and id. */
  contentIndexes: number[];
  conventions: Conventions;
  loggableRange: DayRange;
}

/** Reads one row's cells by field. A method that meets an invalid cell skips the row. */
export class Row {
  readonly source: SourceRow;
  private readonly environment: RowEnvironment;
  private contentText: string | undefined;

  constructor(source: SourceRow, environment: RowEnvironment) {
    this.source = source;
    this.environment = environment;
  }

  private getCell(column: Column | undefined): string {
    return column ? (this.source.cells[column.index]?.trim() ?? '') : '';
  }

  /** Returns the first of the field's columns that has a value in this row. */
  private findColumn(field: Field): Column | undefined {
    const columns = this.environment.table.columnsByField.get(field);
    if (!columns || columns.length === 1) return columns?.[0];
    return columns.find((column) => this.getCell(column) !== '') ?? columns[0];
  }

  /** Throws a `SkippedRowError`. `field` is the cell that `reason` refers to. */
  skip(reason: SkipReason, field?: Field): never {
    const column = field && this.findColumn(field);
    const { rowNumber } = this.source;
    const text = this.getCell(column);
    throw new SkippedRowError({ rowNumber, reason, column: column?.title, text });
  }

  /** Returns an empty string if the table has no such column. */
  readText(field: Field): string {
    return unescapeFormula(this.getCell(this.findColumn(field)));
  }

  /** Returns the cells of the known columns other than the date and id, joined. */
  getContentText(): string {
    const { cells } = this.source;
    this.contentText ??= this.environment.contentIndexes.map((index) => cells[index]).join('\0');
    return this.contentText;
  }

  hasText(field: Field, text: string): boolean {
    return this.readText(field).toLowerCase() === text.toLowerCase();
  }

  /** Returns the record id in a row of the app's own export, or null. */
  readExportedId(): string | null {
    const id = this.readText('id');
    return RECORD_ID.test(id) ? id : null;
  }

  readDay(): Day {
    const { conventions, loggableRange } = this.environment;
    const text = this.readText('date') || this.skip('emptyCell', 'date');
    const day = conventions.resolveDay(text) ?? this.skip('invalidDate', 'date');
    return isInRange(day, loggableRange) ? day : this.skip('dateOutOfRange', 'date');
  }

  /** Returns the date, and a `createdAt` that keeps the day's rows in the file's order. */
  readDateFields(): { date: Day; createdAt: string } {
    const date = this.readDay();
    return { date, createdAt: new Date(Date.parse(date) + this.source.rowNumber).toISOString() };
  }

  /** Returns null if the cell is neither true nor false. */
  readBoolean(field: Field): boolean | null {
    const text = this.readText(field);
    if (TRUE_VALUE.test(text)) return true;
    return FALSE_VALUE.test(text) ? false : null;
  }

  /**
   * Returns null for an unknown value. The unit is the cell's own, or else the header's.
   * `prefixLength` is the number of characters to ignore before the number.
   */
  readMeasurement(field: Field, prefixLength = 0): Measurement | null {
    const column = this.findColumn(field);
    const text = this.getCell(column).slice(prefixLength);
    if (!column || text === '') return null;

    const measurement = parseMeasurement(text, (digits) =>
      this.resolveDecimalMark(field, column, digits),
    );
    if (measurement) return { value: measurement.value, unit: measurement.unit ?? column.unit };
    return UNKNOWN_VALUE.test(text) ? null : this.skip('invalidNumber', field);
  }

  private resolveDecimalMark(field: Field, column: Column, digits: string): DecimalMark {
    const { table, conventions } = this.environment;
    const isInteger = table.format.integerFields?.includes(field);
    const impliedMark = isInteger ? inferMarkFromInteger(digits) : null;
    return impliedMark ?? conventions.resolveDecimalMark(column, digits);
  }

  /** Returns `value`, which was read from `field`, if it is within `range`. */
  checkRange(field: Field, value: number, { min, max }: NumberRange): number {
    return value >= min && value <= max ? value : this.skip('outOfRange', field);
  }

  /** Returns null for an unknown value. */
  readNumber(field: Field, range: NumberRange): number | null {
    const measurement = this.readMeasurement(field);
    return measurement && this.checkRange(field, measurement.value, range);
  }
}
