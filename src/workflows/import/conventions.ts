import type { Day, DayRange } from '@/domain/days';

import { findPossibleDateOrders, parseDateText, type DateOrder } from './dateText';
import { detectDecimalMark, inferMarkFromInteger, type DecimalMark } from './numberText';
import type { AskQuestion } from './questions';
import type { ImportSource, SourceTable } from './splitTables';
import type { Column, Field } from './tableFormat';

/** A note or name such as `5,2` says nothing about the file's decimal mark. */
const TEXT_FIELDS: Field[] = ['date', 'id', 'meal', 'name', 'brand', 'unit', 'type', 'note'];

/** Settles what one cell leaves open: from the rest of the file, or else by asking. */
export interface Conventions {
  /** Returns null if `text` is not a date. */
  resolveDay(text: string): Day | null;
  resolveDecimalMark(column: Column, text: string): DecimalMark;
}

/** Returns the order that a header such as `Date (DD/MM/YYYY)` states. */
function findStatedDateOrder({ columnsByField }: SourceTable): DateOrder | null {
  const name = columnsByField.get('date')?.[0]?.name ?? '';
  if (name.endsWith('ddmmyyyy')) return 'dayFirst';
  if (name.endsWith('yyyymmdd')) return 'yearFirst';
  return name.endsWith('mmddyyyy') ? 'monthFirst' : null;
}

function listDateCells({ rows, columnsByField }: SourceTable): Set<string> {
  const index = columnsByField.get('date')?.[0]?.index ?? -1;
  return new Set(rows.map(({ cells }) => cells[index]?.trim() ?? ''));
}

/** Returns the first mark that `detectMark` finds in each of `columns`. */
function findDecimalMarks(
  { rows }: SourceTable,
  columns: readonly Column[],
  detectMark = detectDecimalMark,
): DecimalMark[] {
  return columns.flatMap(({ index }) => {
    for (const { cells } of rows) {
      const mark = detectMark(cells[index]?.trim() ?? '');
      if (mark) return mark;
    }
    return [];
  });
}

function listColumns(table: SourceTable, isIncluded: (field: Field) => boolean): Column[] {
  return [...table.columnsByField].flatMap(([field, columns]) =>
    isIncluded(field) ? columns : [],
  );
}

function findFileDecimalMarks({ tables }: ImportSource): DecimalMark[] {
  return tables.flatMap((table) => {
    const numberColumns = listColumns(table, (field) => !TEXT_FIELDS.includes(field));
    return findDecimalMarks(table, numberColumns);
  });
}

/** Returns the decimal marks that the thousands separators in integer columns imply. */
function findImpliedDecimalMarks(table: SourceTable): DecimalMark[] {
  const { integerFields = [] } = table.format;
  const integerColumns = listColumns(table, (field) => integerFields.includes(field));
  return findDecimalMarks(table, integerColumns, inferMarkFromInteger);
}

export function createConventions(
  source: ImportSource,
  table: SourceTable,
  askQuestion: AskQuestion,
  loggableRange: DayRange,
): Conventions {
  const possibleOrders = findPossibleDateOrders(listDateCells(table), loggableRange);
  const daysByText = new Map<string, Day | null>();
  const marksByColumn = new Map<Column, DecimalMark>();
  let fileMarks: DecimalMark[] | undefined;

  function resolveDateOrder(text: string): DateOrder {
    const [order, otherOrder] = possibleOrders;
    if (order && !otherOrder) return order;
    const isUsDate = table.format.hasUsDates && text.includes('/');
    const statedOrder = findStatedDateOrder(table) ?? (isUsDate ? 'monthFirst' : null);
    if (statedOrder && possibleOrders.includes(statedOrder)) return statedOrder;
    return askQuestion('dateOrder', text);
  }

  function parseDay(text: string): Day | null {
    const readings = parseDateText(text);
    const [day = null, otherDay] = new Set(Object.values(readings).filter(Boolean));
    return otherDay ? readings[resolveDateOrder(text)] : day;
  }

  /** Returns null if the file's numbers show no mark, or both. */
  function inferDecimalMark(column: Column): DecimalMark | null {
    let marks = findDecimalMarks(table, [column]);
    if (marks.length === 0) {
      fileMarks ??= findFileDecimalMarks(source);
      marks = fileMarks;
    }
    const [mark, conflictingMark] = new Set([...marks, ...findImpliedDecimalMarks(table)]);
    if (conflictingMark) return null;
    // Spreadsheets separate cells with a comma only where the decimal mark is a point.
    return mark ?? (source.delimiter === ',' ? 'point' : null);
  }

  return {
    resolveDay(text) {
      if (!daysByText.has(text)) daysByText.set(text, parseDay(text));
      return daysByText.get(text) ?? null;
    },
    resolveDecimalMark(column, text) {
      const mark =
        marksByColumn.get(column) ?? inferDecimalMark(column) ?? askQuestion('decimalMark', text);
      marksByColumn.set(column, mark);
      return mark;
    },
  };
}
