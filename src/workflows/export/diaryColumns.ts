import type { Day } from '@/domain/days';
import type { FoodEntry, LogEntry } from '@/domain/diary/logEntry';
import { sumNutrient, type NutrientTotal } from '@/domain/diary/totals';
import { getBaseQuantity, getBaseUnit, isMeasureUnit } from '@/domain/food/amounts';
import { NUTRIENT_KEYS, NUTRIENTS, type NutrientKey } from '@/domain/nutrients';
import { removeFloatingPointError } from '@/domain/text/floatingPoint';
import { formatNutrientValue, getNutrientName } from '@/locales/formatNutrient';
import { i18n } from '@/locales/i18n';

import { formatHeader, removeGrouping, type Cell, type CsvColumn } from './csvText';

interface DayTotals {
  date: Day;
  totals: Map<NutrientKey, NutrientTotal>;
}

export function sumDay([date, entries]: [Day, LogEntry[]]): DayTotals {
  return { date, totals: new Map(NUTRIENT_KEYS.map((key) => [key, sumNutrient(entries, key)])) };
}

function getNutrientHeader(key: NutrientKey): string {
  return formatHeader(getNutrientName(key), NUTRIENTS[key].unit);
}

/** Not rounded for display, since rounded rows would not add up to the day's total. */
function getEntryFigure(entry: LogEntry, key: NutrientKey): Cell {
  const { amount, unknownCount } = sumNutrient([entry], key);
  if (amount === null) return null;
  const figure = removeFloatingPointError(amount);
  return unknownCount > 0 ? i18n.t('nutrients.atLeast', { amount: figure }) : figure;
}

function createFoodColumn(
  header: string,
  getCell: (entry: FoodEntry) => Cell,
): CsvColumn<LogEntry> {
  return { header, getCell: (entry) => (entry.kind === 'food' ? getCell(entry) : null) };
}

export function listEntryColumns(): CsvColumn<LogEntry>[] {
  // Translated once, because a lookup for each cell would take most of a large export's time.
  const headers = i18n.t('csv.columns', { returnObjects: true });
  const mealNames = i18n.t('common.meals', { returnObjects: true });
  const unitNames = i18n.t('food.units', { returnObjects: true });
  const kindNames = i18n.t('csv.entryKinds', { returnObjects: true });
  return [
    { header: headers.date, getCell: (entry) => entry.date },
    { header: headers.meal, getCell: (entry) => mealNames[entry.meal] },
    {
      header: headers.food,
      getCell: (entry) => (entry.kind === 'food' ? entry.food.name : entry.label),
    },
    createFoodColumn(headers.brand, ({ food }) => food.brand),
    createFoodColumn(headers.quantity, ({ amount }) => removeFloatingPointError(amount.quantity)),
    createFoodColumn(headers.unit, ({ amount: { unit } }) =>
      isMeasureUnit(unit) ? unitNames[unit] : unit.name,
    ),
    ...['g', 'ml'].map((unit) =>
      createFoodColumn(formatHeader(headers.amount, unit), ({ food, amount }) =>
        getBaseUnit(food.basis) === unit ? removeFloatingPointError(getBaseQuantity(amount)) : null,
      ),
    ),
    { header: headers.entryKind, getCell: (entry) => kindNames[entry.kind] },
    ...NUTRIENT_KEYS.map((key) => ({
      header: getNutrientHeader(key),
      getCell: (entry: LogEntry) => getEntryFigure(entry, key),
    })),
  ];
}

/** Each total is rounded as on screen, and is followed by the number of foods that lack it. */
export function listDailyTotalColumns(): CsvColumn<DayTotals>[] {
  return [
    { header: i18n.t('csv.columns.date'), getCell: ({ date }) => date },
    ...NUTRIENT_KEYS.flatMap((key): CsvColumn<DayTotals>[] => [
      {
        header: getNutrientHeader(key),
        getCell({ totals }) {
          const amount = totals.get(key)?.amount ?? null;
          return amount === null ? null : removeGrouping(formatNutrientValue(key, amount));
        },
      },
      {
        header: i18n.t('csv.unknownCount', { nutrient: getNutrientName(key) }),
        getCell: ({ totals }) => totals.get(key)?.unknownCount ?? 0,
      },
    ]),
  ];
}
