import fc from 'fast-check';

import { MEALS } from '@/domain/diary/meals';
import { listAmountUnits } from '@/domain/food/amounts';
import { VITAL_KEYS, VITALS } from '@/domain/health/vitals';
import { NUTRIENT_KEYS } from '@/domain/nutrients';

import { createFood, createFoodEntry, createQuickEntry } from './foods';
import {
  createChanges,
  createExerciseEntry,
  createPanel,
  createVitalReading,
  createWeighIn,
} from './healthRecords';

const date = fc.constantFrom('2026-01-02', '2026-02-01', '2026-12-31', '2027-03-01');
const meal = fc.constantFrom(...MEALS);

/** Text that is hard for CSV: separators, quotes, line breaks, formulas, headers and accents. */
const text = fc
  .array(fc.constantFrom(...'a,;"\'\n\t =+-@é🥚', 'Date', 'n/a', '1,5', 'at least 3'), {
    minLength: 1,
    maxLength: 6,
  })
  .map((parts) => parts.join('').trim() || 'x');

/** Thirds and sevenths have no exact decimal form; halves land on rounding boundaries. */
function createFraction(min, max) {
  return fc
    .constantFrom(1, 2, 3, 6, 7, 100, 1000)
    .chain((divisor) =>
      fc
        .integer({ min: Math.ceil(min * divisor), max: Math.floor(max * divisor) })
        .map((numerator) => numerator / divisor),
    );
}

const nutrientKey = fc.oneof(fc.constant('cholesterolMg'), fc.constantFrom(...NUTRIENT_KEYS));
const nutrients = fc
  .array(fc.tuple(nutrientKey, createFraction(0, 2000)), { maxLength: 6 })
  .map(Object.fromEntries);

const food = fc
  .record({
    name: text,
    brand: fc.option(text),
    basis: fc.constantFrom('100g', '100ml', 'serving'),
    nutrients,
    nutrientLowerBounds: nutrients,
    portions: fc.array(
      fc
        .tuple(fc.oneof(text, fc.constantFrom('oz', 'fl oz', 'g')), createFraction(0.1, 500))
        .map(([name, size]) => ({ name, size })),
      { maxLength: 2 },
    ),
  })
  .map(createFood);

const foodEntry = fc
  .tuple(food, createFraction(0.01, 99), fc.nat(), fc.record({ date, meal }))
  .map(([food, quantity, unitIndex, fields]) => {
    const units = listAmountUnits(food);
    return createFoodEntry({
      ...fields,
      food,
      amount: { quantity, unit: units[unitIndex % units.length] },
    });
  });

const quickEntry = fc
  .tuple(createFraction(0, 5000), fc.record({ date, meal, label: fc.option(text) }))
  .map(([cholesterolMg, fields]) => createQuickEntry(cholesterolMg, fields));

const panel = fc
  .record({
    date,
    totalMgDl: createFraction(200, 400),
    ldlMgDl: fc.option(createFraction(10, 190)),
    hdlMgDl: fc.option(createFraction(20, 100)),
    trigMgDl: fc.option(createFraction(30, 999)),
    note: fc.option(text),
  })
  .map(createPanel);

const vitalReading = fc
  .tuple(fc.constantFrom(...VITAL_KEYS), fc.constantFrom('us', 'metric'), date)
  .chain(([vital, unitSystem, date]) => {
    const { unit, range } = VITALS[vital][unitSystem];
    const diastolic = VITALS[vital].hasDiastolic ? 80 : null;
    return createFraction(range.min, range.max).map((value) =>
      createVitalReading(vital, value, unit, { date, diastolic }),
    );
  });

const notes = fc
  .uniqueArray(fc.tuple(date, text), { selector: ([date]) => date, maxLength: 2 })
  .map((pairs) =>
    pairs.map(([date, text]) => ({ table: 'dayNotes', id: date, data: { date, text } })),
  );

/** The record changes of a small diary. */
export const diaryArbitrary = fc
  .tuple(
    fc.record({
      logEntries: fc.array(fc.oneof(foodEntry, foodEntry, quickEntry), { minLength: 1 }),
      lipidResults: fc.array(panel, { maxLength: 3 }),
      weightEntries: fc.array(fc.record({ date, kg: createFraction(20, 500) }).map(createWeighIn)),
      vitalReadings: fc.array(vitalReading, { maxLength: 4 }),
      exerciseEntries: fc.array(fc.record({ date, name: text }).map(createExerciseEntry)),
    }),
    notes,
  )
  .map(([recordsByTable, noteChanges]) => [...createChanges(recordsByTable), ...noteChanges]);
