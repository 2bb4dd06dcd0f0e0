import type {
  AppleHealthKit,
  HealthInputOptions,
  HealthPermission,
  HealthUnit,
  HealthValue,
} from 'react-native-health';

import {
  getRangeInstants,
  HealthAccessError,
  type ActivitySample,
  type HealthStore,
} from './healthStore';

const READ_PERMISSIONS = ['ActiveEnergyBurned', 'AppleExerciseTime'] as HealthPermission[];

/** Day-long buckets would slip by an hour at a clock change, so days are summed from hours. */
const BUCKET_MINUTES = 60;

function callNative<Result>(
  call: (callback: (error: unknown, result: Result) => void) => void,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    call((error, result) => {
      if (error) reject(new Error(`HealthKit call failed: ${JSON.stringify(error)}`));
      else resolve(result);
    });
  });
}

/** HealthKit never reveals a denied read. It looks the same as having no data. */
export function createAppleHealthStore(getHealthKit: () => AppleHealthKit): HealthStore {
  async function requestAccess(): Promise<void> {
    const isAvailable = await callNative<boolean>((callback) =>
      getHealthKit().isAvailable(callback),
    );
    if (!isAvailable) throw new HealthAccessError('unavailable');
    await callNative((callback) =>
      getHealthKit().initHealthKit(
        { permissions: { read: READ_PERMISSIONS, write: [] } },
        callback,
      ),
    );
  }

  async function readSamples(
    method: 'getActiveEnergyBurned' | 'getAppleExerciseTime',
    options: HealthInputOptions,
  ): Promise<ActivitySample[]> {
    const buckets = await callNative<HealthValue[]>((callback) =>
      getHealthKit()[method](options, callback),
    );
    // `startDate` is in local time. `value` merges phone and watch; `metadata` would count both.
    return buckets.map(({ startDate, value }) => ({ date: startDate.slice(0, 10), value }));
  }

  return {
    name: 'appleHealth',
    requestAccess,
    async readActivity(range) {
      const [startDate, endDate] = getRangeInstants(range);
      const options = { startDate, endDate, period: BUCKET_MINUTES };
      const [kcal, minutes] = await Promise.all([
        // The default units are the kilocalorie and the second.
        readSamples('getActiveEnergyBurned', options),
        readSamples('getAppleExerciseTime', { ...options, unit: 'minute' as HealthUnit }),
      ]);
      return { kcal, minutes };
    },
  };
}
