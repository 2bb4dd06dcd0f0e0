import { screen } from '@testing-library/react-native';

import { renderApp } from './support/renderApp';
import { pressControl, typeText } from './support/userActions';

test('More opens Settings, which shows the current goals', async () => {
  await renderApp('more');
  await pressControl(/Settings/);
  expect(await screen.findByText('300 mg cholesterol · 2,000 kcal')).toBeOnTheScreen();
});

test('the goals sheet mentions the TLC limit', async () => {
  await renderApp('settings/goals');
  expect(await screen.findByText(/TLC diet .* 200 mg/)).toBeOnTheScreen();
});

test('Settings shows the saved sex and age', async () => {
  await renderApp('settings');
  await pressControl(/About you/);
  await pressControl('Female', 'radio');
  await typeText('Age (years)', '58');
  await pressControl('Save');
  expect(await screen.findByText('Female · 58 years')).toBeOnTheScreen();
});

test('About credits only the sources in the catalogue', async () => {
  await renderApp('about');
  expect(await screen.findByText(/Release 28/)).toBeOnTheScreen();
  expect(screen.queryByText('Open Food Facts')).toBeNull();
});

test('About counts a source of one food in the singular', async () => {
  await renderApp('about');
  expect(await screen.findByText(/^1 food\. US Department/)).toBeOnTheScreen();
});
