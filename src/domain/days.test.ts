import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';

import {
  addDays,
  getLocalDay,
  getLocalMidnight,
  getLoggableRange,
  getMonthRange,
  getTrailingRange,
  getWeekRange,
  isDay,
  listDays,
} from './days';

afterEach(() => {
  delete process.env.TZ;
});

for (const timeZone of ['Pacific/Pago_Pago', 'Pacific/Kiritimati']) {
  test(`a day survives conversion to a local instant and back in ${timeZone}`, () => {
    process.env.TZ = timeZone;
    assert.equal(getLocalDay(getLocalMidnight('2026-07-26')), '2026-07-26');
  });
}

test('listDays neither skips nor repeats a day at a daylight saving transition', () => {
  process.env.TZ = 'America/Los_Angeles';
  assert.deepEqual(listDays({ start: '2026-10-31', end: '2026-11-02' }), [
    '2026-10-31',
    '2026-11-01',
    '2026-11-02',
  ]);
});

test('addDays counts the leap day', () => {
  assert.equal(addDays('2028-02-28', 2), '2028-03-01');
});

test('isDay rejects a date that is not in the calendar', () => {
  assert.equal(isDay('2027-02-29'), false);
});

test('a trailing range includes its end', () => {
  assert.deepEqual(getTrailingRange('2027-01-09', 7), { start: '2027-01-03', end: '2027-01-09' });
});

test('a Sunday ends the week that starts on Monday', () => {
  assert.deepEqual(getWeekRange('2027-01-03', 1), { start: '2026-12-28', end: '2027-01-03' });
});

test('a month range ends on the last day of the month', () => {
  assert.deepEqual(getMonthRange('2028-02-10'), { start: '2028-02-01', end: '2028-02-29' });
});

test('entries can be logged up to one year ahead', () => {
  assert.equal(getLoggableRange('2027-01-09').end, '2028-01-09');
});
