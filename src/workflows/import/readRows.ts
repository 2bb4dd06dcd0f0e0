import { getLoggableRange, type Day } from '@/domain/days';

import { processInBatches, type ProgressListener } from '../batchProcessing';
import { createConventions } from './conventions';
import {
  QUESTION_CHOICES,
  type Answers,
  type AskQuestion,
  type Question,
  type QuestionId,
} from './questions';
import { Row } from './row';
import { SkippedRowError, type SkippedRow } from './skippedRows';
import type { ImportSource, SourceTable } from './splitTables';
import type { ImportKind, RowRecord } from './tableFormat';

export type NumberedRecord = RowRecord & { rowNumber: number; exportedId: string | null };

export interface ImportReading {
  kind: ImportKind;
  /** Every question that the file raises, answered or not. */
  questions: Question[];
  /** While true, `records`, `skippedRows` and `omittedCells` are empty. */
  hasOpenQuestions: boolean;
  records: NumberedRecord[];
  skippedRows: SkippedRow[];
  /** The cells that are left out of rows that are otherwise read. */
  omittedCells: SkippedRow[];
  /** The headers of the columns that are not read. */
  ignoredColumns: string[];
}

export interface ReadOptions {
  answers: Answers;
  today: Day;
}

function identifyKind(tables: readonly SourceTable[]): ImportKind {
  if (tables.some(({ columnsByField }) => columnsByField.has('id'))) return 'lipidary';
  return tables.find(({ format }) => format.kind !== 'spreadsheet')?.format.kind ?? 'spreadsheet';
}

function listIgnoredColumns({ titles, columnsByField }: SourceTable): string[] {
  const usedIndexes = new Set([...columnsByField.values()].flat().map(({ index }) => index));
  return titles
    .map((title) => title.trim())
    .filter((title, index) => title && !usedIndexes.has(index));
}

/** Extra cells shift figures into other columns, and a cut-off row may end inside a number. */
function checkCellCount(row: Row, table: SourceTable, source: ImportSource): void {
  const { cells, rowNumber } = row.source;
  if (cells.slice(table.titles.length).some((cell) => cell.trim() !== '')) row.skip('extraCells');
  // People who type a table omit its trailing empty cells; trackers never do.
  const isShort = cells.length < table.titles.length && table.format.kind !== 'spreadsheet';
  if (isShort && rowNumber === source.unterminatedRowNumber) row.skip('truncated');
}

/** Converts the rows of `source` to records. It does not depend on what the device holds. */
export async function readRows(
  source: ImportSource,
  { answers, today }: ReadOptions,
  onProgress?: ProgressListener,
): Promise<ImportReading> {
  const questionsById = new Map<QuestionId, Question>();
  const askQuestion: AskQuestion = (id, example) => {
    if (!questionsById.has(id)) questionsById.set(id, { id, example });
    // Reading on with a placeholder finds all of the file's questions in one pass.
    return answers[id] ?? QUESTION_CHOICES[id][0];
  };

  const omittedCells: SkippedRow[] = [];
  const loggableRange = getLoggableRange(today);
  const tasks = source.tables.flatMap((table) => {
    const conventions = createConventions(source, table, askQuestion, loggableRange);
    const contentIndexes = [...table.columnsByField]
      .flatMap(([field, columns]) => (field === 'date' || field === 'id' ? [] : columns))
      .map(({ index }) => index);
    const environment = { table, contentIndexes, conventions, loggableRange };
    const rows = table.rows.map((row) => new Row(row, environment));
    const readRow = table.format.createRowReader({
      rows,
      askQuestion,
      reportOmittedCell: (cell) => omittedCells.push(cell),
    });
    return rows.map((row) => ({ row, table, readRow }));
  });

  const records: NumberedRecord[] = [];
  const skippedRows: SkippedRow[] = [];
  await processInBatches(tasks, { onProgress }, (batch) => {
    for (const { row, table, readRow } of batch) {
      try {
        checkCellCount(row, table, source);
        const { rowNumber } = row.source;
        const exportedId = row.readExportedId();
        for (const record of readRow(row)) records.push({ rowNumber, exportedId, ...record });
      } catch (error) {
        if (!(error instanceof SkippedRowError)) throw error;
        skippedRows.push(error.skippedRow);
      }
    }
  });

  const kind = identifyKind(source.tables);
  const questions = [...questionsById.values()];
  const hasOpenQuestions = questions.some(({ id }) => answers[id] === undefined);
  return {
    kind,
    questions,
    hasOpenQuestions,
    records: hasOpenQuestions ? [] : records,
    skippedRows: hasOpenQuestions ? [] : skippedRows,
    omittedCells: hasOpenQuestions ? [] : omittedCells,
    // The app's own unread columns are all derived from the others.
    ignoredColumns:
      kind === 'lipidary' ? [] : [...new Set(source.tables.flatMap(listIgnoredColumns))],
  };
}
