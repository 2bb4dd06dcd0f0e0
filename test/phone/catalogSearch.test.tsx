import { act, screen, waitFor } from '@testing-library/react-native';

import { createFood } from '../support/foods';
import { renderApp } from './support/renderApp';
import { typeText } from './support/userActions';

const FOODS = ['Apple', 'Butter', 'Cheddar'].map((name) =>
  createFood({ id: `test:${name}`, source: 'bundled', name }),
);

/** Delays the next query of `database`. Returns the function that lets it finish. */
function delayNextQuery(database) {
  const { selectRows } = database;
  let resumeQuery;
  const resumed = new Promise((resolve) => (resumeQuery = resolve));
  jest
    .spyOn(database, 'selectRows')
    .mockImplementationOnce((...query) => resumed.then(() => selectRows(...query)));
  return () =>
    act(async () => {
      resumeQuery();
      // One timer lets the search finish, and the next delivers react-query's notification.
      await new Promise((resolve) => setTimeout(resolve));
      await new Promise((resolve) => setTimeout(resolve));
    });
}

test('a late search result does not replace a newer one', async () => {
  const { database } = await renderApp('add-food', { foods: FOODS });
  await typeText('Search foods', 'apple');
  await screen.findByText('Apple');

  const finishButterSearch = delayNextQuery(database);
  await typeText('Search foods', 'butter');
  await waitFor(() => expect(database.selectRows).toHaveBeenCalled());
  await typeText('Search foods', 'cheddar');
  await screen.findByText('Cheddar');
  await finishButterSearch();

  expect(screen.getByText('Cheddar')).toBeOnTheScreen();
  expect(screen.queryByText('Butter')).toBeNull();
});

test("Add Food shows the percentage of the catalogue's first import", async () => {
  const catalogAsset = {
    installedPath: ':memory:',
    deleteFile: jest.fn(),
    installFile: (onProgress) => new Promise(() => onProgress(0.42)),
  };
  await renderApp('add-food', { services: { catalogAsset } });
  expect(await screen.findByText('42%')).toBeOnTheScreen();
});
