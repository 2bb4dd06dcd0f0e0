import type { Day } from '@/domain/days';

import { findRequiredDateOrders, parseDateText, type DateOrder } from './dateText';
import { detectDecimalMark, type DecimalMark } from './numberText';
import type { AskQuestion } from './questions';
import type { ImportSource, SourceTable } from './splitTables';
import type { Column } from './tableFormat';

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
  return name.endsWith('mmddyyyy') ? 'monthFirst' : null;
}

function listDateCells({ rows, columnsByField }: SourceTable): Set<string> {
  const index = columnsByField.get('date')?.[0]?.index ?? -1;
  return new Set(rows.map(({ cells }) => cells[index]?.trim() ?? ''));
}

function findDecimalMark({ rows }: SourceTable, columns: readonly Column[]): DecimalMark | null {
  for (const { cells } of rows) {
    for (const { index } of columns) {
      const mark = detectDecimalMark(cells[index]?.trim() ?? '');
      if (mark) return mark;
    }
  }
  return null;
}

function findFileDecimalMark({ tables, delimiter }: ImportSource): DecimalMark | null {
  for (const table of tables) {
    const mark = findDecimalMark(table, [...table.columnsByField.values()].flat());
    if (mark) return mark;
  }
  // Spreadsheets separate cells with a comma only where the decimal mark is a point.
  return delimiter === ',' ? 'point' : null;
}

export function createConventions(
  source: ImportSource,
  table: SourceTable,
  askQuestion: AskQuestion,
): Conventions {
  const requiredOrders = findRequiredDateOrders(listDateCells(table));
  const daysByText = new Map<string, Day | null>();
  const marksByColumn = new Map<Column, DecimalMark>();

  function resolveDateOrder(text: string): DateOrder {
    const [order, conflictingOrder] = requiredOrders;
    if (order && !conflictingOrder) return order;
    const statedOrder = findStatedDateOrder(table);
    if (!order && statedOrder) return statedOrder;
    if (!order && table.format.hasUsDates && text.includes('/')) return 'monthFirst';
    return askQuestion('dateOrder', text);
  }

  function parseDay(text: string): Day | null {
    const readings = parseDateText(text);
    const { dayFirst, monthFirst } = readings;
    const isAmbiguous = dayFirst !== null && monthFirst !== null && dayFirst !== monthFirst;
    return isAmbiguous ? readings[resolveDateOrder(text)] : (dayFirst ?? monthFirst);
  }

  return {
    resolveDay(text) {
      if (!daysByText.has(text)) daysByText.set(text, parseDay(text));
      return daysByText.get(text) ?? null;
    },
    resolveDecimalMark(column, text) {
      const mark =
        marksByColumn.get(column) ??
        findDecimalMark(table, [column]) ??
        findFileDecimalMark(source) ??
        askQuestion('decimalMark', text);
      marksByColumn.set(column, mark);
      return mark;
    },
  };
}
