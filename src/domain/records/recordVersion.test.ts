import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { compareVersions } from './recordVersion';

const EARLIER = '2027-01-04T08:00:00.000Z';
const LATER = '2027-01-04T08:00:00.001Z';

function createVersion(data, updatedAt = EARLIER) {
  return { table: 'dayNotes', id: '2027-01-04', updatedAt, data };
}

const versionArbitrary = fc
  .tuple(
    fc.option(fc.dictionary(fc.constantFrom('a', 'b', '1'), fc.jsonValue({ maxDepth: 1 }))),
    fc.constantFrom(EARLIER, LATER),
  )
  .map(([data, updatedAt]) => createVersion(data, updatedAt));

function selectWinner(versions) {
  return versions.reduce((winner, next) => (compareVersions(next, winner) > 0 ? next : winner));
}

test('a later tombstone wins over earlier data', () => {
  assert.ok(compareVersions(createVersion(null, LATER), createVersion({ text: 'z' })) > 0);
});

test('data wins over a tombstone with the same updatedAt', () => {
  assert.ok(compareVersions(createVersion({}), createVersion(null)) > 0);
});

test('versions that differ only in key order are equal', () => {
  const left = createVersion({ a: 1, nested: [{ x: 1, y: 2 }] });
  const right = createVersion({ nested: [{ y: 2, x: 1 }], a: 1 });
  assert.equal(compareVersions(left, right), 0);
});

test('versions that differ only in a lone surrogate are not equal', () => {
  const left = createVersion({ text: '\0\ud800' });
  const right = createVersion({ text: '\0\ud801' });
  assert.ok(compareVersions(left, right) < 0);
});

test('the winner is independent of arrival order and of a JSON round trip', () => {
  fc.assert(
    fc.property(fc.array(versionArbitrary, { minLength: 1 }), (versions) => {
      const reversed = JSON.parse(JSON.stringify(versions)).reverse();
      const expected = JSON.parse(JSON.stringify(selectWinner(versions)));
      assert.deepEqual(selectWinner(reversed), expected);
    }),
    { seed: 1 },
  );
});
