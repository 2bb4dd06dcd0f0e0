import { z } from 'zod';

import { isDay, isInRange, type Day, type DayRange } from '../days';
import { parseNumber } from './parseNumber';

/** Both ends are inclusive. */
export interface NumberRange {
  min: number;
  max: number;
  isInteger?: boolean;
}

/** Why a field's text was rejected. `locales/formatFieldIssue.ts` translates it for display. */
export type FieldIssue =
  | { kind: 'required' | 'notANumber' | 'notAnInteger' | 'notADate' }
  | { kind: 'outOfRange'; min: number; max: number }
  | { kind: 'tooLong'; maxLength: number }
  | { kind: 'dateOutOfRange'; range: DayRange; day: Day };

function rejectField(context: z.RefinementCtx, fieldIssue: FieldIssue): never {
  context.addIssue({ code: 'custom', params: { fieldIssue } });
  return z.NEVER;
}

function readNumber(text: string, range: NumberRange, context: z.RefinementCtx): number {
  const value = parseNumber(text);
  if (value === null) return rejectField(context, { kind: 'notANumber' });
  if (value < range.min || value > range.max) {
    return rejectField(context, { kind: 'outOfRange', min: range.min, max: range.max });
  }
  if (range.isInteger && !Number.isInteger(value)) {
    return rejectField(context, { kind: 'notAnInteger' });
  }
  return value;
}

export function createNumberField(range: NumberRange): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .transform((text, context) =>
      text === '' ? rejectField(context, { kind: 'required' }) : readNumber(text, range, context),
    );
}

/** An empty field parses to null. */
export function createOptionalNumberField(range: NumberRange): z.ZodType<number | null, string> {
  return z
    .string()
    .trim()
    .transform((text, context) => (text === '' ? null : readNumber(text, range, context)));
}

/** An empty field parses to null. */
export function createOptionalTextField(maxLength: number): z.ZodType<string | null, string> {
  return z
    .string()
    .trim()
    .transform((text, context) => {
      if (text.length > maxLength) return rejectField(context, { kind: 'tooLong', maxLength });
      return text === '' ? null : text;
    });
}

export function createTextField(maxLength: number): z.ZodType<string, string> {
  return createOptionalTextField(maxLength).transform(
    (text, context) => text ?? rejectField(context, { kind: 'required' }),
  );
}

export function findDayIssue(day: string, range: DayRange): FieldIssue | undefined {
  if (!isDay(day)) return { kind: 'notADate' };
  return isInRange(day, range) ? undefined : { kind: 'dateOutOfRange', range, day };
}

export function createDayField(range: DayRange): z.ZodType<Day, string> {
  return z.string().transform((day, context) => {
    const issue = findDayIssue(day, range);
    return issue ? rejectField(context, issue) : day;
  });
}
