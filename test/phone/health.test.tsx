import { act, fireEvent, screen } from '@testing-library/react-native';

import { readHealthTargets } from '@/db/healthTargets';
import { listRecords } from '@/db/recordQueries';

import { PREMIUM_ACCOUNT } from '../support/accounts';
import {
  createChanges,
  createMedicine,
  createPanel,
  createVitalReading,
  createWeighIn,
} from '../support/healthRecords';
import { renderApp } from './support/renderApp';
import { pressControl, typeText } from './support/userActions';

test('a panel without LDL shows it calculated and labelled', async () => {
  const lipidResults = [createPanel({ totalMgDl: 207, hdlMgDl: 36, trigMgDl: 250 })];
  await renderApp('lipid-panels/lipidResults-0', { records: createChanges({ lipidResults }) });
  expect(await screen.findByText('LDL (calculated)')).toBeOnTheScreen();
  expect(screen.getByText('127 mg/dL')).toBeOnTheScreen();
});

test('a panel needs at least one result', async () => {
  await renderApp('lipid-panel');
  await pressControl('Save');
  expect(await screen.findByText('Enter at least one result')).toBeOnTheScreen();
});

test('a result above 1,000 mg/dL is directed to the note', async () => {
  await renderApp('lipid-panel');
  await typeText('Triglycerides (mg/dL)', '1001');
  await pressControl('Save');
  expect(
    await screen.findByText(/1,000 mg\/dL. Put a higher result in the note/),
  ).toBeOnTheScreen();
});

test('a queried value can be saved in the unit that was chosen', async () => {
  const { database } = await renderApp('lipid-panel');
  await typeText('LDL (mg/dL)', '12');
  await pressControl('Save');
  await pressControl('Save as mg/dL');
  await screen.findByText(/^Saved the panel/);
  expect(await listRecords(database, 'lipidResults')).toMatchObject([{ ldlMgDl: 12 }]);
});

test('the comparison says when too few days were logged', async () => {
  const lipidResults = [
    createPanel({ date: '2026-01-01', ldlMgDl: 160 }),
    createPanel({ ldlMgDl: 130 }),
  ];
  await renderApp('between-panels', { records: createChanges({ lipidResults }) });
  expect(await screen.findByText(/^Too few days were logged/)).toBeOnTheScreen();
});

test('choosing another earlier panel updates the comparison', async () => {
  const lipidResults = [
    createPanel({ date: '2026-01-05', ldlMgDl: 170 }),
    createPanel({ date: '2026-03-05', ldlMgDl: 150 }),
    createPanel({ date: '2026-06-05', ldlMgDl: 140 }),
  ];
  await renderApp('between-panels', { records: createChanges({ lipidResults }) });
  await pressControl('Earlier panel: 5 Mar 2026');
  await pressControl('5 Jan 2026', 'radio');
  expect(screen.getByText('−30 mg/dL')).toBeOnTheScreen();
});

test('changing the unit of a stored weigh-in converts it', async () => {
  await renderApp('weigh-ins', {
    records: createChanges({ weightEntries: [createWeighIn({ kg: 93.5 })] }),
  });
  await pressControl(/206.1 lb/);
  await pressControl('kg', 'radio');
  expect(await screen.findByLabelText('Weight (kg)')).toHaveDisplayValue('93.5');
});

test('Undo restores a deleted weigh-in', async () => {
  await renderApp('weigh-ins', { records: createChanges({ weightEntries: [createWeighIn()] }) });
  await pressControl(/176.4 lb/);
  await pressControl('Delete');
  await screen.findByText('No weight recorded');
  await pressControl('Undo');
  expect(await screen.findByText('176.4 lb')).toBeOnTheScreen();
});

test('a medicine cannot stop before it starts', async () => {
  const medicines = [createMedicine({ startDate: '2026-06-01', stopDate: '2026-05-01' })];
  await renderApp('medicine?id=medicines-0', { records: createChanges({ medicines }) });
  await pressControl('Save');
  expect(await screen.findByText('Choose a date on or after the start')).toBeOnTheScreen();
});

test('a link to a deleted record says so', async () => {
  await renderApp('lipid-panel?id=missing');
  expect(await screen.findByText('This has been deleted.')).toBeOnTheScreen();
});

test('Vitals offers the upgrade to a free user', async () => {
  await renderApp('health');
  fireEvent.press(await screen.findByText('Vitals'));
  expect(await screen.findByRole('heading', { name: 'Lipidary Premium' })).toBeOnTheScreen();
});

test('a vital is listed in the unit of the unit system', async () => {
  const vitalReadings = [createVitalReading('glucose', 7, 'mmolL')];
  await renderApp('vitals', { records: createChanges({ vitalReadings }) });
  await pressControl(/126 mg\/dL/);
  expect(await screen.findByRole('button', { name: 'Set target' })).toBeOnTheScreen();
});

test.each(['reading', 'target'])(
  'a blood pressure %s with swapped numbers is rejected',
  async (kind) => {
    await renderApp(`vitals/bloodPressure/${kind}`, { account: PREMIUM_ACCOUNT });
    await typeText('Systolic (mmHg)', '80');
    await typeText('Diastolic (mmHg)', '120');
    await pressControl('Save');
    expect(await screen.findByText('Diastolic is the lower of the two numbers')).toBeOnTheScreen();
  },
);

test('the return key of the systolic field does not submit the reading', async () => {
  await renderApp('vitals/bloodPressure/reading', { account: PREMIUM_ACCOUNT });
  await typeText('Systolic (mmHg)', '120');
  await act(async () => fireEvent(screen.getByLabelText('Systolic (mmHg)'), 'submitEditing'));
  expect(screen.queryByRole('alert')).toBeNull();
});

test('saving one target does not round the others', async () => {
  const { database } = await renderApp('health-targets', {
    account: PREMIUM_ACCOUNT,
    settings: { unitSystem: 'metric' },
    records: [{ table: 'healthTargets', id: 'ldlMgDl', data: { value: 70 } }],
  });
  await typeText('Weight (kg)', '75');
  await pressControl('Save');
  await screen.findByText('Saved your targets');
  expect(await readHealthTargets(database)).toEqual({ ldlMgDl: 70, weightKg: 75 });
});
