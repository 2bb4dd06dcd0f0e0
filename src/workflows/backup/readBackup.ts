import { summarizeRecords, type RecordSummary } from '@/domain/records/recordSummary';
import { formatRecordKey, type RecordVersion } from '@/domain/records/recordVersion';
import { i18n } from '@/locales/i18n';
import type { IncomingFile } from '@/services/files/files';

import { processInBatches, type ProgressListener } from '../batchProcessing';
import { readFileText, RejectedFileError } from '../readFileText';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  headerSchema,
  signatureSchema,
  type BackupHeader,
} from './backupFormat';
import { createRecordLineParser } from './recordLines';

const MAX_BACKUP_MEGABYTES = 200;
const HEADER_START = `{"format":"${BACKUP_FORMAT}"`;

/** A backup that has been checked in full. */
export interface Backup {
  fileName: string;
  createdAt: string;
  summary: RecordSummary;
  versions: RecordVersion[];
  /** The `data` of each version that only a newer release can read. */
  unreadableData: Set<object>;
}

function rejectBackup(cause: 'foreign' | 'newer' | 'truncated' | 'damaged', line = 1): never {
  throw new RejectedFileError(i18n.t(`backup.errors.${cause}`, { line }));
}

/** Returns undefined for invalid JSON. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function parseHeader(text: string, isOnlyLine: boolean): BackupHeader {
  const json = parseJson(text);
  const startsLikeHeader = HEADER_START.startsWith(text.slice(0, HEADER_START.length));
  if (json === undefined && startsLikeHeader && isOnlyLine) rejectBackup('truncated');
  const signature = signatureSchema.safeParse(json).data ?? rejectBackup('foreign');
  if (signature.version > BACKUP_VERSION) rejectBackup('newer');
  return headerSchema.safeParse(json).data ?? rejectBackup('damaged');
}

/** Reads and validates all of `file`. Rejects with a `RejectedFileError` that names the cause. */
export async function readBackup(
  file: IncomingFile,
  onProgress?: ProgressListener,
): Promise<Backup> {
  const text = await readFileText(file, MAX_BACKUP_MEGABYTES);
  const [firstLine, ...lines] = text
    .split(/\r\n?|\n/)
    .map((line, index) => ({ text: line.trim(), lineNumber: index + 1 }))
    .filter((line) => line.text !== '');

  const { createdAt, recordCount } = parseHeader(firstLine?.text ?? '', lines.length === 0);
  const endsWithinLine =
    !text.endsWith('\n') && parseJson(lines.at(-1)?.text ?? '{}') === undefined;
  if (lines.length < recordCount || endsWithinLine) rejectBackup('truncated');
  if (lines.length > recordCount) rejectBackup('damaged', lines[recordCount]?.lineNumber);

  const parseRecordLine = createRecordLineParser();
  const versionsByKey = new Map<string, RecordVersion>();
  const unreadableData = new Set<object>();
  await processInBatches(lines, { onProgress }, (batch) => {
    for (const line of batch) {
      const { version, isUnreadable } =
        parseRecordLine(parseJson(line.text)) ?? rejectBackup('damaged', line.lineNumber);
      const key = formatRecordKey(version);
      if (versionsByKey.has(key)) rejectBackup('damaged', line.lineNumber);
      versionsByKey.set(key, version);
      if (isUnreadable) unreadableData.add(version.data);
    }
  });

  const versions = [...versionsByKey.values()];
  const summary = summarizeRecords(versions);
  return { fileName: file.name, createdAt, summary, versions, unreadableData };
}
