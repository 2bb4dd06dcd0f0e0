import type { Day } from '@/domain/days';
import type { RecordVersion } from '@/domain/records/recordVersion';
import type { SqlReader } from '@/sql/connection';

import type { Transaction } from './userDatabase';

/** Note text that was written on this device and then replaced by another device's. */
export interface ReplacedNote {
  id: number;
  text: string;
}

/** Call it before storing `winner`. It keeps nothing if the winner contains this device's text. */
export async function keepReplacedNote(
  transaction: Transaction,
  winner: RecordVersion,
): Promise<void> {
  await transaction.runStatement(
    `INSERT OR IGNORE INTO replaced_notes (date, text)
     SELECT id, data ->> '$.text' FROM records
     WHERE table_name = 'dayNotes' AND id = ? AND NOT is_remote AND instr(?, data ->> '$.text') = 0`,
    [winner.id, typeof winner.data?.text === 'string' ? winner.data.text : ''],
  );
  transaction.markChanged('replacedNotes');
}

export function listReplacedNotes(reader: SqlReader, date: Day): Promise<ReplacedNote[]> {
  return reader.selectRows('SELECT id, text FROM replaced_notes WHERE date = ? ORDER BY id', [
    date,
  ]);
}

export async function deleteReplacedNote(transaction: Transaction, id: number): Promise<void> {
  await transaction.runStatement('DELETE FROM replaced_notes WHERE id = ?', [id]);
  transaction.markChanged('replacedNotes');
}
