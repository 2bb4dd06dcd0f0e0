import { screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { addDays } from '@/domain/days';
import { devicePrinter } from '@/services/printer/devicePrinter';

import { PREMIUM_ACCOUNT } from '../support/accounts';
import { renderApp, TODAY } from './support/renderApp';
import { pressControl } from './support/userActions';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareReport() {
  await renderApp('report', { account: PREMIUM_ACCOUNT, services: { printer: devicePrinter } });
  await pressControl('Share PDF');
}

test('the report is shared as a PDF named after its dates', async () => {
  printToFileAsync.mockImplementation(async () => {
    const file = new File(Paths.cache, 'generated.pdf');
    file.create();
    return { uri: file.uri };
  });
  await shareReport();

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri] = shareAsync.mock.lastCall;
  expect(decodeURI(uri)).toContain(`/Lipidary report ${addDays(TODAY, -89)} to ${TODAY}.pdf`);
});

test('a failure to make the PDF is shown', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  printToFileAsync.mockRejectedValue(new Error('No space left on device'));
  await shareReport();
  expect(await screen.findByText(/^The report could not be made/)).toBeOnTheScreen();
});

test('a range without records says so before the report is made', async () => {
  await renderApp('report', { account: PREMIUM_ACCOUNT });
  expect(await screen.findByText('Nothing is logged on these days.')).toBeOnTheScreen();
});
