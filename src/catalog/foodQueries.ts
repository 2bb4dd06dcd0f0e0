import type { FoodCategory } from '@/domain/food/categories';
import type { Food, FoodBasis } from '@/domain/food/food';
import type { SqlValue } from '@/sql/connection';

import type { CatalogFile } from './catalogFile';
import { decodeNutrients } from './format/nutrientCodec';
import { decodePortions } from './format/portionCodec';

const BARCODE_LENGTH = 14;
const BARCODE_SUFFIX_PATTERN = /\d{14}$/;

interface FoodRow {
  /** Null when the id is `idPrefix` followed by the barcode. */
  id: string | null;
  idPrefix: string;
  name: string;
  brand: string | null;
  category: FoodCategory;
  barcode: string | null;
  basis: FoodBasis;
  nutrients: string;
  portions: string;
}

function decodeFood(file: CatalogFile, row: FoodRow): Food {
  const barcode = row.barcode?.padStart(BARCODE_LENGTH, '0') ?? null;
  return {
    id: row.id ?? `${row.idPrefix}${barcode}`,
    source: 'bundled',
    name: row.name,
    brand: row.brand,
    category: row.category,
    barcode,
    basis: row.basis,
    nutrients: decodeNutrients(row.nutrients, file.nutrientKeys),
    portions: decodePortions(row.portions),
  };
}

/** Returns the foods whose `column` is among `values`, in the order of `values`. */
async function selectFoods(
  file: CatalogFile,
  column: 'number' | 'id' | 'barcode',
  values: readonly SqlValue[],
): Promise<Food[]> {
  if (values.length === 0) return [];
  const rows = await file.reader.selectRows<FoodRow>(
    `SELECT food.id, kind.id_prefix AS idPrefix, food.name, brand.name AS brand, kind.category,
       CAST(food.barcode AS TEXT) AS barcode, kind.basis, hex(food.nutrients) AS nutrients,
       portion_list.json AS portions
     FROM json_each(?) AS requested
     CROSS JOIN catalog_foods AS food ON food.${column} = requested.value
     CROSS JOIN catalog_kinds AS kind ON kind.id = food.kind_id
     CROSS JOIN catalog_portion_lists AS portion_list ON portion_list.id = food.portion_list_id
     LEFT JOIN catalog_brands AS brand ON brand.id = food.brand_id
     ORDER BY requested.key`,
    [JSON.stringify(values)],
  );
  return rows.map((row) => decodeFood(file, row));
}

export function findFoodsByNumbers(file: CatalogFile, numbers: readonly number[]): Promise<Food[]> {
  return selectFoods(file, 'number', numbers);
}

export async function findFoodByBarcode(file: CatalogFile, barcode: string): Promise<Food | null> {
  const foods = await selectFoods(file, 'barcode', [Number(barcode)]);
  return foods.find((food) => food.barcode === barcode) ?? null;
}

export async function findFoodsByIds(file: CatalogFile, ids: readonly string[]): Promise<Food[]> {
  const remainingIds = new Set(ids);
  const foodsWithStoredId = await selectFoods(file, 'id', [...remainingIds]);
  for (const food of foodsWithStoredId) remainingIds.delete(food.id);

  const barcodes = [...remainingIds].flatMap((id) => id.match(BARCODE_SUFFIX_PATTERN) ?? []);
  const products = await selectFoods(file, 'barcode', [...new Set(barcodes)].map(Number));
  return [...foodsWithStoredId, ...products.filter((food) => remainingIds.has(food.id))];
}
