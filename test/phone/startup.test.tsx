import { screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';

import { NewerDatabaseError } from '@/db/migrations';

import { openTestDatabase } from '../support/database';
import { renderApp } from './support/renderApp';
import { pressControl } from './support/userActions';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(() => [{ firstWeekday: 2 }]),
}));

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
  expect(await screen.findByRole('button', { name: 'Add food' })).toBeOnTheScreen();
});

test('a database from a newer release asks for an update', async () => {
  const openDatabase = () => Promise.reject(new NewerDatabaseError(2, 1));
  await renderApp('', { services: { openDatabase } });
  expect(await screen.findByText('Update Lipidary to open your log')).toBeOnTheScreen();
});
