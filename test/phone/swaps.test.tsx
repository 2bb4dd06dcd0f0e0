import { screen } from '@testing-library/react-native';

import { listRecords } from '@/db/recordQueries';

import { EGG } from '../support/foods';
import { renderApp } from './support/renderApp';
import { pressControl } from './support/userActions';

/** USDA SR28 food 01124, per 100 g. */
const EGG_WHITE = {
  ...EGG,
  id: 'sr28:01124',
  name: 'Egg, white, raw, fresh',
  nutrients: { cholesterolMg: 0, satFatG: 0, kcal: 52, proteinG: 10.9 },
  portions: [{ name: 'large', size: 33 }],
};

test('a swap on Food Detail is logged in the like amount to the same meal', async () => {
  const { database } = await renderApp(`food/${EGG.id}?meal=lunch`, { foods: [EGG, EGG_WHITE] });
  await pressControl(`${EGG_WHITE.name}, 50 g, 1.6 g less saturated fat, 186 mg less cholesterol`);
  await screen.findByRole('heading', { name: EGG_WHITE.name });
  await pressControl('Add to log');
  await screen.findByText(`Added ${EGG_WHITE.name} to Lunch`);

  const [entry] = await listRecords(database, 'logEntries');
  expect(entry.amount).toEqual({ quantity: 50, unit: 'g' });
});
