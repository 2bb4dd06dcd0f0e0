import { addDays, getTrailingRange, listDays, type Day } from '@/domain/days';
import { getGoalId, type Goal } from '@/domain/diary/goals';
import { calculateExerciseKcal } from '@/domain/exercise/exercise';
import type { Food } from '@/domain/food/food';
import type { RecordChange, RecordData, TableName } from '@/domain/records/tables';
import { roundToDecimals } from '@/domain/text/formatNumber';

import { createDemoEntries } from './demoEntries';

const DAY_COUNT = 183;
const INITIAL_WEIGHT_KG = 86.4;
const DAILY_WEIGHT_LOSS_KG = 0.026;

const PANELS = [
  { daysAgo: 150, totalMgDl: 258, ldlMgDl: 172, hdlMgDl: 46, trigMgDl: 208 },
  { daysAgo: 76, totalMgDl: 236, ldlMgDl: null, hdlMgDl: 48, trigMgDl: 187 },
  { daysAgo: 6, totalMgDl: 173, ldlMgDl: 96, hdlMgDl: 51, trigMgDl: 134 },
];

const NOTES = [
  { daysAgo: 149, text: 'Results are back. Trying diet alone until the next test.' },
  { daysAgo: 110, text: 'Porridge most mornings now. I miss the bacon less than I expected.' },
  { daysAgo: 70, text: 'Better, but not enough. Starting a statin and aiming for 200 mg a day.' },
  { daysAgo: 24, text: 'Birthday dinner out, so the portions are guesses.' },
  { daysAgo: 5, text: 'LDL is under 100. Ask about the dose at the next visit.' },
  { daysAgo: 0, text: 'Walked to the market and back.' },
];

const WALKING = { exerciseId: 'compendium:17200', name: 'Walking, brisk', met: 4.8 };

function createRecords<Table extends TableName>(
  table: Table,
  records: readonly RecordData<Table>[],
  getId = (_: RecordData<Table>, index: number): string => `demo:${index}`,
): RecordChange[] {
  return records.map((data, index) => ({ table, id: getId(data, index), data }) as RecordChange);
}

function createMeasurements(days: readonly Day[]): RecordChange[] {
  const samples = days.map((date, index) => ({
    dated: { date, createdAt: `${date}T00:00:00.000Z` },
    daysAgo: days.length - 1 - index,
    kg: roundToDecimals(
      INITIAL_WEIGHT_KG - index * DAILY_WEIGHT_LOSS_KG + Math.sin(index * 0.7) / 4,
      1,
    ),
  }));
  const sampleEvery = (dayCount: number): typeof samples =>
    samples.filter(({ daysAgo }) => daysAgo % dayCount === 0);

  return [
    ...createRecords(
      'weightEntries',
      sampleEvery(3).map(({ dated, kg }) => ({ ...dated, kg })),
    ),
    ...createRecords(
      'exerciseEntries',
      sampleEvery(2).map(({ dated, daysAgo, kg }) => {
        const minutes = 30 + 10 * (daysAgo % 3);
        const kcal = calculateExerciseKcal(WALKING.met, kg, minutes);
        return { ...dated, ...WALKING, source: 'manual' as const, minutes, kcal };
      }),
    ),
    ...createRecords(
      'vitalReadings',
      sampleEvery(20).map(({ dated }, index) => ({
        ...dated,
        vital: 'bloodPressure' as const,
        unit: 'mmHg' as const,
        value: 136 - index + 2 * (index % 3),
        diastolic: 88 - index + (index % 2),
      })),
    ),
  ];
}

/** Six months of a fictional person's records, ending `today`. Ids are fixed, so reloading is idempotent. */
export function createDemoDiary(today: Day, foods: readonly Food[]): RecordChange[] {
  const range = getTrailingRange(today, DAY_COUNT);
  const days = listDays(range);
  const treatmentStart = addDays(today, -70);
  const goals: Goal[] = [
    { nutrientKey: 'cholesterolMg', startDate: range.start, dailyTarget: 300, direction: 'limit' },
    {
      nutrientKey: 'cholesterolMg',
      startDate: treatmentStart,
      dailyTarget: 200,
      direction: 'limit',
    },
    { nutrientKey: 'kcal', startDate: range.start, dailyTarget: 2000, direction: 'limit' },
    { nutrientKey: 'fiberG', startDate: range.start, dailyTarget: 30, direction: 'minimum' },
    { nutrientKey: 'sodiumMg', startDate: range.start, dailyTarget: 2300, direction: 'limit' },
  ];
  const panels = PANELS.map(({ daysAgo, ...lipids }) => ({
    ...lipids,
    date: addDays(today, -daysAgo),
    enteredUnit: 'mgDl' as const,
    isFasting: true,
    note: null,
  }));
  const notes = NOTES.map(({ daysAgo, text }) => ({ date: addDays(today, -daysAgo), text }));

  return [
    ...createDemoEntries(days, foods),
    ...createMeasurements(days),
    ...createRecords('goals', goals, getGoalId),
    ...createRecords('lipidResults', panels),
    ...createRecords('dayNotes', notes, ({ date }) => date),
    ...createRecords('medicines', [
      {
        kind: 'medicine',
        name: 'Atorvastatin',
        dose: '20 mg',
        startDate: treatmentStart,
        stopDate: null,
      },
    ]),
    { table: 'healthTargets', id: 'ldlMgDl', data: { value: 100 } },
    { table: 'healthTargets', id: 'weightKg', data: { value: 80 } },
    { table: 'profileFields', id: 'name', data: { value: 'Sam Rivera' } },
    { table: 'profileFields', id: 'sex', data: { value: 'male' } },
    { table: 'profileFields', id: 'age', data: { value: { years: 56, statedOn: today } } },
  ];
}
