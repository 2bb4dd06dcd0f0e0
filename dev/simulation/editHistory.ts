import { formatRecordKey, type RecordVersion } from '@/domain/records/recordVersion';
import type { RecordChange } from '@/domain/records/tables';

import type { Edit } from './scenario';

/** Returns the change for `edit`. Its text is unique to `time`. */
export function createChange({ recordIndex, isDelete }: Edit, time: Date): RecordChange {
  const date = `2026-03-0${recordIndex + 1}`;
  const createdAt = time.toISOString();
  if (recordIndex % 2 === 0) {
    return { table: 'dayNotes', id: date, data: isDelete ? null : { date, text: createdAt } };
  }
  const entry = { kind: 'quick', meal: 'lunch', quickCholesterolMg: 1, label: null } as const;
  return { table: 'logEntries', id: date, data: isDelete ? null : { ...entry, date, createdAt } };
}

/** Keeps the last of `versions` for each record. */
export function indexByKey(versions: readonly RecordVersion[]): Map<string, RecordVersion> {
  return new Map(versions.map((version) => [formatRecordKey(version), version]));
}

/**
 * The oracle of the simulation. It tracks which edits must survive, by the true time at which they
 * were made rather than by any device's clock.
 */
export class EditHistory {
  /** The edits that each device has made or received since it was last wiped. */
  private readonly editsByHolder = new Map<object, RecordVersion[]>();

  addVersions(holder: object, versions: readonly RecordVersion[]): void {
    this.editsByHolder.set(holder, [...(this.editsByHolder.get(holder) ?? []), ...versions]);
  }

  /** An edit may be lost only if every device that held it was wiped and the server lacks it. */
  forgetHolder(holder: object): void {
    this.editsByHolder.delete(holder);
  }

  /** Returns the last surviving edit of each record. */
  getExpectedVersions(): Map<string, RecordVersion> {
    const oldestFirst = [...this.editsByHolder.values()]
      .flat()
      .sort((left, right) => left.updatedAt.localeCompare(right.updatedAt));
    return indexByKey(oldestFirst);
  }
}
