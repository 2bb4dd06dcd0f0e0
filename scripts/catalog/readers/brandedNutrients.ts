import { NUTRIENTS, type NutrientSet } from '@/domain/nutrients';
import { KILOJOULES_PER_KCAL } from '@/domain/units';

import type { RecordOutcome } from '../buildReport';
import { readCsvTable } from '../files/csvTable';
import { parseAmount } from '../files/parseAmount';
import type { CsvArchive } from '../files/zipArchive';
import { mapUsdaNutrients, type UsdaAmountLookup } from './usdaNutrients';

const VITAMIN_D_IU_PER_MCG = 40;

/** What stands in for a missing nutrient number, in order of preference. */
const SUBSTITUTES: Record<number, [usdaNumber: number, divisor: number][]> = {
  // Energy by specific and by general Atwater factors, then in kilojoules.
  208: [
    [958, 1],
    [957, 1],
    [268, KILOJOULES_PER_KCAL],
  ],
  // Sugars and fat by their labelling definitions.
  269: [[269.3, 1]],
  204: [[298, 1]],
  // Vitamins A and E in IU are absent because their factor depends on the chemical form.
  328: [[324, VITAMIN_D_IU_PER_MCG]],
};

const STORED_NUMBERS = [
  ...Object.values(NUTRIENTS).flatMap(({ usdaNumbers }) => usdaNumbers),
  ...Object.values(SUBSTITUTES).flatMap((substitutes) => substitutes.map(([number]) => number)),
];
const COLUMN_BY_NUMBER = new Map(STORED_NUMBERS.map((number, column) => [number, column]));

function findAmount(usdaNumber: number, getAmount: UsdaAmountLookup): number | undefined {
  const amount = getAmount(usdaNumber);
  if (amount !== undefined) return amount;
  for (const [substituteNumber, divisor] of SUBSTITUTES[usdaNumber] ?? []) {
    const substituteAmount = getAmount(substituteNumber);
    if (substituteAmount !== undefined) return Number((substituteAmount / divisor).toPrecision(4));
  }
  return undefined;
}

/**
 * Reads the nutrients of the products in `fdcIds` and returns a look-up by that id. The
 * 26 million rows come in any order, so the amounts are collected in one preallocated matrix.
 */
export async function readBrandedNutrients(
  archive: CsvArchive,
  fdcIds: readonly number[],
  record: RecordOutcome,
): Promise<(fdcId: number) => NutrientSet> {
  const columnByNutrientId = new Map<string, number | undefined>();
  await readCsvTable(
    archive.getTable('nutrient.csv'),
    ['id', 'nutrient_nbr'],
    record,
    (getField) => {
      columnByNutrientId.set(
        getField('id'),
        COLUMN_BY_NUMBER.get(Number(getField('nutrient_nbr'))),
      );
    },
  );

  const indexByFdcId = new Map(fdcIds.map((fdcId, index) => [fdcId, index]));
  const amounts = new Float64Array(fdcIds.length * STORED_NUMBERS.length).fill(NaN);
  await readCsvTable(
    archive.getTable('food_nutrient.csv'),
    ['fdc_id', 'nutrient_id', 'amount'],
    record,
    (getField) => {
      const productIndex = indexByFdcId.get(Number(getField('fdc_id')));
      if (productIndex === undefined) return;
      const column = columnByNutrientId.get(getField('nutrient_id'));
      const amount = parseAmount(getField('amount'));
      if (column === undefined || amount === undefined) return;
      const offset = productIndex * STORED_NUMBERS.length + column;
      // Infinity marks rows that disagree with each other, which leave the amount unknown.
      amounts[offset] =
        Number.isNaN(amounts[offset]) || amounts[offset] === amount ? amount : Infinity;
    },
  );

  return (fdcId) => {
    const productIndex = indexByFdcId.get(fdcId) ?? NaN;
    const getAmount: UsdaAmountLookup = (usdaNumber) => {
      const amount =
        amounts[productIndex * STORED_NUMBERS.length + (COLUMN_BY_NUMBER.get(usdaNumber) ?? NaN)];
      return Number.isFinite(amount) ? amount : undefined;
    };
    return mapUsdaNutrients((usdaNumber) => findAmount(usdaNumber, getAmount));
  };
}
