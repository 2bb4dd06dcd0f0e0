import assert from 'node:assert/strict';
import { mock, test } from 'node:test';

import { createHealthConnectStore } from './healthConnect';

process.env.TZ = 'Pacific/Auckland';

const RANGE = { start: '2026-06-01', end: '2026-06-01' };
const CALORIES_PERMISSION = { accessType: 'read', recordType: 'ActiveCaloriesBurned' };
const SESSION_PERMISSION = { accessType: 'read', recordType: 'ExerciseSession' };
const RESULTS = {
  ActiveCaloriesBurned: { ACTIVE_CALORIES_TOTAL: { inCalories: 412_000, inKilocalories: 412 } },
  ExerciseSession: { EXERCISE_DURATION_TOTAL: { inSeconds: 2700 } },
};

function createStore(overrides = {}) {
  const library = {
    SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
    getSdkStatus: async () => 3,
    initialize: async () => true,
    requestPermission: mock.fn(async (permissions) => permissions),
    getGrantedPermissions: async () => [CALORIES_PERMISSION, SESSION_PERMISSION],
    aggregateGroupByPeriod: mock.fn(async ({ recordType }) => [
      { startTime: '2026-06-01T00:00', endTime: '2026-06-02T00:00', result: RESULTS[recordType] },
    ]),
    ...overrides,
  };
  return { library, store: createHealthConnectStore(library) };
}

test('access is requested for reading the two types only', async () => {
  const { library, store } = createStore();
  await store.requestAccess();
  assert.deepEqual(library.requestPermission.mock.calls[0].arguments[0], [
    CALORIES_PERMISSION,
    SESSION_PERMISSION,
  ]);
});

test('totals are given in kilocalories and minutes', async () => {
  assert.deepEqual(await createStore().store.readActivity(RANGE), {
    kcal: [{ date: '2026-06-01', value: 412 }],
    minutes: [{ date: '2026-06-01', value: 45 }],
  });
});

test('days are sliced between local midnights', async () => {
  const { library, store } = createStore();
  await store.readActivity(RANGE);
  assert.deepEqual(library.aggregateGroupByPeriod.mock.calls[0].arguments[0], {
    recordType: 'ActiveCaloriesBurned',
    timeRangeFilter: {
      operator: 'between',
      startTime: '2026-05-31T12:00:00.000Z',
      endTime: '2026-06-01T12:00:00.000Z',
    },
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
});

test('a partial grant reads only the granted type', async () => {
  const { store } = createStore({ getGrantedPermissions: async () => [SESSION_PERMISSION] });
  assert.deepEqual(await store.readActivity(RANGE), {
    kcal: [],
    minutes: [{ date: '2026-06-01', value: 45 }],
  });
});

test('no granted permission is a denial', async () => {
  const { store } = createStore({ getGrantedPermissions: async () => [] });
  await assert.rejects(store.readActivity(RANGE), { reason: 'denied' });
});

for (const sdkStatus of [1, 2]) {
  test(`SDK status ${sdkStatus} is unavailable`, async () => {
    const { store } = createStore({ getSdkStatus: async () => sdkStatus });
    await assert.rejects(store.requestAccess(), { reason: 'unavailable' });
  });
}
