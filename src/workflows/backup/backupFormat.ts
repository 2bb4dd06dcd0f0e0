import { z } from 'zod';

import { MAX_RECORD_ID_LENGTH } from '@/domain/api/limits';
import { timestampSchema } from '@/domain/days';
import { isJsonObject } from '@/domain/jsonObject';

// A backup is JSON Lines: a header, then one line per record. See docs/your-data.md.

export const BACKUP_FORMAT = 'lipidary-backup';
export const BACKUP_VERSION = 1;

/** The fields of the header that every version of the format has. */
export const signatureSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.number().int().positive(),
});

export const headerSchema = signatureSchema.extend({
  createdAt: timestampSchema,
  recordCount: z.number().int().nonnegative(),
});

/** Unlike `z.record`, this does not visit and copy every field. */
const jsonObjectSchema = z.custom<Record<string, unknown>>(isJsonObject);

/**
 * Thousands of entries hold equal copies of a food, so `data.food` is stored apart: `food` on the
 * first line that has the copy, and afterwards `foodIndex`, which counts those lines from 0.
 */
export const recordLineSchema = z.object({
  table: z.string().regex(/^[a-z]\w*$/),
  id: z.string().min(1).max(MAX_RECORD_ID_LENGTH),
  updatedAt: timestampSchema,
  data: jsonObjectSchema,
  food: jsonObjectSchema.optional(),
  foodIndex: z.number().int().nonnegative().optional(),
  /** Marks a record of a newer release, which the release that wrote the backup could not check. */
  isOpaque: z.literal(true).optional(),
});

export type BackupHeader = z.infer<typeof headerSchema>;
export type RecordLine = z.infer<typeof recordLineSchema>;
