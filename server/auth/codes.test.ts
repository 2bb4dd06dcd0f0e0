import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';

import { createTestBackend, PASSWORD } from '../../test/support/backend';
import { MINUTE_MS } from '../durations';

const address = 'ann@example.com';

describe('with a verified address', () => {
  let guest, mailbox, advanceTime, readLatestCode, addVerifiedAddress, ann;

  beforeEach(async () => {
    ({ guest, mailbox, advanceTime, readLatestCode, addVerifiedAddress } =
      await createTestBackend());
    ann = await guest.registerUser('ann');
    await addVerifiedAddress(ann, address);
  });

  async function requestCode(target = address) {
    await guest.call('requestCode', { address: target });
    return readLatestCode(target);
  }

  async function assertCodeIsRefused(code, target = address) {
    assert.equal(await guest.getErrorCode('verifyCode', { address: target, code }), 'invalidCode');
  }

  async function submitWrongCodes(code, attemptCount) {
    const wrongCode = code === '000000' ? '000001' : '000000';
    await Promise.all(Array.from({ length: attemptCount }, () => assertCodeIsRefused(wrongCode)));
  }

  test('a code sent by mail signs in', async () => {
    const reply = await guest.call('verifyCode', { address, code: await requestCode() });
    assert.equal((await guest.withSession(reply).call('getAccount')).userId, ann.userId);
  });

  test('a code sent by SMS signs in', async () => {
    const phone = '+12025550100';
    await addVerifiedAddress(ann, phone);
    const reply = await guest.call('verifyCode', {
      address: phone,
      code: await requestCode(phone),
    });
    assert.deepEqual(reply.account.addresses, { email: address, sms: phone });
  });

  test('a code works once', async () => {
    const code = await requestCode();
    await guest.call('verifyCode', { address, code });
    await assertCodeIsRefused(code);
  });

  test('a code expires after 10 minutes', async () => {
    const code = await requestCode();
    advanceTime(10 * MINUTE_MS);
    await assertCodeIsRefused(code);
  });

  test('a code works on the fifth attempt', async () => {
    const code = await requestCode();
    await submitWrongCodes(code, 4);
    assert.equal((await guest.send('verifyCode', { address, code })).status, 200);
  });

  test('a code stops working after five wrong attempts', async () => {
    const code = await requestCode();
    await submitWrongCodes(code, 5);
    await assertCodeIsRefused(code);
  });

  test('a new code replaces the previous ones', async () => {
    const codes = [await requestCode(), await requestCode(), await requestCode()];
    await assertCodeIsRefused(codes.find((code) => code !== codes.at(-1)));
  });

  test('a code resets a forgotten password', async () => {
    const newPassword = 'battery staple';
    await guest.call('verifyCode', { address, code: await requestCode(), newPassword });
    assert.equal((await guest.signInUser('ann', newPassword)).userId, ann.userId);
  });

  test('a password reset revokes the existing sessions', async () => {
    await guest.call('verifyCode', { address, code: await requestCode(), newPassword: PASSWORD });
    assert.equal(await ann.getErrorCode('getAccount'), 'unauthorized');
  });

  test('an unknown address gets the same reply and no message', async () => {
    const known = await guest.send('requestCode', { address });
    const unknown = await guest.send('requestCode', { address: 'nobody@example.com' });
    assert.deepEqual([known.status, unknown.status], [204, 204]);
    assert.deepEqual(mailbox.listMessages('nobody@example.com'), []);
  });

  test('an address that is added but not verified receives no sign-in code', async () => {
    await ann.call('addAddress', { address: 'new@example.com', password: PASSWORD });
    await guest.call('requestCode', { address: 'new@example.com' });
    assert.match(mailbox.listMessages('new@example.com')[0].text, /verification code/);
  });

  test('a verification code does not sign in', async () => {
    await ann.call('addAddress', { address, password: PASSWORD });
    await assertCodeIsRefused(readLatestCode(address));
  });

  test('a verification code does not verify a different address', async () => {
    await ann.call('addAddress', { address, password: PASSWORD });
    const input = { address: 'other@example.com', code: readLatestCode(address) };
    assert.equal(await ann.getErrorCode('verifyAddress', input), 'invalidCode');
  });

  test('removing an address invalidates the code that was sent to it', async () => {
    const code = await requestCode();
    await ann.call('removeAddress', { channel: 'email' });
    await assertCodeIsRefused(code);
  });

  test('a second account cannot verify the same address', async () => {
    await assert.rejects(
      addVerifiedAddress(await guest.registerUser('bob'), address),
      /addressTaken/,
    );
  });
});

test('the sign-in methods list only the channels that have a sender', async () => {
  const { guest } = await createTestBackend({ providers: { sendSms: async () => {} } });
  assert.deepEqual(await guest.call('getSignInMethods'), { codeChannels: ['sms'] });
});

test('a code request for a channel without a sender is refused', async () => {
  const { guest } = await createTestBackend({ providers: {} });
  assert.equal(await guest.getErrorCode('requestCode', { address }), 'notConfigured');
});

test('the reply to a code request does not wait for the sender', async (t) => {
  const sendMail = t.mock.fn(() => new Promise(() => {}));
  const { guest } = await createTestBackend({ providers: { sendMail } });
  await guest.call('requestCode', { address: 'free@example.com' });
  assert.equal(sendMail.mock.callCount(), 1);
});

test('a sender failure is reported to the user who adds an address', async () => {
  const sendMail = () => Promise.reject(new Error('SMTP timeout'));
  const { guest } = await createTestBackend({ providers: { sendMail }, log: undefined });
  const ann = await guest.registerUser('ann');
  assert.equal(
    await ann.getErrorCode('addAddress', { address, password: PASSWORD }),
    'unavailable',
  );
});
