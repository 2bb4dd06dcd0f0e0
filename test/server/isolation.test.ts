import assert from 'node:assert/strict';
import { before, test } from 'node:test';

import { ENDPOINTS } from '@/domain/api/endpoints';

import { createDevReceipt } from '../../dev/backend/receipts';
import { createFriendship, createTestBackend, createVersion, PASSWORD } from '../support/backend';
import { createQuickEntry } from '../support/foods';
import { createUniqueUsername, describeEachStore } from '../support/serverStores';

const OUTSIDER_PASSWORD = 'outsider password';
const CHOLESTEROL_MG = 432.125;
const BARCODE = '00036000291452';
const ENTRY = createVersion('private-entry', {
  table: 'logEntries',
  data: createQuickEntry(CHOLESTEROL_MG),
});
const CUSTOM_FOOD = createVersion('private-food', { table: 'foods', data: { barcode: BARCODE } });

/** For each route, the expected status and the input that an outsider directs at `owner`. */
const OUTSIDER_CALLS = {
  getSignInMethods: () => [200],
  register: ({ username }) => [409, { username, password: OUTSIDER_PASSWORD }],
  signIn: ({ username }) => [401, { username, password: OUTSIDER_PASSWORD }],
  requestCode: ({ address }) => [204, { address }],
  verifyCode: ({ address }, { signInCode }) => [
    400,
    { address, code: signInCode, newPassword: OUTSIDER_PASSWORD },
  ],
  signOut: () => [204],
  getAccount: () => [200],
  updateAccount: ({ userId }) => [200, { userId, shareWithFriends: false }],
  deleteAccount: ({ userId }) => [204, { userId, password: OUTSIDER_PASSWORD }],
  changePassword: ({ userId }) => [
    204,
    { userId, password: OUTSIDER_PASSWORD, newPassword: 'new password' },
  ],
  addAddress: ({ address }) => [204, { address, password: OUTSIDER_PASSWORD }],
  verifyAddress: ({ address, verificationCode }) => [400, { address, code: verificationCode }],
  removeAddress: () => [200, { channel: 'email' }],
  redeemReceipt: ({ userId }) => [409, { receipt: createDevReceipt(userId) }],
  pushRecords: (_owner, { userId }) => [
    200,
    {
      userId,
      timeZone: 'Asia/Tokyo',
      records: [
        { ...ENTRY, updatedAt: '2027-02-01T00:00:00.000Z', data: null },
        { ...CUSTOM_FOOD, updatedAt: '2020-01-01T00:00:00.000Z' },
      ],
    },
  ],
  pullRecords: ({ userId }) => [200, { userId }],
  listFriendships: () => [200],
  inviteFriend: ({ username }) => [200, { username }],
  respondToInvite: ({ requestId }) => [404, { id: requestId, accept: true }],
  removeFriendship: ({ friendshipId }) => [404, { id: friendshipId }],
  compareFriends: () => [200],
  findProduct: () => [404, { code: BARCODE }],
  checkHealth: () => [200],
};

describeEachStore((getStore) => {
  let backend, owner;

  before(async () => {
    backend = await createTestBackend({ store: getStore() });
    const [user, friend, inviter] = await Promise.all(
      ['owner', 'private-friend', 'private-inviter'].map(backend.guest.registerUser),
    );
    const address = 'private@example.com';
    await backend.addVerifiedAddress(user, address);
    await user.call('addAddress', { address, password: PASSWORD });
    await user.call('updateAccount', { shareWithFriends: true });
    await user.call('redeemReceipt', { receipt: createDevReceipt(user.userId) });
    await user.pushRecords([ENTRY, CUSTOM_FOOD]);
    owner = {
      ...user,
      address,
      verificationCode: backend.readLatestCode(address),
      friendshipId: await createFriendship(user, friend),
      requestId: (await inviter.call('inviteFriend', { username: user.username })).id,
    };
  });

  /** The outsider has a sign-in code of their own, and an unanswered request to the owner. */
  async function createOutsider() {
    const { guest, store, readLatestCode } = backend;
    const username = createUniqueUsername();
    const address = `${username}@example.com`;
    const user = guest.withSession(
      await guest.call('register', { username, password: OUTSIDER_PASSWORD }),
    );
    await store.users.setAddress(user.userId, 'email', address);
    await guest.call('requestCode', { address });
    await user.call('inviteFriend', { username: owner.username });
    return { ...user, signInCode: readLatestCode(address) };
  }

  /** Omits the outsider's own request, which the outsider may withdraw. */
  async function readOwnerState(outsider) {
    const { friendships } = await owner.call('listFriendships');
    return {
      row: await backend.store.users.findByIds([owner.userId]),
      records: await owner.pullRecords(),
      friendships: friendships.filter(({ friendUserId }) => friendUserId !== outsider.userId),
    };
  }

  for (const [name, { access }] of Object.entries(ENDPOINTS)) {
    test(`${name} neither reads nor changes another user's data`, async () => {
      const outsider = await createOutsider();
      const expectedState = await readOwnerState(outsider);
      const [expectedStatus, input] = OUTSIDER_CALLS[name](owner, outsider);

      const response = await outsider.send(name, input);

      assert.equal(response.status, expectedStatus);
      assert.doesNotMatch(JSON.stringify(response), new RegExp(`private|${CHOLESTEROL_MG}`));
      assert.deepEqual(await readOwnerState(outsider), expectedState);
    });

    if (access === 'guest') continue;
    test(`${name} refuses a missing or unknown token`, async () => {
      const unknownUser = backend.guest.withHeaders({ authorization: 'Bearer unknown' });
      assert.equal(await backend.guest.getErrorCode(name, {}), 'unauthorized');
      assert.equal(await unknownUser.getErrorCode(name, {}), 'unauthorized');
    });
  }
});
