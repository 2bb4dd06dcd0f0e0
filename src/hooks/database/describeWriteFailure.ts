import { i18n } from '@/locales/i18n';
import { getFreeStorageBytes } from '@/services/storage/freeSpace';
import { isStorageFullError } from '@/workflows/storageErrors';

const LOW_STORAGE_BYTES = 10_000_000;

/**
 * Returns the message for a failed write. Neither sign of full storage suffices alone: SQLite may
 * report a generic I/O error, and Chromium's estimate of free space is a constant.
 */
export async function describeWriteFailure(error: unknown): Promise<string> {
  console.warn('Write failed:', error);
  const freeBytes = await getFreeStorageBytes().catch(() => Infinity);
  const isFull = isStorageFullError(error) || freeBytes < LOW_STORAGE_BYTES;
  return i18n.t(isFull ? 'common.storageFull' : 'common.saveFailed');
}
