import type { HealthStore } from './healthStore';

/** A browser has no health store. Each phone platform has its own version of this module. */
export const deviceHealthStore: HealthStore | null = null;
