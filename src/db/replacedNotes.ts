import type { Day } from '@/domain/days';
import type { RecordVersion } from '@/domain/records/recordVersion';
import type { SqlReader } from '@/sql/connection';

import type { Transaction } from './userDatabase';

/** Note text that was written on this device and then replaced by another device's. */
export interface ReplacedNote {
  id: number;
  date: Day;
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

/** Omits text that the user has since put back into its note. */
export function listReplacedNotes(reader: SqlReader): Promise<ReplacedNote[]> {
  return reader.selectRows(
    `SELECT id, date, text FROM replaced_notes
     WHERE NOT EXISTS (
       SELECT 1 FROM records WHERE table_name = 'dayNotes' AND records.id = replaced_notes.date
         AND instr(data ->> '$.text', text) > 0
     )
     ORDER BY id`,
  );
}

export async function deleteReplacedNote(transaction: Transaction, id: number): Promise<void> {
  await transaction.runStatement('DELETE FROM replaced_notes WHERE id = ?', [id]);
  transaction.markChanged('replacedNotes');
}
