import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createNumberField, createOptionalNumberField, createTextField } from './fieldSchemas';

const RANGE = { min: 50, max: 1000, isInteger: true };

function getFieldIssue(schema, text) {
  return schema.safeParse(text).error.issues[0].params.fieldIssue;
}

for (const [text, expected] of [
  ['', { kind: 'required' }],
  ['lots', { kind: 'notANumber' }],
  ['49', { kind: 'outOfRange', min: 50, max: 1000 }],
  ['50.5', { kind: 'notAnInteger' }],
]) {
  test(`a number field rejects "${text}" as ${expected.kind}`, () => {
    assert.deepEqual(getFieldIssue(createNumberField(RANGE), text), expected);
  });
}

test('a number field accepts its upper bound', () => {
  assert.equal(createNumberField(RANGE).parse('1,000'), 1000);
});

test('an empty optional number field parses to null', () => {
  assert.equal(createOptionalNumberField(RANGE).parse(' '), null);
});

test('a text field of only whitespace is rejected as required', () => {
  assert.deepEqual(getFieldIssue(createTextField(10), '  '), { kind: 'required' });
});
