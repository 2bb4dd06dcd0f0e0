import { screen } from '@testing-library/react-native';

import { renderApp } from './support/renderApp';
import { pressControl, typeText } from './support/userActions';

async function submitCholesterol(text) {
  await typeText('Cholesterol (mg)', text);
  await pressControl('Add to log');
}

test('Quick Entry logs to the meal that it was opened for', async () => {
  await renderApp('quick-entry?meal=dinner');
  await submitCholesterol('150');
  expect(await screen.findByText('Added Quick entry to Dinner')).toBeOnTheScreen();
});

test('Quick Entry rejects an amount above 5,000 mg', async () => {
  await renderApp('quick-entry');
  await submitCholesterol('5001');
  expect(await screen.findByText('Enter a number from 0 to 5,000')).toBeOnTheScreen();
});

test('a failed write shows an error and keeps the typed amount', async () => {
  const { database } = await renderApp('quick-entry');
  await typeText('Cholesterol (mg)', '150');
  jest.spyOn(database, 'runTransaction').mockRejectedValue(new Error('disk I/O error'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await pressControl('Add to log');
  expect(await screen.findByText(/^That could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Cholesterol (mg)')).toHaveDisplayValue('150');
});
