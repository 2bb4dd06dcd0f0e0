import type * as HealthConnect from 'react-native-health-connect';

import type { DayRange } from '@/domain/days';

import {
  getRangeInstants,
  HealthAccessError,
  type ActivitySample,
  type HealthStore,
} from './healthStore';

// `TotalCaloriesBurned` includes resting energy, so it is no substitute for active calories.
const RECORD_TYPES = ['ActiveCaloriesBurned', 'ExerciseSession'] as const;
type RecordType = (typeof RECORD_TYPES)[number];

export function createHealthConnectStore(healthConnect: typeof HealthConnect): HealthStore {
  async function initializeClient(): Promise<void> {
    const status = await healthConnect.getSdkStatus();
    const isAvailable = status === healthConnect.SdkAvailabilityStatus.SDK_AVAILABLE;
    if (!isAvailable || !(await healthConnect.initialize()))
      throw new HealthAccessError('unavailable');
  }

  /** The user may grant only one of the two types. Granting neither is a denial. */
  async function listReadableTypes(): Promise<RecordType[]> {
    const permissions = await healthConnect.getGrantedPermissions();
    const readableTypes = RECORD_TYPES.filter((type) =>
      permissions.some(
        ({ accessType, recordType }) => accessType === 'read' && recordType === type,
      ),
    );
    if (readableTypes.length === 0) throw new HealthAccessError('denied');
    return readableTypes;
  }

  /** Aggregation removes the overlap between apps, which a sum of the raw records would not. */
  async function readSamples<Type extends RecordType>(
    recordType: Type,
    range: DayRange,
    getValue: (result: HealthConnect.AggregateResult<Type>) => number,
  ): Promise<ActivitySample[]> {
    if (!(await listReadableTypes()).includes(recordType)) return [];

    const [startTime, endTime] = getRangeInstants(range);
    const groups = await healthConnect.aggregateGroupByPeriod({
      recordType,
      timeRangeFilter: { operator: 'between', startTime, endTime },
      timeRangeSlicer: { period: 'DAYS', length: 1 },
    });
    // A group's `startTime` is in local time.
    return groups.map((group) => ({
      date: group.startTime.slice(0, 10),
      value: getValue(group.result),
    }));
  }

  return {
    name: 'healthConnect',
    async requestAccess() {
      await initializeClient();
      await healthConnect.requestPermission(
        RECORD_TYPES.map((recordType) => ({ accessType: 'read', recordType })),
      );
    },
    async readActivity(range) {
      await initializeClient();
      const [kcal, minutes] = await Promise.all([
        readSamples(
          'ActiveCaloriesBurned',
          range,
          (result) => result.ACTIVE_CALORIES_TOTAL.inKilocalories,
        ),
        readSamples(
          'ExerciseSession',
          range,
          (result) => result.EXERCISE_DURATION_TOTAL.inSeconds / 60,
        ),
      ]);
      return { kcal, minutes };
    },
  };
}
