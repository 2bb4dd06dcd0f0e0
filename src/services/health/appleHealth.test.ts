import assert from 'node:assert/strict';
import { mock, test } from 'node:test';

import { createAppleHealthStore } from './appleHealth';

process.env.TZ = 'America/New_York';

/** The clocks go back on 1 November. */
const RANGE = { start: '2026-10-31', end: '2026-11-01' };

const LATE_EVENING_BUCKET = {
  value: 120.5,
  startDate: '2026-11-01T22:00:00.000-0500',
  endDate: '2026-11-01T23:00:00.000-0500',
  metadata: [
    { sourceName: 'Watch', quantity: 120.5 },
    { sourceName: 'iPhone', quantity: 98 },
  ],
};

function createStore(overrides = {}) {
  const healthKit = {
    isAvailable: (callback) => callback(null, true),
    initHealthKit: mock.fn((_, callback) => callback(null, true)),
    getActiveEnergyBurned: mock.fn((_, callback) => callback(null, [LATE_EVENING_BUCKET])),
    getAppleExerciseTime: ({ unit }, callback) =>
      callback(null, [{ ...LATE_EVENING_BUCKET, value: unit === 'minute' ? 25 : 1500 }]),
    ...overrides,
  };
  return { healthKit, store: createAppleHealthStore(() => healthKit) };
}

test('access is requested for reading the two types only', async () => {
  const { healthKit, store } = createStore();
  await store.requestAccess();
  assert.deepEqual(healthKit.initHealthKit.mock.calls[0].arguments[0], {
    permissions: { read: ['ActiveEnergyBurned', 'AppleExerciseTime'], write: [] },
  });
});

test('a device without HealthKit is unavailable', async () => {
  const { store } = createStore({ isAvailable: (callback) => callback(null, false) });
  await assert.rejects(store.requestAccess(), { reason: 'unavailable' });
});

test('a bucket gives its merged value on its local day', async () => {
  const { kcal } = await createStore().store.readActivity(RANGE);
  assert.deepEqual(kcal, [{ date: '2026-11-01', value: 120.5 }]);
});

test('exercise time is read in minutes', async () => {
  const { minutes } = await createStore().store.readActivity(RANGE);
  assert.deepEqual(minutes, [{ date: '2026-11-01', value: 25 }]);
});

test('energy is read hourly between local midnights, in the default kilocalories', async () => {
  const { healthKit, store } = createStore();
  await store.readActivity(RANGE);
  assert.deepEqual(healthKit.getActiveEnergyBurned.mock.calls[0].arguments[0], {
    startDate: '2026-10-31T04:00:00.000Z',
    endDate: '2026-11-02T05:00:00.000Z',
    period: 60,
  });
});

test('a native error rejects with its message', async () => {
  const { store } = createStore({
    initHealthKit: (_, callback) => callback({ message: 'Error with HealthKit authorization' }),
  });
  await assert.rejects(store.requestAccess(), /Error with HealthKit authorization/);
});
