import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';
import { File } from 'expo-file-system';

import { deviceFiles } from '@/services/files/deviceFiles';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-mail-composer', () => ({
  ...jest.requireActual('expo-mail-composer'),
  isAvailableAsync: jest.fn(),
  composeAsync: jest.fn(),
}));

const CSV_FILE = { name: 'log.csv', type: 'csv', chunks: ['Date\r\n', '2027-01-04\r\n'] };

beforeEach(() => jest.clearAllMocks());

test('the mail composer opens with the whole file attached', async () => {
  isAvailableAsync.mockResolvedValue(true);
  composeAsync.mockResolvedValue({ status: 'sent' });

  expect(await deviceFiles.mailFile(CSV_FILE, 'My log')).toBe('mailComposer');

  const [{ attachments }] = composeAsync.mock.calls[0];
  expect(await new File(attachments[0]).text()).toBe(CSV_FILE.chunks.join(''));
});

test('a cancelled mail is not reported as delivered', async () => {
  isAvailableAsync.mockResolvedValue(true);
  composeAsync.mockResolvedValue({ status: 'cancelled' });
  expect(await deviceFiles.mailFile(CSV_FILE, 'My log')).toBeNull();
});

test('without a mail account the share sheet opens', async () => {
  isAvailableAsync.mockResolvedValue(false);

  expect(await deviceFiles.mailFile(CSV_FILE, 'My log')).toBe('shareSheet');

  expect(composeAsync).not.toHaveBeenCalled();
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/log\.csv$/),
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});
