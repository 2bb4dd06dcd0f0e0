import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  addressSchema,
  currentPasswordSchema,
  newPasswordSchema,
  usernameSchema,
} from './credentials';

test('a username is trimmed and lower-cased', () => {
  assert.equal(usernameSchema.parse(' Ann.Lee_7 '), 'ann.lee_7');
});

for (const username of ['an', 'a'.repeat(31), 'ann lee', 'аnn', 'ann\0', 'ann@example.com']) {
  test(`the username ${JSON.stringify(username)} is rejected`, () => {
    assert.equal(usernameSchema.safeParse(username).success, false);
  });
}

test('composed and decomposed accents give the same password', () => {
  assert.equal(
    newPasswordSchema.parse('caf\u00e9 au lait'),
    currentPasswordSchema.parse('cafe\u0301 au lait'),
  );
});

test('an e-mail address is trimmed and lower-cased', () => {
  assert.equal(addressSchema.parse(' Ann.Lee@Example.com '), 'ann.lee@example.com');
});

test('a phone number loses its punctuation', () => {
  assert.equal(addressSchema.parse('+1 (202) 555-0100'), '+12025550100');
});

for (const address of ['', '202 555 0100', 'ann@', 'ann@example.com\r\nBcc: bob@example.com']) {
  test(`the address ${JSON.stringify(address)} is rejected`, () => {
    assert.equal(addressSchema.safeParse(address).success, false);
  });
}
