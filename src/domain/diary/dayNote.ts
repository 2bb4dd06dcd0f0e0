import { z } from 'zod';

import { daySchema } from '../days';

export const MAX_NOTE_LENGTH = 2000;

/** The record id is the date. */
export const dayNoteSchema = z.object({
  date: daySchema,
  text: z.string().max(MAX_NOTE_LENGTH),
});

export type DayNote = z.infer<typeof dayNoteSchema>;
