import { i18n } from '@/locales/i18n';
import type { IncomingFile } from '@/services/files/files';

const BYTES_PER_MB = 1_000_000;
export const BYTE_ORDER_MARK = '\uFEFF';

/** A file that cannot be used. `message` is written for the user and names the cause. */
export class RejectedFileError extends Error {}

/** Returns the text of `file`. A file larger than `maxMegabytes` is rejected without being read. */
export async function readFileText(file: IncomingFile, maxMegabytes: number): Promise<string> {
  if (file.byteCount > maxMegabytes * BYTES_PER_MB) {
    throw new RejectedFileError(i18n.t('yourData.fileErrors.tooLarge', { maxMegabytes }));
  }
  const text = await file.readText().catch((cause: unknown) => {
    throw new RejectedFileError(i18n.t('yourData.fileErrors.unreadable'), { cause });
  });
  if (!/\S/.test(text)) throw new RejectedFileError(i18n.t('yourData.fileErrors.empty'));
  return text.startsWith(BYTE_ORDER_MARK) ? text.slice(1) : text;
}
