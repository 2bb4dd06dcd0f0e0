import dayjs from 'dayjs';
import { z } from 'zod';

/** A calendar date as `YYYY-MM-DD`. It has no time zone, and string order is date order. */
export type Day = string;

/** Both ends are inclusive. */
export interface DayRange {
  start: Day;
  end: Day;
}

export const daySchema = z.iso.date();
export const timestampSchema = z.iso.datetime();

export const EARLIEST_DAY: Day = '1900-01-01';
export const ALL_DAYS: DayRange = { start: EARLIEST_DAY, end: '9999-12-31' };

export const DAYS_PER_WEEK = 7;

const DAY_FORMAT = 'YYYY-MM-DD';
const MS_PER_DAY = 86_400_000;

export function isDay(text: string): boolean {
  return daySchema.safeParse(text).success;
}

/** Returns the date that `instant` falls on in the device's time zone. */
export function getLocalDay(instant: Date): Day {
  return dayjs(instant).format(DAY_FORMAT);
}

/** Returns the first instant of `day` in the device's time zone. */
export function getLocalMidnight(day: Day): Date {
  return dayjs(day).toDate();
}

// Day arithmetic runs in UTC, where every day has 24 hours.
export function addDays(day: Day, dayCount: number): Day {
  return new Date(Date.parse(day) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns `end - start` in days: 0 for the same day, negative if `end` is earlier. */
export function countDaysBetween(start: Day, end: Day): number {
  return (Date.parse(end) - Date.parse(start)) / MS_PER_DAY;
}

export function addMonths(day: Day, monthCount: number): Day {
  return dayjs(day).add(monthCount, 'month').format(DAY_FORMAT);
}

export function countWholeYearsBetween(start: Day, end: Day): number {
  return dayjs(end).diff(dayjs(start), 'year');
}

export function countDays({ start, end }: DayRange): number {
  return countDaysBetween(start, end) + 1;
}

export function listDays(range: DayRange): Day[] {
  return Array.from({ length: countDays(range) }, (_, index) => addDays(range.start, index));
}

export function isInRange(day: Day, { start, end }: DayRange): boolean {
  return day >= start && day <= end;
}

export function shiftRange({ start, end }: DayRange, dayCount: number): DayRange {
  return { start: addDays(start, dayCount), end: addDays(end, dayCount) };
}

/** Returns the `dayCount` days that end on `end`. */
export function getTrailingRange(end: Day, dayCount: number): DayRange {
  return { start: addDays(end, 1 - dayCount), end };
}

/** Returns the week that contains `day`. `firstWeekday` is 0 for Sunday, 1 for Monday. */
export function getWeekRange(day: Day, firstWeekday: number): DayRange {
  const start = addDays(day, -((dayjs(day).day() - firstWeekday + 7) % 7));
  return { start, end: addDays(start, 6) };
}

export function getMonthRange(day: Day): DayRange {
  return {
    start: dayjs(day).startOf('month').format(DAY_FORMAT),
    end: dayjs(day).endOf('month').format(DAY_FORMAT),
  };
}

/** Returns the days that accept log entries: any past day, and up to one year after `today`. */
export function getLoggableRange(today: Day): DayRange {
  return { start: EARLIEST_DAY, end: addMonths(today, 12) };
}

export function groupByDay<Item extends { date: Day }>(items: readonly Item[]): Map<Day, Item[]> {
  const itemsByDay = new Map<Day, Item[]>();
  for (const item of items) {
    const group = itemsByDay.get(item.date);
    if (group) group.push(item);
    else itemsByDay.set(item.date, [item]);
  }
  return itemsByDay;
}
