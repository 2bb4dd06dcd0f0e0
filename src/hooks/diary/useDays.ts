import { useEffect } from 'react';
import { create } from 'zustand';

import { getLocalDay, getWeekRange, type Day, type DayRange } from '@/domain/days';
import { getMealAtTime, type Meal } from '@/domain/diary/meals';

import { subscribeToClock } from '../app/appStateSubscriptions';
import { useSettings } from '../app/useSettings';

interface ClockState {
  today: Day;
  currentMeal: Meal;
}

interface DayState extends ClockState {
  /** null follows `today`, so the log moves to the new day at midnight. */
  selectedDay: Day | null;
}

function readClock(): ClockState {
  const now = new Date();
  return { today: getLocalDay(now), currentMeal: getMealAtTime(now) };
}

const useDayStore = create<DayState>(() => ({
  ...readClock(),
  selectedDay: null,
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
  return useSettings((settings) => settings.firstWeekday);
}

export function getCurrentWeek(): DayRange {
  return getWeekRange(useDayStore.getState().today, useSettings.getState().firstWeekday);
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
