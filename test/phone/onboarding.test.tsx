import { screen } from '@testing-library/react-native';

import { listRecords } from '@/db/recordQueries';

import { FREE_ACCOUNT } from '../support/accounts';
import { renderApp } from './support/renderApp';
import { createPullReply, createTestApi } from './support/services';
import { pressControl, typeText } from './support/userActions';

const SIGN_IN_LABEL = 'I already have an account';

const ACCOUNT_GOAL = {
  table: 'goals',
  id: 'cholesterolMg:2026-01-01',
  updatedAt: '2026-01-01T08:00:00.000Z',
  data: {
    nutrientKey: 'cholesterolMg',
    startDate: '2026-01-01',
    dailyTarget: 200,
    direction: 'limit',
  },
};

function renderOnboarding(options) {
  const api = createTestApi({
    signIn: () => ({ token: 'secret', account: FREE_ACCOUNT }),
    pullRecords: () => createPullReply([ACCOUNT_GOAL]),
  });
  return renderApp('', { settings: { isOnboarded: false }, services: { api }, ...options });
}

async function signIn() {
  await pressControl(SIGN_IN_LABEL);
  await typeText('Username', 'maria');
  await typeText('Password', 'correct horse');
  await pressControl('Sign in');
}

test('Skip applies the default goal instead of a typed one', async () => {
  await renderOnboarding();
  await typeText(/cholesterol/i, '200');
  await pressControl('Skip');
  expect(await screen.findByText('300 mg remaining')).toBeOnTheScreen();
});

test("signing in opens the log with the account's goals and no others", async () => {
  const { database } = await renderOnboarding();
  await signIn();
  expect(await screen.findByText('200 mg remaining')).toBeOnTheScreen();
  expect(await listRecords(database, 'goals')).toMatchObject([ACCOUNT_GOAL.data]);
});

test('sign-in does not offer registration, which would leave the goals unset', async () => {
  await renderOnboarding();
  await pressControl(SIGN_IN_LABEL);
  await screen.findByLabelText('Username');
  expect(screen.queryByText('Create account')).toBeNull();
});

test('a device that is already signed in is not asked for goals', async () => {
  await renderOnboarding({ account: FREE_ACCOUNT });
  expect(await screen.findByText('200 mg remaining')).toBeOnTheScreen();
});

test('a build without a server does not offer sign-in', async () => {
  await renderOnboarding({ services: { api: { ...createTestApi(), hasServer: false } } });
  await screen.findByText('Start logging');
  expect(screen.queryByText(SIGN_IN_LABEL)).toBeNull();
});
