export interface RecordKey {
  table: string;
  id: string;
}

/** One version of a record of any table, including tables that only a newer release defines. */
export interface RecordVersion extends RecordKey {
  updatedAt: string;
  /** null marks a tombstone. */
  data: Record<string, unknown> | null;
}

export function formatRecordKey({ table, id }: RecordKey): string {
  return `${table}/${id}`;
}
