import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { ApiError } from '@/services/api/api';
import { claimRecords } from '@/workflows/sync/ownership';

import { EXPIRED_ACCOUNT, FREE_ACCOUNT, PREMIUM_ACCOUNT } from '../support/accounts';
import { renderApp, TODAY } from './support/renderApp';
import { createPullReply, createTestApi } from './support/services';
import { pressControl, typeText } from './support/userActions';

const OFFLINE_MESSAGE = "You're offline – try again later";
const NO_ENTITLEMENT = { premiumUntil: null, receipt: null };
const ENTITLEMENT = { premiumUntil: PREMIUM_ACCOUNT.premiumUntil, receipt: 'receipt' };

const SIGNED_IN_HANDLERS = {
  getAccount: () => FREE_ACCOUNT,
  pullRecords: () => createPullReply([]),
};

function renderSignedIn(path, handlers = {}, services = {}) {
  const api = createTestApi({ ...SIGNED_IN_HANDLERS, ...handlers });
  return renderApp(path, { account: FREE_ACCOUNT, services: { api, ...services } });
}

function createBilling(overrides) {
  const getEmptyEntitlement = async () => NO_ENTITLEMENT;
  return {
    getEntitlement: getEmptyEntitlement,
    purchase: getEmptyEntitlement,
    restore: getEmptyEntitlement,
    ...overrides,
  };
}

function refuseWith(code) {
  return () => Promise.reject(new ApiError(code, code));
}

async function submitForm(buttonName, textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await typeText(label, text);
  }
  await pressControl(buttonName);
}

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

describe('signing in', () => {
  const CREDENTIALS = { Username: 'Maria', Password: 'correct horse' };

  test('stores the token in the token store', async () => {
    const api = createTestApi({ signIn: () => ({ token: 'secret', account: FREE_ACCOUNT }) });
    const { services } = await renderApp('sign-in', { services: { api } });
    await submitForm('Sign in', CREDENTIALS);
    await expectText('Signed in as maria');
    expect(services.tokenStore.saveToken).toHaveBeenCalledWith('secret');
  });

  test('offline shows the offline message and keeps what was typed', async () => {
    await renderApp('register');
    await submitForm('Create account', CREDENTIALS);
    await expectText(OFFLINE_MESSAGE);
    expect(screen.getByDisplayValue('Maria')).toBeOnTheScreen();
  });

  test('is reported as unavailable in a build without a server', async () => {
    await renderApp('settings', { services: { api: { ...createTestApi(), hasServer: false } } });
    await expectText('Accounts are not available in this version of the app.');
  });
});

test.each([
  ['account', /It cannot be reset if you forget it/],
  ['account/password', 'Your other devices will be signed out'],
  ['account/address/unknown', 'Used only for sign-in codes'],
  ['account/delete', 'Delete your account?'],
  ['premium', 'Purchases are not available in this version of the app.'],
  ['friends', OFFLINE_MESSAGE],
])('%s shows "%s"', async (path, text) => {
  await renderSignedIn(path, { getSignInMethods: () => ({ codeChannels: [] }) });
  await expectText(text);
});

test('Friends shows an unlogged week as unknown, and an unshared one as "Not shared"', async () => {
  const friend = { id: 'friendship', friendUserId: 'user-2', friendUsername: 'omar' };
  const own = { cholesterol: { amount: null, dayCount: 0, isPartial: false }, weightChange: null };
  await renderSignedIn('friends', {
    listFriendships: () => ({ friendships: [{ ...friend, id: 'request', state: 'pending_in' }] }),
    compareFriends: () => ({ own, friends: [{ ...friend, figures: null }] }),
  });
  await expectText('No figures logged');
  await expectText('Not shared');
});

describe('Premium', () => {
  test.each([
    [PREMIUM_ACCOUNT, /^Active until/],
    [EXPIRED_ACCOUNT, /^Ended on/],
  ])('follows the stored premiumUntil offline (%#)', async (account, text) => {
    await renderApp('more', { account });
    await expectText(text);
  });

  test.each([
    [FREE_ACCOUNT, 4],
    [PREMIUM_ACCOUNT, 0],
  ])('decides which rows of More show a lock (%#)', async (account, lockCount) => {
    await renderApp('more', { account });
    await expectText('Meal Planner');
    expect(screen.queryAllByLabelText('This is part of Premium')).toHaveLength(lockCount);
  });

  test('that is still missing is reported by "Check again" on web access', async () => {
    await renderSignedIn('', {}, { isWebAccess: true });
    await pressControl('Check again');
    await expectText(/^Checked just now/);
  });

  test('is restored through the server', async () => {
    const billing = createBilling({ restore: async () => ENTITLEMENT });
    await renderSignedIn('premium', { redeemReceipt: () => PREMIUM_ACCOUNT }, { billing });
    await pressControl('Restore purchase');
    await expectText('Premium is active');
  });

  test("is not granted on the store's word alone", async () => {
    const billing = createBilling({ purchase: async () => ENTITLEMENT });
    await renderSignedIn('premium', { redeemReceipt: refuseWith('invalidReceipt') }, { billing });
    await pressControl('Get Premium');
    await expectText('The app store could not confirm this purchase.');
    expect(screen.queryByText(/^Active until/)).toBeNull();
  });

  test('that the server has not yet seen is redeemed at launch', async () => {
    const billing = createBilling({ getEntitlement: async () => ENTITLEMENT });
    await renderSignedIn('more', { redeemReceipt: () => PREMIUM_ACCOUNT }, { billing });
    await expectText(/^Active until/);
  });
});

describe('sync runs again', () => {
  async function renderSynced() {
    const pullRecords = jest.fn(SIGNED_IN_HANDLERS.pullRecords);
    AppState.addEventListener.mockClear();
    const { services } = await renderSignedIn('settings', { pullRecords });
    await expectText(/^Last synced/);
    return { services, pullRecords };
  }

  test('on reconnect', async () => {
    const { services, pullRecords } = await renderSynced();
    const [[reportConnectivity]] = services.subscribeToConnectivity.mock.calls;
    act(() => [false, true].forEach(reportConnectivity));
    await waitFor(() => expect(pullRecords).toHaveBeenCalledTimes(2));
  });

  test('on return to the foreground', async () => {
    const { pullRecords } = await renderSynced();
    const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
    for (const status of ['background', 'active']) {
      act(() => listeners.forEach((listener) => listener(status)));
    }
    await waitFor(() => expect(pullRecords).toHaveBeenCalledTimes(2));
  });
});

test("signing in over another account's records asks whose diary it is", async () => {
  const note = { table: 'dayNotes', id: TODAY, data: { date: TODAY, text: 'Private' } };
  const api = createTestApi({ signIn: () => ({ token: 'secret', account: FREE_ACCOUNT }) });
  const { database } = await renderApp('sign-in', { records: [note], services: { api } });
  await screen.findByLabelText('Username');
  await database.runTransaction((transaction) =>
    claimRecords(transaction, { userId: 'user-2', username: 'omar' }),
  );
  await submitForm('Sign in', { Username: 'maria', Password: 'correct horse' });
  await expectText(/a diary from the account omar/);
});
