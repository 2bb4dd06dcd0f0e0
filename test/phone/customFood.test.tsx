import { screen } from '@testing-library/react-native';

import { findRecord, listRecords } from '@/db/recordQueries';

import { createFood, createFoodEntry } from '../support/foods';
import { renderApp } from './support/renderApp';
import { pressControl, typeText } from './support/userActions';

const PIE = createFood({ id: 'pie', name: 'Pie', nutrients: { cholesterolMg: 100 } });

/** Opens the form of a custom food that has been logged. */
function renderPieForm() {
  return renderApp('custom-food?foodId=pie', {
    records: [
      { table: 'foods', id: PIE.id, data: PIE },
      { table: 'logEntries', id: 'entry', data: createFoodEntry({ food: PIE }) },
    ],
  });
}

test('a custom food reopens with its values as typed', async () => {
  await renderApp('custom-food?name=Cheese&meal=lunch');
  await typeText('Weight or volume (g)', '28');
  await typeText('Saturated fat (g)', '5,5');
  await pressControl('Save');
  await pressControl('Edit food');
  expect(await screen.findByLabelText('Saturated fat (g)')).toHaveDisplayValue('5,5');
});

test('a UK or EU label has salt and no cholesterol line', async () => {
  await renderApp('custom-food');
  await pressControl('UK and EU', 'radio');
  expect(await screen.findByLabelText('Salt (g)')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Cholesterol (mg)')).toBeNull();
});

test('an impossible figure is named at its field and not saved', async () => {
  const { database } = await renderPieForm();
  await typeText('Total fat (g)', '120');
  await pressControl('Save');
  expect(await screen.findByHintText(/at most 100 g/)).toHaveDisplayValue('120');
  expect(await listRecords(database, 'foods')).toEqual([PIE]);
});

test('a food keeps its figures when it is saved under the other label format', async () => {
  const { database } = await renderPieForm();
  await typeText('Weight or volume (g)', '50');
  await pressControl('US', 'radio');
  expect(screen.getByLabelText('Cholesterol (mg)')).toHaveDisplayValue('50');
  await pressControl('Save');
  await screen.findByText('Saved Pie');
  expect((await findRecord(database, 'foods', 'pie')).nutrients).toEqual({ cholesterolMg: 100 });
});

test('editing a food leaves its logged entry unchanged', async () => {
  const { database } = await renderPieForm();
  await typeText('Cholesterol (mg)', '50');
  await pressControl('Save');
  await screen.findByText('Saved Pie');
  expect((await findRecord(database, 'foods', 'pie')).nutrients).toEqual({ cholesterolMg: 50 });
  expect((await findRecord(database, 'logEntries', 'entry')).food).toEqual(PIE);
});

test('deleting a food leaves its logged entry unchanged', async () => {
  const { database } = await renderPieForm();
  await pressControl('Delete');
  await screen.findByText('Deleted Pie');
  expect(await listRecords(database, 'foods')).toEqual([]);
  expect((await findRecord(database, 'logEntries', 'entry')).food).toEqual(PIE);
});

test('Undo restores a deleted food', async () => {
  const { database } = await renderPieForm();
  await pressControl('Delete');
  await pressControl('Undo');
  expect(await listRecords(database, 'foods')).toEqual([PIE]);
});
