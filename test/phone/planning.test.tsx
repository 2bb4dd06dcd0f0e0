import { act, fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { createRecipeChanges } from '@/db/recipes';
import { listRecords } from '@/db/recordQueries';
import { addDays } from '@/domain/days';
import { deviceTextSharer } from '@/services/textSharer/deviceTextSharer';

import { EXPIRED_ACCOUNT, PREMIUM_ACCOUNT } from '../support/accounts';
import { createFoodEntry } from '../support/foods';
import { createEggItem, createPlanRecords, createShoppingRangeRecord } from '../support/plans';
import { createRecipe } from '../support/recipes';
import { renderApp, TODAY } from './support/renderApp';
import { pressControl, typeText } from './support/userActions';

const EGG_ITEM = createEggItem(1, { date: TODAY });
const RECORDS = [...createPlanRecords([EGG_ITEM]), createShoppingRangeRecord(TODAY)];

function renderPlan(path, options = {}) {
  return renderApp(path, { records: RECORDS, account: PREMIUM_ACCOUNT, ...options });
}

/** Blocks the queries of `database` until the returned function is called. */
function pauseReads(database) {
  const { selectRows } = database;
  let resumeReads;
  const resumed = new Promise((resolve) => (resumeReads = resolve));
  database.selectRows = (...args) => resumed.then(() => selectRows(...args));
  return resumeReads;
}

describe('Meal Planner', () => {
  test('a partial day shows a lower bound against the goal', async () => {
    const records = createPlanRecords([EGG_ITEM, createFoodEntry({ date: TODAY })]);
    await renderPlan('planner', { records });
    expect(await screen.findByText('at least 186 mg of 300 mg')).toBeOnTheScreen();
  });

  test('an invalid day parameter opens today', async () => {
    await renderPlan('planner?day=2027-13-45');
    expect(await screen.findByText('186 mg of 300 mg')).toBeOnTheScreen();
  });

  test('an empty week is filled from the previous week', async () => {
    const records = createPlanRecords([createEggItem(1, { date: addDays(TODAY, -7) })]);
    await renderPlan('planner', { records });
    await pressControl('Same as week before');
    expect(await screen.findByText('186 mg of 300 mg')).toBeOnTheScreen();
  });

  test('a recipe is added from the list of recipes', async () => {
    const records = createRecipeChanges('omelette', createRecipe());
    const { database } = await renderPlan('planner/add?meal=dinner', { records });
    await pressControl('Your recipes', 'radio');
    await pressControl(/^Omelette/);
    await pressControl('Add to plan');
    expect(await listRecords(database, 'planItems')).toMatchObject([
      { date: TODAY, meal: 'dinner', food: { name: 'Omelette' } },
    ]);
  });

  test('the search prompt does not suggest a typed meal, which the planner cannot read', async () => {
    await renderPlan('planner/add');
    expect(await screen.findByText(/^Type at least/)).not.toHaveTextContent(/whole meal/);
  });

  test('an edited amount is saved to the plan and not to the log', async () => {
    const { database } = await renderPlan('planner/item/item-0');
    await typeText('Quantity', '3');
    await pressControl('Save');
    expect(await listRecords(database, 'planItems')).toMatchObject([{ amount: { quantity: 3 } }]);
    expect(await listRecords(database, 'logEntries')).toEqual([]);
  });

  test('a deleted item is restored by Undo', async () => {
    const { database } = await renderPlan('planner/item/item-0');
    await pressControl('Delete');
    expect(await listRecords(database, 'planItems')).toHaveLength(0);
    await pressControl('Undo');
    expect(await listRecords(database, 'planItems')).toHaveLength(1);
  });

  test('copying a week shows the target week', async () => {
    await renderPlan('planner');
    await pressControl('Copy week');
    const [nextWeekCheckbox] = await screen.findAllByRole('checkbox');
    await act(async () => fireEvent.press(nextWeekCheckbox));
    await pressControl('Copy to 1 week');
    expect(await screen.findByText('Next week')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /186 mg, 1 item planned/ })).toBeOnTheScreen();
  });

  test('a week cannot be copied until a target is selected', async () => {
    await renderPlan('planner/copy?scope=week');
    expect(await screen.findByRole('button', { name: 'Choose a week' })).toBeDisabled();
  });
});

describe('Shopping List', () => {
  test('"Make list" never reveals the empty state while the new list loads', async () => {
    const { database } = await renderPlan('shopping-list/days', {
      records: createPlanRecords([EGG_ITEM]),
    });
    await screen.findByText('1 item planned');
    const resumeReads = pauseReads(database);

    await act(async () => void fireEvent.press(screen.getByText('Make list')));

    expect(screen.queryByText('Shop from your plan')).toBeNull();
    resumeReads();
    expect(await screen.findByText('0 of 1 ticked')).toBeOnTheScreen();
  });

  test('checking an item updates the count', async () => {
    await renderPlan('shopping-list');
    await pressControl(/Egg/, 'checkbox');
    expect(await screen.findByText('1 of 1 ticked')).toBeOnTheScreen();
  });

  test('the list is passed to the system share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
    await renderPlan('shopping-list', { services: { textSharer: deviceTextSharer } });
    await pressControl('Share list');
    expect(share.mock.calls[0][0].message).toContain('- Egg, whole, raw, fresh: 1 large · 1.8 oz');
  });

  test('a range of 32 days is rejected', async () => {
    const records = [createShoppingRangeRecord(TODAY, addDays(TODAY, 31))];
    await renderPlan('shopping-list/days', { records });
    expect(await screen.findByText('Choose 31 days or fewer.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Make list' })).toBeDisabled();
  });
});

test.each(['planner', 'shopping-list'])(
  'expired Premium locks %s and deletes nothing',
  async (path) => {
    const account = { ...PREMIUM_ACCOUNT, premiumUntil: '2020-01-01T12:00:00.000Z' };
    const { database } = await renderPlan(path, { account });
    expect(await screen.findByText('This is part of Premium')).toBeOnTheScreen();
    expect(await listRecords(database, 'planItems')).toHaveLength(1);
    expect(await listRecords(database, 'shoppingRanges')).toHaveLength(1);
  },
);

test('the plan can be exported after Premium expires', async () => {
  const { services } = await renderPlan('export', { account: EXPIRED_ACCOUNT });
  await pressControl('Export recipes and plans');
  await screen.findByText(/^Export made/);
  const [file] = services.files.shareFile.mock.calls[0];
  expect(file.chunks.join('')).toContain(`${TODAY},Breakfast`);
});
