import { useEffect } from 'react';
import { create } from 'zustand';

import { getLocalDay, type Day } from '@/domain/days';
import { getMealAtTime, type Meal } from '@/domain/diary/meals';
import { getLocaleFirstWeekday } from '@/services/firstWeekday';

import { subscribeToClock } from '../app/appStateSubscriptions';

interface ClockState {
  today: Day;
  currentMeal: Meal;
}

interface DayState extends ClockState {
  /** null follows `today`, so the log moves to the new day at midnight. */
  selectedDay: Day | null;
  firstWeekday: number;
}

function readClock(): ClockState {
  const now = new Date();
  return { today: getLocalDay(now), currentMeal: getMealAtTime(now) };
}

const useDayStore = create<DayState>(() => ({
  ...readClock(),
  selectedDay: null,
  firstWeekday: 1,
}));

export function useToday(): Day {
  return useDayStore((state) => state.today);
}

export function useCurrentMeal(): Meal {
  return useDayStore((state) => state.currentMeal);
}

/** The day that Day Log shows, and that new entries are logged on. */
export function useSelectedDay(): Day {
  return useDayStore((state) => state.selectedDay ?? state.today);
}

export function selectDay(day: Day): void {
  useDayStore.setState(({ today }) => ({ selectedDay: day === today ? null : day }));
}

export function useFirstWeekday(): number {
  return useDayStore((state) => state.firstWeekday);
}

/** Called while the database opens, because the first use of the locale is slow. */
export function loadFirstWeekday(): void {
  try {
    useDayStore.setState({ firstWeekday: getLocaleFirstWeekday() });
  } catch {
    // The default `firstWeekday` is usable, so a failing locale API must not stop the launch.
  }
}

function refreshToday(): void {
  const clock = readClock();
  useDayStore.setState(({ selectedDay }) => ({
    ...clock,
    selectedDay: selectedDay === clock.today ? null : selectedDay,
  }));
}

/** Keeps `useToday` current across midnight, time zone changes and time in the background. */
export function useTodayRefresh(): void {
  useEffect(() => {
    refreshToday();
    return subscribeToClock(refreshToday);
  }, []);
}
