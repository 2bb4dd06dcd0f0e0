import { act, screen, waitFor, within } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';

import { writeDeviceState } from '@/db/deviceState';
import { NewerDatabaseError } from '@/db/migrations';

import { PREMIUM_ACCOUNT } from '../support/accounts';
import { openTestDatabase } from '../support/database';
import { renderApp } from './support/renderApp';
import { pressControl } from './support/userActions';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(() => [{ firstWeekday: 2 }]),
}));

const NEVER_SETTLED = new Promise(() => {});

test('the tab bar shows while the database opens', async () => {
  await renderApp('', { services: { openDatabase: () => NEVER_SETTLED } });
  expect(await screen.findByRole('link', { name: 'Charts' })).toBeOnTheScreen();
});

test('a linked Premium screen waits for the stored account', async () => {
  const database = await openTestDatabase();
  await database.runTransaction((transaction) =>
    writeDeviceState(transaction, 'account', PREMIUM_ACCOUNT),
  );
  let finishOpening;
  const openDatabase = () => new Promise((resolve) => (finishOpening = resolve));
  await renderApp('nutrient-goals', { services: { openDatabase } });
  await screen.findByText('Charts', { includeHiddenElements: true });
  expect(screen.queryByText('This is part of Premium')).toBeNull();

  await act(async () => finishOpening(database));
  expect(await screen.findByText('Sodium')).toBeOnTheScreen();
});

test("the week follows a change of the locale's first weekday", async () => {
  await renderApp('', { settings: { firstWeekday: 0 } });
  await waitFor(() => {
    const [firstDay] = within(screen.getByLabelText('Week')).getAllByRole('button');
    expect(firstDay).toHaveAccessibleName(/^Monday/);
  });
});

test('the log opens although the locale API throws', async () => {
  getCalendars.mockImplementationOnce(() => {
    throw new RangeError('Incorrect locale information provided');
  });
  await renderApp('');
  expect(await screen.findByText('300 mg remaining')).toBeOnTheScreen();
});

test('Retry opens a database that failed to open', async () => {
  const openDatabase = jest
    .fn(() => openTestDatabase())
    .mockRejectedValueOnce(new Error('disk I/O error'));
  await renderApp('', { services: { openDatabase } });
  await pressControl('Retry');
  expect(await screen.findByText('300 mg remaining')).toBeOnTheScreen();
});

test('a database from a newer release asks for an update', async () => {
  const openDatabase = () => Promise.reject(new NewerDatabaseError(2, 1));
  await renderApp('', { services: { openDatabase } });
  expect(await screen.findByText('Update Lipidary to open your log')).toBeOnTheScreen();
});
