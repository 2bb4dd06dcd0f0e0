import assert from 'node:assert/strict';
import { test } from 'node:test';

import { commitChanges, openTestDatabase } from '../../test/support/database';
import { createChanges, createVitalReading } from '../../test/support/healthRecords';
import { listLatestVitalReadings } from './vitalReadings';

test('the latest reading of each vital is chosen by date, then by creation time', async () => {
  const database = await openTestDatabase();
  const vitalReadings = [
    createVitalReading('glucose', 99, 'mgDl', { createdAt: '2026-06-01T07:00:00.000Z' }),
    createVitalReading('glucose', 140, 'mgDl', { createdAt: '2026-06-01T13:00:00.000Z' }),
    createVitalReading('glucose', 105, 'mgDl', {
      date: '2026-05-01',
      createdAt: '2026-06-02T07:00:00.000Z',
    }),
    createVitalReading('waist', 96, 'cm', { date: '2025-01-01' }),
  ];
  await commitChanges(database, createChanges({ vitalReadings }));

  const readings = await listLatestVitalReadings(database);
  assert.deepEqual(readings.map(({ vital, value }) => [vital, value]).sort(), [
    ['glucose', 140],
    ['waist', 96],
  ]);
});
