import type { UseQueryResult } from '@tanstack/react-query';

import { findRecord, listRecords } from '@/db/recordQueries';
import type { RecordChange, RecordData, StoredRecord, TableName } from '@/domain/records/tables';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useDatabaseWrite, type DatabaseWrite } from './useDatabaseWrite';

/** Every record of `table`, oldest date first. For small tables; not for `logEntries`. */
export function useRecords<Table extends TableName>(
  table: Table,
): UseQueryResult<StoredRecord<Table>[]> {
  return useDatabaseQuery({
    key: ['records', table],
    tables: [table],
    load: (reader) => listRecords(reader, table),
  });
}

/** The data is null if `id` is undefined or names no live record. */
export function useRecord<Table extends TableName>(
  table: Table,
  id: string | undefined,
): UseQueryResult<StoredRecord<Table> | null> {
  return useDatabaseQuery({
    key: ['record', table, id],
    tables: [table],
    load: async (reader) => (id === undefined ? null : findRecord(reader, table, id)),
  });
}

/** Writes the record `id`, or creates a record if `id` is undefined. */
export function useSaveRecord<Table extends TableName>(
  table: Table,
): DatabaseWrite<{ id?: string; data: RecordData<Table> }> {
  return useDatabaseWrite((transaction, { id = transaction.createId(), data }) =>
    transaction.applyChanges([{ table, id, data } as RecordChange]),
  );
}

export function useDeleteRecord(table: TableName): DatabaseWrite<string> {
  return useDatabaseWrite((transaction, id) =>
    transaction.applyChanges([{ table, id, data: null }]),
  );
}
