import { act, screen, waitFor } from '@testing-library/react-native';

import { listRecords } from '@/db/recordQueries';
import { addDays } from '@/domain/days';
import { selectDay } from '@/hooks/diary/useDays';

import { createIncomingFile, readSample } from '../support/dataFiles';
import { createQuickEntry } from '../support/foods';
import { createEntryRecords } from '../support/logEntries';
import { renderApp, TODAY } from './support/renderApp';
import { pressControl } from './support/userActions';

const records = createEntryRecords([createQuickEntry(150, { date: TODAY })]);

async function renderWithPickedFile(path, text) {
  const app = await renderApp(path);
  app.services.files.pickFile.mockResolvedValue(createIncomingFile(text));
  await pressControl(/^Choose .* file$/);
  return app;
}

test('Export hands the CSV to the mail composer', async () => {
  const { services } = await renderApp('export', { records });
  await screen.findByText('Food entries');

  await pressControl('E-mail CSV');

  expect(await screen.findByText(/was handed to your mail app/)).toBeOnTheScreen();
  const [file] = services.files.mailFile.mock.calls[0];
  expect(file.chunks.join('')).toContain('Quick entry,150');
});

test('Back up reports a file that could not be written', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const { services } = await renderApp('backup', { records });
  services.files.shareFile.mockRejectedValue(new Error('No space left'));

  await pressControl('Save backup');

  expect(await screen.findByText(/The file could not be made/)).toBeOnTheScreen();
});

test('Restore can go back to its safety copy', async () => {
  const { database } = await renderWithPickedFile('restore', readSample('backup-v1.jsonl'));
  await pressControl('Restore these records');
  expect(await screen.findByText('12 records were restored.')).toBeOnTheScreen();

  await pressControl(/^Go back to before/);
  await pressControl('Undo restore');

  await waitFor(async () => expect(await listRecords(database, 'logEntries')).toEqual([]));
});

test('Import asks for the unit, then lists the skipped row', async () => {
  await renderWithPickedFile('import', readSample('imports/loseit-weights.csv'));

  await pressControl('lb', 'radio');

  expect(await screen.findByText('It was deleted in Lose It!')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Import 2 records' })).toBeOnTheScreen();
});

test('Import lists an omitted cell apart from the skipped rows', async () => {
  await renderWithPickedFile('import', 'Date,Total,LDL\n2024-03-04,110,<40\nsoon,200,130\n');

  expect(await screen.findByText('1 cell will be left out')).toBeOnTheScreen();
  expect(screen.getByText(/^LDL: “<40” is not an exact number/)).toBeOnTheScreen();
  expect(screen.getByText('1 row will be skipped')).toBeOnTheScreen();
});

test('Delete all data removes the records and the temporary files', async () => {
  const { database, services } = await renderApp('delete-data', { records });

  await pressControl('Delete all data');
  await pressControl('Delete from this device');

  expect(await screen.findByRole('button', { name: /^Skip/ })).toBeOnTheScreen();
  expect(await listRecords(database, 'logEntries')).toEqual([]);
  expect(services.files.deleteTemporaryFiles).toHaveBeenCalled();
});

test('Day Log starts on today after Delete all data', async () => {
  await renderApp('delete-data', { records });
  await act(async () => selectDay(addDays(TODAY, -8)));

  await pressControl('Delete all data');
  await pressControl('Delete from this device');
  await pressControl(/^Skip/);

  await screen.findByText('0 / 300 mg');
  expect(screen.queryByText('8 days ago')).not.toBeOnTheScreen();
});
