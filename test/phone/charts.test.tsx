import { fireEventAsync, screen } from '@testing-library/react-native';
import { Text as SvgText } from 'react-native-svg';

import { addDays } from '@/domain/days';
import { selectChartNutrient } from '@/hooks/health/useCharts';

import { PREMIUM_ACCOUNT } from '../support/accounts';
import { createFoodEntry, EGG } from '../support/foods';
import { renderApp, TODAY } from './support/renderApp';

const records = [addDays(TODAY, -1), TODAY].map((date) => ({
  table: 'logEntries',
  id: date,
  data: createFoodEntry({ food: EGG, date }),
}));

beforeEach(() => selectChartNutrient('cholesterolMg'));

test('an empty diary shows the empty state of each trend', async () => {
  await renderApp('charts');
  await screen.findByRole('button', { name: 'Add weigh-in' });
  await screen.findByRole('button', { name: 'Add lipid panel' });
  expect(screen.getAllByText('Log more days to see a trend')).toHaveLength(3);
});

test('the chart draws its labelled axis once it has a width', async () => {
  await renderApp('charts', { records });
  const chart = await screen.findByLabelText(/^Cholesterol chart/);
  await fireEventAsync(chart, 'layout', { nativeEvent: { layout: { width: 316 } } });
  expect(screen.UNSAFE_getAllByType(SvgText).map(({ props }) => props.children)).toContain('mg');
});

test('the picker changes the charted nutrient', async () => {
  await renderApp('charts', { records });
  await fireEventAsync.press(await screen.findByLabelText('Change nutrient'));
  await fireEventAsync.press(await screen.findByText('Calories'));
  expect(await screen.findByLabelText(/^Calories chart/)).toBeOnTheScreen();
});

test('a saved limit appears in the list of nutrient goals', async () => {
  await renderApp('nutrient-goals', { account: PREMIUM_ACCOUNT });
  await fireEventAsync.press(await screen.findByText('Sodium'));
  await fireEventAsync.changeText(await screen.findByLabelText('Daily amount (mg)'), '1,500');
  await fireEventAsync.press(screen.getByLabelText('Save'));
  expect(await screen.findByText('Up to 1,500 mg')).toBeOnTheScreen();
});

test('a link to a nutrient goal is locked without Premium', async () => {
  await renderApp('nutrient-goals/fiberG');
  expect(await screen.findByText('This is part of Premium')).toBeOnTheScreen();
});
