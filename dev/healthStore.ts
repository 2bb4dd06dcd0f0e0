import { listDays } from '@/domain/days';
import { HealthAccessError, type HealthStore } from '@/services/health/healthStore';

const DEFAULT_ACTIVITY = { kcal: 320, minutes: 35 };

/** Stands in for a phone's store in a browser. Every day has the same activity. */
export const devHealthStore: HealthStore = {
  name: 'healthConnect',
  requestAccess: () => Promise.resolve(),
  async readActivity(range) {
    const activity = globalThis.lipidaryActivity ?? DEFAULT_ACTIVITY;
    if (activity === 'denied') throw new HealthAccessError('denied');

    const days = listDays(range);
    return {
      kcal: days.map((date) => ({ date, value: activity.kcal })),
      minutes: days.map((date) => ({ date, value: activity.minutes })),
    };
  },
};
