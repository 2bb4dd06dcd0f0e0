import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { deviceHealthStore } from '@/services/health/deviceHealthStore';
import { HealthAccessError } from '@/services/health/healthStore';

import { PREMIUM_ACCOUNT } from '../support/accounts';
import { renderApp } from './support/renderApp';

// `toBeChecked` does not recognize Android's native switch.
const SWITCH_VALUE_PROP = Platform.select({ ios: 'value', android: 'on' });

function findImportSwitch() {
  return screen.findByLabelText(/^Import from (Apple Health|Health Connect)$/);
}

async function enableImport(name, readActivity) {
  await renderApp('settings', {
    account: PREMIUM_ACCOUNT,
    settings: { isHealthImportEnabled: false },
    services: { healthStore: { name, requestAccess: jest.fn(), readActivity } },
  });
  fireEvent(await findImportSwitch(), 'valueChange', true);
}

test('each platform loads its own health store', () => {
  expect(deviceHealthStore.name).toBe(Platform.OS === 'ios' ? 'appleHealth' : 'healthConnect');
});

test('a denial turns the switch off with a message', async () => {
  await enableImport('healthConnect', () => Promise.reject(new HealthAccessError('denied')));
  expect(
    await screen.findByText(/^Import is off because access was not allowed/),
  ).toBeOnTheScreen();
  expect(await findImportSwitch()).toHaveProp(SWITCH_VALUE_PROP, false);
});

test('an empty Apple Health reply leaves the switch on and says where to check access', async () => {
  await enableImport('appleHealth', async () => ({ kcal: [], minutes: [] }));
  expect(await screen.findByText(/^Nothing was found in Apple Health/)).toBeOnTheScreen();
  expect(await findImportSwitch()).toHaveProp(SWITCH_VALUE_PROP, true);
});

test('the import is paused without Premium', async () => {
  const healthStore = { name: 'appleHealth', readActivity: jest.fn() };
  await renderApp('settings', {
    settings: { isHealthImportEnabled: true },
    services: { healthStore },
  });
  expect(await screen.findByText(/^Paused without Premium/)).toBeOnTheScreen();
  expect(healthStore.readActivity).not.toHaveBeenCalled();
});

test('the path of the Health Connect privacy link opens the privacy screen', async () => {
  await renderApp('health-privacy');
  expect(await screen.findByText('What Lipidary reads')).toBeOnTheScreen();
});
