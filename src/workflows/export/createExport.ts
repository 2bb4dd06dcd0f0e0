import { listLogEntries } from '@/db/logEntries';
import { listRecordDays, readRecordSummary } from '@/db/recordCounts';
import { selectRecords } from '@/db/recordQueries';
import { groupByDay, type DayRange } from '@/domain/days';
import { MEALS } from '@/domain/diary/meals';
import { findEnclosingRange, type RecordSummary } from '@/domain/records/recordSummary';
import type { StoredRecord } from '@/domain/records/tables';
import type { UnitSystem } from '@/domain/units';
import { i18n } from '@/locales/i18n';
import type { OutgoingFile } from '@/services/files/files';
import type { SqlReader } from '@/sql/connection';

import { processInBatches, readInBatches, type ProgressListener } from '../batchProcessing';
import { BYTE_ORDER_MARK } from '../readFileText';
import { formatItemRows, formatTable, type CsvColumn } from './csvText';
import { listDailyTotalColumns, listEntryColumns, sumDay } from './diaryColumns';
import {
  listExerciseColumns,
  listLipidColumns,
  listNoteColumns,
  listVitalColumns,
  listWeightColumns,
} from './healthColumns';

const EXPORTED_TABLES = [
  'lipidResults',
  'weightEntries',
  'vitalReadings',
  'exerciseEntries',
  'dayNotes',
  'logEntries',
] as const;

const DAYS_PER_BATCH = 30;

interface ExportOptions {
  range: DayRange;
  unitSystem: UnitSystem;
}

/** Returns what an export of `range` would hold. */
export function readExportSummary(reader: SqlReader, range: DayRange): Promise<RecordSummary> {
  return readRecordSummary(reader, { range, tables: EXPORTED_TABLES });
}

/** Lets an import recognise a record that has been edited since, or that only the account holds. */
function createIdColumn(): CsvColumn<{ id: string }> {
  return { header: i18n.t('csv.columns.id'), getCell: ({ id }) => id };
}

async function formatRecordTable<Table extends (typeof EXPORTED_TABLES)[number]>(
  reader: SqlReader,
  range: DayRange,
  table: Table,
  dataColumns: readonly CsvColumn<StoredRecord<Table>>[],
): Promise<string[]> {
  const records = await selectRecords(
    reader,
    table,
    "AND date BETWEEN ? AND ? ORDER BY date, data ->> 'createdAt'",
    [range.start, range.end],
  );
  // A note's id is its date.
  const columns = table === 'dayNotes' ? dataColumns : [...dataColumns, createIdColumn()];
  const rowChunks: string[] = [];
  await processInBatches(records, {}, (batch) => {
    rowChunks.push(formatItemRows<StoredRecord<Table>>(columns, batch));
  });
  const title: (typeof EXPORTED_TABLES)[number] = table;
  return formatTable(i18n.t(`yourData.tables.${title}`), columns, rowChunks);
}

async function formatDiaryTables(
  reader: SqlReader,
  range: DayRange,
  onProgress?: ProgressListener,
): Promise<string[]> {
  const totalColumns = listDailyTotalColumns();
  const entryColumns = [...listEntryColumns(), createIdColumn()];
  const totalChunks: string[] = [];
  const entryChunks: string[] = [];

  const days = await listRecordDays(reader, 'logEntries', range);
  await readInBatches(days, {
    onProgress,
    batchSize: DAYS_PER_BATCH,
    readRows: (batch) => listLogEntries(reader, findEnclosingRange(batch) ?? range),
    processRows(entries) {
      const loggedDays = [...groupByDay(entries)];
      const entriesInMealOrder = loggedDays.flatMap(([, dayEntries]) =>
        MEALS.flatMap((meal) => dayEntries.filter((entry) => entry.meal === meal)),
      );
      totalChunks.push(formatItemRows(totalColumns, loggedDays.map(sumDay)));
      entryChunks.push(formatItemRows(entryColumns, entriesInMealOrder));
    },
  });

  return [
    ...formatTable(i18n.t('csv.dailyTotals'), totalColumns, totalChunks),
    ...formatTable(i18n.t('yourData.tables.logEntries'), entryColumns, entryChunks),
  ];
}

/** Returns one CSV file of stacked tables, because the share sheet takes a single file. */
export async function createExport(
  reader: SqlReader,
  { range, unitSystem }: ExportOptions,
  onProgress?: ProgressListener,
): Promise<OutgoingFile> {
  // The short tables come first, where thousands of food entries cannot hide them.
  const chunks = [
    BYTE_ORDER_MARK,
    ...(await formatRecordTable(reader, range, 'lipidResults', listLipidColumns(unitSystem))),
    ...(await formatRecordTable(reader, range, 'weightEntries', listWeightColumns(unitSystem))),
    ...(await formatRecordTable(reader, range, 'vitalReadings', listVitalColumns(unitSystem))),
    ...(await formatRecordTable(reader, range, 'exerciseEntries', listExerciseColumns())),
    ...(await formatRecordTable(reader, range, 'dayNotes', listNoteColumns())),
    ...(await formatDiaryTables(reader, range, onProgress)),
  ];
  return { name: i18n.t('csv.fileName', { ...range }), type: 'csv', chunks };
}
