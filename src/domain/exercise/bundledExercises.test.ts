import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listBundledExercises, searchExercises } from './bundledExercises';

const FIRST_RESULTS = {
  walk: ['Walking, moderate', 'Walking, brisk'],
  walking: ['Walking, moderate', 'Walking, brisk'],
  run: ['Running', 'Jogging'],
  jog: ['Jogging'],
  bike: ['Cycling', 'Stationary exercise bike'],
  swim: ['Swimming, leisurely', 'Swimming laps, slow freestyle'],
  hike: ['Hiking'],
  weights: ['Weight training'],
  'ping pong': ['Table tennis (ping-pong)'],
};

test('at least 400 exercises are bundled', () => {
  assert.ok(listBundledExercises().length >= 400);
});

for (const field of ['id', 'name']) {
  test(`each bundled exercise has a unique ${field}`, () => {
    const values = listBundledExercises().map((exercise) => exercise[field]);
    assert.equal(new Set(values).size, values.length);
  });
}

for (const [query, expectedNames] of Object.entries(FIRST_RESULTS)) {
  test(`"${query}" ranks ${expectedNames[0]} first`, () => {
    const names = searchExercises(listBundledExercises(), query).map(({ name }) => name);
    assert.deepEqual(names.slice(0, expectedNames.length), expectedNames);
  });
}

test('punctuation in a query is not syntax', () => {
  assert.equal(searchExercises(listBundledExercises(), '(yoga*%"')[0].name, 'Yoga');
});
