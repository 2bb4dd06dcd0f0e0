import { createReadStream } from 'node:fs';
import path from 'node:path';

import { GRAMS_PER_OUNCE, MILLILITERS_PER_FLUID_OUNCE } from '@/domain/units';

import type { RecordOutcome } from '../buildReport';
import { findKnownChain } from '../categories/chains';
import { cleanMenuItems, type RawMenuItem } from '../cleaning/menuItems';
import { normalizeText } from '../cleaning/text';
import { readCsvTable, type GetField, type Table } from '../files/csvTable';
import { parseAmount } from '../files/parseAmount';
import type { LabelServing } from '../portions/labelServing';
import type { SourceFood } from '../sourceFood';
import { readMenuNutrients, type NutrientColumns } from './menuNutrients';

const REQUIRED_COLUMNS = ['restaurant', 'item_name', 'calories', 'cholesterol'];

const NUTRIENT_COLUMNS: NutrientColumns = {
  kcal: 'calories',
  fatG: 'total_fat',
  satFatG: 'saturated_fat',
  transFatG: 'trans_fat',
  cholesterolMg: 'cholesterol',
  sodiumMg: 'sodium',
  potassiumMg: 'potassium',
  carbG: 'carbohydrates',
  proteinG: 'protein',
  sugarG: 'sugar',
  fiberG: 'dietary_fiber',
};

const SIZE_UNITS = new Map<string, [unit: 'g' | 'ml', factor: number]>([
  ['g', ['g', 1]],
  ['oz', ['g', GRAMS_PER_OUNCE]],
  ['ml', ['ml', 1]],
  ['fl oz', ['ml', MILLILITERS_PER_FLUID_OUNCE]],
]);

function readServing(getField: GetField): LabelServing {
  const text = getField('serving_size_household');
  const quantity = parseAmount(getField('serving_size'));
  const unitName = getField('serving_size_unit').toLowerCase();
  const isFluidOunce = unitName === 'oz' && getField('food_category') === 'Beverages';
  const sizeUnit = SIZE_UNITS.get(isFluidOunce ? 'fl oz' : unitName);
  if (!quantity || !sizeUnit) return { text, size: undefined, unit: 'g' };
  const [unit, factor] = sizeUnit;
  return { text, size: Number((quantity * factor).toFixed(1)), unit };
}

function readItem(getField: GetField): RawMenuItem {
  const chain = normalizeText(getField('restaurant'));
  const isRegularItem =
    !parseAmount(getField('limited_time_offer')) &&
    !parseAmount(getField('regional')) &&
    getField('food_category') !== 'Toppings & Ingredients';
  return {
    chain: findKnownChain(chain) ?? chain,
    name: getField('item_name'),
    serving: readServing(getField),
    nutrients: readMenuNutrients(getField, NUTRIENT_COLUMNS),
    sourceName: 'menuStat',
    popularity: isRegularItem ? 1 : 0,
  };
}

/** Reads MenuStat, newest year first, keeping each item's latest year that has figures. */
export async function* readMenuStatFoods(
  filePath: string,
  record: RecordOutcome,
): AsyncGenerator<SourceFood> {
  const table: Table = {
    name: path.basename(filePath),
    openStream: async () => createReadStream(filePath),
  };
  const rows: { itemId: string; year: number; item: RawMenuItem }[] = [];
  await readCsvTable(table, REQUIRED_COLUMNS, record, (getField) => {
    if (getField('customizable_builds').toLowerCase() === 'accompanying item') {
      record('dropped', 'accompanying item');
    } else {
      rows.push({
        itemId: getField('menu_item_id'),
        year: parseAmount(getField('year')) ?? 0,
        item: readItem(getField),
      });
    }
  });

  const laterItemIds = new Set<string>();
  for (const year of [...new Set(rows.map((row) => row.year))].sort(
    (left, right) => right - left,
  )) {
    const yearRows = rows.filter((row) => row.year === year);
    const items: RawMenuItem[] = [];
    for (const { itemId, item } of yearRows) {
      if (laterItemIds.has(itemId)) record('dropped', 'superseded by a later year');
      else items.push(item);
    }
    yield* cleanMenuItems(items, record);
    for (const { itemId, item } of yearRows) {
      if (itemId && item.nutrients.kcal !== undefined) laterItemIds.add(itemId);
    }
  }
}
