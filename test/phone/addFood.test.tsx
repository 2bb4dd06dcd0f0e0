import { fireEvent, screen } from '@testing-library/react-native';

import { listRecords } from '@/db/recordQueries';

import { createFoodEntry, EGG } from '../support/foods';
import { renderApp } from './support/renderApp';
import { pressControl, typeText } from './support/userActions';

const EGG_PATH = `food/${EGG.id}?meal=lunch`;
const EGG_ROW = `${EGG.name}, 1 large · 50 g, Cholesterol 186 mg, Saturated fat 1.6 g, Calories 72 kcal`;

async function submitAmount(database) {
  await pressControl('Add to log');
  await screen.findByText(`Added ${EGG.name} to Lunch`);
  const [entry] = await listRecords(database, 'logEntries');
  return entry.amount;
}

test('Search lists a food with the figures of its usual portion', async () => {
  await renderApp('add-food');
  await typeText('Search foods', 'eg');
  expect(await screen.findByLabelText(EGG_ROW)).toBeOnTheScreen();
});

test('Search needs two characters', async () => {
  await renderApp('add-food');
  await typeText('Search foods', 'e');
  expect(await screen.findByText(/Type at least 2 letters/)).toBeOnTheScreen();
});

test('"+" logs the last amount of a logged food to the chosen meal', async () => {
  const records = [{ table: 'logEntries', id: 'entry', data: createFoodEntry({ food: EGG }) }];
  await renderApp('add-food?meal=lunch', { records });
  await pressControl('Lunch, change meal');
  await pressControl('Dinner', 'radio');
  await pressControl(`Add 100 g of ${EGG.name}`);
  expect(await screen.findByText(`Added ${EGG.name} to Dinner`)).toBeOnTheScreen();
});

test('Browse leads through a category and a subcategory to its foods', async () => {
  await renderApp('add-food', { foods: [{ ...EGG, subcategory: 'Eggs' }] });
  await pressControl('Browse', 'tab');
  fireEvent.press(await screen.findByText('Dairy and eggs'));
  fireEvent.press(await screen.findByText('Eggs'));
  expect(await screen.findByLabelText(EGG_ROW)).toBeOnTheScreen();
});

test.each(['Recent', 'Favourites'])('a viewed favourite is listed under %s', async (tabName) => {
  await renderApp(EGG_PATH);
  await pressControl('Add to Favourites');
  await screen.findByLabelText('Remove from Favourites');
  await pressControl('Close');
  await pressControl('Add food');
  await pressControl(tabName, 'tab');
  expect(await screen.findByLabelText(EGG_ROW)).toBeOnTheScreen();
});

test('Food Detail rejects more than 99 servings and keeps the typed text', async () => {
  await renderApp(EGG_PATH);
  await typeText('Quantity', '100');
  await pressControl('Add to log');
  expect(await screen.findByText('Enter a number from 0.01 to 99')).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('100');
});

test('Food Detail reports more than 99 servings while they are typed', async () => {
  await renderApp(EGG_PATH);
  await typeText('Quantity', '150');
  expect(screen.getByText('Enter a number from 0.01 to 99')).toBeOnTheScreen();
});

test('Food Detail accepts a weight above 99 g', async () => {
  const { database } = await renderApp(EGG_PATH);
  await pressControl('g', 'radio');
  await typeText('Quantity', '250,5');
  expect(await submitAmount(database)).toEqual({ quantity: 250.5, unit: 'g' });
});

test('Food Detail logs a portion as a portion', async () => {
  const { database } = await renderApp(EGG_PATH);
  await typeText('Quantity', '1/2');
  expect(await submitAmount(database)).toEqual({ quantity: 0.5, unit: EGG.portions[0] });
});

test('Food Detail explains a link to a food that does not exist', async () => {
  await renderApp('food/deleted');
  expect(await screen.findByText('This food is no longer available')).toBeOnTheScreen();
});
