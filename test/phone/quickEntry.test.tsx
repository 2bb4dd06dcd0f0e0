import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from './support/renderApp';

async function submitCholesterol(text) {
  fireEvent.changeText(await screen.findByLabelText('Cholesterol (mg)'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Add to log' }));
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
