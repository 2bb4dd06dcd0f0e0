import { fireEvent, screen } from '@testing-library/react-native';

import { listRecords } from '@/db/recordQueries';

import { createChanges, createExerciseEntry, createWeighIn } from '../support/healthRecords';
import { renderApp } from './support/renderApp';

test('a recent exercise opens with its last duration', async () => {
  const records = createChanges({
    weightEntries: [createWeighIn()],
    exerciseEntries: [createExerciseEntry({ minutes: 50 })],
  });
  await renderApp('add-exercise', { records });
  fireEvent.press(await screen.findByText('Walking, brisk'));
  expect(await screen.findByLabelText('Minutes')).toHaveDisplayValue('50');
});

test('an entry uses the weigh-in that was current on its date', async () => {
  const records = createChanges({
    weightEntries: [
      createWeighIn({ date: '2026-01-01', kg: 100 }),
      createWeighIn({ date: '2026-03-01', kg: 90 }),
    ],
    exerciseEntries: [createExerciseEntry({ date: '2026-02-01' })],
  });
  await renderApp('exercise-entry/exerciseEntries-0', { records });
  expect(await screen.findByText('240 kcal')).toBeOnTheScreen();
});

test('deleting a custom exercise leaves its entries unchanged', async () => {
  const entry = createExerciseEntry({ exerciseId: 'exercises-0', name: 'Padel' });
  const records = createChanges({
    exercises: [{ name: 'Padel', met: 4.8 }],
    exerciseEntries: [entry],
  });
  const { database } = await renderApp('custom-exercise?id=exercises-0', { records });
  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));
  await screen.findByText('Deleted Padel');
  expect(await listRecords(database, 'exerciseEntries')).toMatchObject([entry]);
});

test('an imported entry can be deleted', async () => {
  const entry = {
    source: 'healthStore',
    store: 'appleHealth',
    date: '2026-06-01',
    minutes: null,
    kcal: 410,
  };
  const records = createChanges({ exerciseEntries: [entry] });
  const { database } = await renderApp('exercise-entry/exerciseEntries-0', { records });
  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));
  await screen.findByText('Deleted Apple Health');
  expect(await listRecords(database, 'exerciseEntries')).toEqual([]);
});
