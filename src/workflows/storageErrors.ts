/** The wording of SQLite, of Android and Chromium, and of iOS. No platform exposes an error code. */
const STORAGE_FULL_MESSAGE = /disk is full|no space|enough space/i;

export function isStorageFullError(error: unknown): boolean {
  return STORAGE_FULL_MESSAGE.test(String(error));
}
