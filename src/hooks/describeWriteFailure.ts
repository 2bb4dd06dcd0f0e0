import { i18n } from '@/locales/i18n';
import { getFreeStorageBytes } from '@/services/storage/freeSpace';

const LOW_STORAGE_BYTES = 10_000_000;

/** Returns the message for a failed write. SQLite's error text is unreliable, so it checks storage. */
export async function describeWriteFailure(error: unknown): Promise<string> {
  console.warn('Write failed:', error);
  const freeBytes = await getFreeStorageBytes().catch(() => Infinity);
  return i18n.t(freeBytes < LOW_STORAGE_BYTES ? 'common.storageFull' : 'common.saveFailed');
}
