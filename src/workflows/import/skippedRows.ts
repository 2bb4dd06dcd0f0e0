import type { dataImport } from '@/locales/en/dataImport';
import { i18n } from '@/locales/i18n';

const MAX_QUOTED_LENGTH = 60;

export type SkipReason = keyof typeof dataImport.skipReasons;

export interface SkippedRow {
  rowNumber: number;
  reason: SkipReason;
  /** The header and text of the cell that the reason refers to. */
  column?: string;
  text?: string;
}

export class SkippedRowError extends Error {
  readonly skippedRow: SkippedRow;

  constructor(skippedRow: SkippedRow) {
    super(`Row ${skippedRow.rowNumber} is skipped: ${skippedRow.reason}`);
    this.skippedRow = skippedRow;
  }
}

function truncateCell(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

export function formatSkipReason({ reason, column = '', text = '' }: SkippedRow): string {
  return i18n.t(`dataImport.skipReasons.${reason}`, { column, text: truncateCell(text) });
}
