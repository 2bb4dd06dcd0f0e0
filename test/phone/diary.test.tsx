import { act, fireEvent, screen } from '@testing-library/react-native';

import { listRecords } from '@/db/recordQueries';
import { addDays, getMonthRange } from '@/domain/days';
import { formatDay } from '@/locales/formatDay';

import { createFood, createFoodEntry, createQuickEntry, EGG } from '../support/foods';
import { createEntryRecords } from '../support/logEntries';
import { renderApp, TODAY } from './support/renderApp';
import { pressControl, typeText } from './support/userActions';

const EGG_ENTRY = createFoodEntry({
  date: TODAY,
  food: EGG,
  amount: { quantity: 1, unit: EGG.portions[0] },
});
const UNKNOWN_ENTRY = createFoodEntry({
  date: TODAY,
  nutrients: { satFatG: 1, polyFatG: 1, monoFatG: 1, kcal: 90 },
});

function renderDiary(path, entries = [EGG_ENTRY], otherRecords = []) {
  return renderApp(path, { records: [...createEntryRecords(entries), ...otherRecords] });
}

describe('Day Log', () => {
  test('a partial day shows bounds and how many foods lack the figure', async () => {
    await renderDiary('', [EGG_ENTRY, UNKNOWN_ENTRY]);
    expect(await screen.findByText('at least 186 / 300 mg')).toBeOnTheScreen();
    expect(screen.getByText('at most 114 mg remaining')).toBeOnTheScreen();
    expect(screen.getByLabelText('Day summary')).toHaveTextContent(/1 food has no figure/);
  });

  test('a day with no known cholesterol shows a dash and no remainder', async () => {
    await renderDiary('', [UNKNOWN_ENTRY]);
    expect(await screen.findByText('– / 300 mg')).toBeOnTheScreen();
    expect(screen.queryByText(/remaining/)).toBeNull();
  });

  test("saturated fat is shown against the profile's guide", async () => {
    await renderDiary(
      '',
      [EGG_ENTRY],
      [{ table: 'profileFields', id: 'saturatedFatGuide', data: { value: 'aha' } }],
    );
    expect(await screen.findByText('1.6 of 13 g')).toBeOnTheScreen();
  });

  test('an accessibility action deletes an entry', async () => {
    await renderDiary('');
    fireEvent(await screen.findByText('1 large · 50 g'), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    expect(await screen.findByText('Tap + to log your first food')).toBeOnTheScreen();
  });
});

describe('Entry Edit', () => {
  test('a portion is edited in the unit that it was logged in', async () => {
    const cup = { name: 'cup', size: 240 };
    const food = createFood({ portions: [cup] });
    await renderDiary('entry/entry-0', [
      createFoodEntry({ food, amount: { quantity: 0.25, unit: cup } }),
    ]);
    expect(await screen.findByLabelText('Quantity')).toHaveDisplayValue('0.25');
    expect(screen.getByRole('radio', { name: 'cup' })).toBeChecked();
  });

  test('an edit that passes the goal plays the warning haptic', async () => {
    const { services } = await renderDiary('entry/entry-0');
    await typeText('Quantity', '2');
    await pressControl('Save');
    await screen.findByText('over by 72 mg');
    expect(services.haptics.playWarning).toHaveBeenCalledTimes(1);
  });

  test('undoing a deletion plays the confirmation haptic', async () => {
    const { services } = await renderDiary('entry/entry-0');
    await pressControl('Delete');
    await screen.findByText('0 / 300 mg');
    await pressControl('Undo');
    await screen.findByText('186 / 300 mg');
    expect(services.haptics.playConfirmation).toHaveBeenCalledTimes(1);
  });

  test("a quick entry's cholesterol can be changed", async () => {
    await renderDiary('entry/entry-0', [createQuickEntry(150, { date: TODAY })]);
    await typeText('Cholesterol (mg)', '75');
    await pressControl('Save');
    expect(await screen.findByText('75 / 300 mg')).toBeOnTheScreen();
  });

  test('an unknown id shows that the entry was deleted', async () => {
    await renderDiary('entry/missing');
    expect(await screen.findByText('This has been deleted.')).toBeOnTheScreen();
  });
});

describe('the note', () => {
  async function submitNote(text) {
    await typeText('Note', text);
    await pressControl('Save');
  }

  test('2,000 characters are saved and shown', async () => {
    await renderDiary('note');
    await submitNote('a'.repeat(2000));
    expect(await screen.findByText('a'.repeat(2000))).toBeOnTheScreen();
  });

  test('2,001 characters are rejected without truncation', async () => {
    await renderDiary('note');
    await submitNote('a'.repeat(2001));
    expect(await screen.findByText('Use 2,000 characters or fewer')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('a'.repeat(2001))).toBeOnTheScreen();
  });
});

test('Calendar labels a day with its status and total', async () => {
  await renderDiary('calendar');
  expect(
    await screen.findByLabelText(`${formatDay(TODAY, 'full')}, Under goal, 186 mg`),
  ).toBeOnTheScreen();
});

test('a Calendar day that loads after Back does not close the form opened since', async () => {
  const { database } = await renderDiary('calendar');
  await pressControl('Next month');
  const nextMonthDay = addDays(getMonthRange(TODAY).end, 20);
  const dayButton = await screen.findByLabelText(new RegExp(formatDay(nextMonthDay, 'full')));
  let releaseDatabase;
  void database.runTransaction(() => new Promise((resolve) => (releaseDatabase = resolve)));
  fireEvent.press(dayButton);
  await pressControl('Back');
  await pressControl('Quick Entry');

  await act(async () => {
    releaseDatabase();
    await database.runTransaction(async () => undefined);
  });

  expect(screen.getByRole('button', { name: 'Add to log' })).toBeOnTheScreen();
});

test("All nutrients lists the day's sodium", async () => {
  await renderDiary('nutrients');
  expect(await screen.findByText('71 mg')).toBeOnTheScreen();
});

test('copying a meal copies only its entries, to the chosen meal', async () => {
  const { database } = await renderDiary('copy?meal=breakfast', [
    EGG_ENTRY,
    createQuickEntry(5, { date: TODAY, meal: 'lunch' }),
  ]);
  await pressControl('Dinner', 'radio');
  await pressControl('Copy 1 entry');
  await screen.findByText('186 / 300 mg');
  const copies = (await listRecords(database, 'logEntries')).filter(
    (entry) => entry.date !== TODAY,
  );
  expect(copies).toMatchObject([
    { date: addDays(TODAY, 1), meal: 'dinner', amount: EGG_ENTRY.amount },
  ]);
});

test('reopening a saved note withdraws the Undo of that save', async () => {
  await renderDiary('note');
  await typeText('Note', 'Ate out');
  await pressControl('Save');
  await screen.findByRole('button', { name: 'Undo' });
  await pressControl(/Ate out/);
  await screen.findByDisplayValue('Ate out');
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});
