import { screen } from '@testing-library/react-native';

import { NewerDatabaseError } from '@/db/migrations';

import { openTestDatabase } from '../support/database';
import { renderApp } from './support/renderApp';
import { pressControl, typeText } from './support/userActions';

test('Skip on onboarding opens the log', async () => {
  await renderApp('', { settings: { isOnboarded: false } });
  await pressControl('Skip');
  expect(await screen.findByRole('button', { name: 'Add food' })).toBeOnTheScreen();
});

test('Skip on onboarding applies the default goal instead of a typed one', async () => {
  await renderApp('', { settings: { isOnboarded: false } });
  await typeText(/cholesterol/i, '200');
  await pressControl('Skip');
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
