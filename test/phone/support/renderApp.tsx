import { act, render } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { writeDeviceState } from '@/db/deviceState';
import { getLocalDay } from '@/domain/days';
import { updateSettings } from '@/hooks/app/useSettings';
import { selectDay } from '@/hooks/diary/useDays';
import { dismissToast } from '@/hooks/ui/useToast';

import { createApp } from '../../../App';
import { commitChanges, openTestDatabase } from '../../support/database';
import { EGG } from '../../support/foods';
import { createTestServices } from './services';

export const TODAY = getLocalDay(new Date());

afterEach(() => act(dismissToast));

/** Renders the whole app, opened by a deep link to `path`, with `records` already stored. */
export async function renderApp(
  path,
  { records = [], foods = [EGG], settings, account = null, services: overrides } = {},
) {
  const database = await openTestDatabase();
  await commitChanges(database, records);
  await database.runTransaction((transaction) => writeDeviceState(transaction, 'account', account));
  const services = { ...(await createTestServices(database, foods)), ...overrides };

  updateSettings({ isOnboarded: true, unitSystem: 'us', appearance: 'dark', ...settings });
  selectDay(TODAY);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`lipidary://${path}`);

  const App = createApp(services);
  render(<App />);
  return { database, services };
}
