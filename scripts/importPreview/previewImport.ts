import type { Day } from '@/domain/days';
import { sumNutrientByDay } from '@/domain/diary/totals';
import { LIPID_KEYS } from '@/domain/health/lipidResult';
import { roundToDecimals } from '@/domain/text/formatNumber';
import type { IncomingFile } from '@/services/files/files';
import { formatQuestion, listAnswerChoices } from '@/workflows/import/questions';
import { readRows, type ReadOptions } from '@/workflows/import/readRows';
import { formatSkipReason } from '@/workflows/import/skippedRows';
import { splitTables } from '@/workflows/import/splitTables';
import type { ImportKind } from '@/workflows/import/tableFormat';

const PRINTED_DECIMALS = 4;

interface ImportPreview {
  kind: ImportKind;
  /** `cholesterolMg` is null for a day on which no entry has the figure. */
  days: Record<Day, { cholesterolMg: number | null }>;
  lipids: Record<string, Day | number | null>[];
  weights: { date: Day; kg: number | null }[];
  skipped: { row: number; reason: string }[];
  questions: { id: string; text: string; choices: readonly string[] }[];
}

function roundFigure(value: number | null): number | null {
  return value === null ? null : roundToDecimals(value, PRINTED_DECIMALS);
}

/** Returns what the app would read from `file` on a device that holds nothing. */
export async function previewImport(
  file: IncomingFile,
  options: ReadOptions,
): Promise<ImportPreview> {
  const { kind, records, skippedRows, omittedCells, questions } = await readRows(
    await splitTables(file),
    options,
  );
  const entries = records.flatMap(({ table, data }) => (table === 'logEntries' ? [data] : []));
  const panels = records.flatMap(({ table, data }) => (table === 'lipidResults' ? [data] : []));
  const weighIns = records.flatMap(({ table, data }) => (table === 'weightEntries' ? [data] : []));

  return {
    kind,
    days: Object.fromEntries(
      sumNutrientByDay(entries, 'cholesterolMg').map(({ date, amount }) => [
        date,
        { cholesterolMg: roundFigure(amount) },
      ]),
    ),
    lipids: panels.map((panel) => ({
      date: panel.date,
      ...Object.fromEntries(LIPID_KEYS.map((key) => [key, roundFigure(panel[key])])),
    })),
    weights: weighIns.map(({ date, kg }) => ({ date, kg: roundFigure(kg) })),
    skipped: [...omittedCells, ...skippedRows].map((row) => ({
      row: row.rowNumber,
      reason: formatSkipReason(row),
    })),
    questions: questions
      .filter(({ id }) => options.answers[id] === undefined)
      .map((question) => ({
        id: question.id,
        text: formatQuestion(question),
        choices: listAnswerChoices(question).map(({ value }) => value),
      })),
  };
}
