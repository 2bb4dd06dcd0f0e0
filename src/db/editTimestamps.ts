import { readDeviceState, writeDeviceState, type ClockReading } from './deviceState';
import type { Transaction } from './userDatabase';

/** SQLite's equivalent of `Date.toISOString`. */
const ISO_FORMAT = "'%Y-%m-%dT%H:%M:%fZ'";

function formatTimeModifier({ offsetMs }: ClockReading): string {
  return `${offsetMs / 1000} seconds`;
}

async function restampEdits(
  transaction: Transaction,
  current: ClockReading,
  previous: ClockReading | null,
): Promise<void> {
  const serverNow = new Date(transaction.getCurrentTime().getTime() + current.offsetMs);
  await transaction.runStatement(
    `UPDATE records SET updated_at = (
       SELECT max(
         min(iif(by_current >= earliest, by_current, max(by_previous, earliest)), latest),
         coalesce(after_replaced, '')
       )
       FROM (
         SELECT strftime(${ISO_FORMAT}, queued_at, ?) AS by_current,
           strftime(${ISO_FORMAT}, queued_at, ?) AS by_previous,
           strftime(${ISO_FORMAT}, replaced_updated_at, '0.001 seconds') AS after_replaced,
           ? AS earliest, ? AS latest
         FROM sync_queue WHERE table_name = records.table_name AND record_id = records.id
       )
     )
     WHERE (table_name, id) IN (SELECT table_name, record_id FROM sync_queue WHERE needs_correction)`,
    [
      formatTimeModifier(current),
      formatTimeModifier(previous ?? current),
      previous?.serverTime ?? '',
      serverNow.toISOString(),
    ],
  );
  await transaction.runStatement(
    'UPDATE sync_queue SET needs_correction = 0 WHERE needs_correction',
  );
}

/**
 * Restamps each new edit, once, in server time, and stores `reading` for the next call.
 *
 * A new edit was made between the previous reading and now, so its timestamp is clamped to that
 * interval. If `reading` would date it earlier, the device's clock was moved forward after the edit,
 * and the previous offset applies. In any case it stays later than the version that it replaced.
 */
export async function correctEditTimestamps(
  transaction: Transaction,
  reading: ClockReading,
): Promise<void> {
  const previous = await readDeviceState(transaction, 'clockReading');
  const edits = await transaction.selectRows(
    'SELECT 1 FROM sync_queue WHERE needs_correction LIMIT 1',
  );
  if (edits.length > 0) await restampEdits(transaction, reading, previous);
  if (reading.serverTime !== previous?.serverTime) {
    await writeDeviceState(transaction, 'clockReading', reading);
  }
}
