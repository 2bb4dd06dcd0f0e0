import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listCopyTargets } from './planCopy';

const TODAY = '2027-01-06';

function listTargetStarts(scope, start, end = start) {
  return listCopyTargets(scope, { start, end }, TODAY).map((target) => target.start);
}

test('the targets for a past day start today', () => {
  assert.equal(listTargetStarts('day', '2026-11-20')[0], TODAY);
});

test('the source is not a target', () => {
  assert.deepEqual(listTargetStarts('day', '2027-01-07').slice(0, 2), [TODAY, '2027-01-08']);
});

test('the targets for a past week start with the current week', () => {
  const starts = listTargetStarts('week', '2026-12-07', '2026-12-13');
  assert.deepEqual(starts.slice(0, 2), ['2027-01-04', '2027-01-11']);
});

test('the targets for a distant week are adjacent to it', () => {
  const starts = listTargetStarts('week', '2027-06-07', '2027-06-13');
  assert.deepEqual(starts.slice(0, 2), ['2027-05-31', '2027-06-14']);
});

test('no target is after the last loggable day', () => {
  assert.equal(listTargetStarts('day', '2028-01-04').at(-1), '2028-01-06');
});
