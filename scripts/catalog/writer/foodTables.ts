import type { Database } from 'better-sqlite3';

import type { StagedFood } from './stagedFood';

/** Returns a function that inserts each distinct row into `table` once and returns its id. */
function createRowInterner(
  database: Database,
  table: string,
  columns: readonly string[],
): (...values: string[]) => number {
  const insert = database.prepare(
    `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})`,
  );
  const idsByKey = new Map<string, number>();
  return (...values) => {
    const key = values.join('\n');
    const id = idsByKey.get(key) ?? Number(insert.run(values).lastInsertRowid);
    idsByKey.set(key, id);
    return id;
  };
}

/** Returns the part of the id before the barcode, or null if the id does not end in the barcode. */
function getIdPrefix({ id, barcode }: StagedFood): string | null {
  return barcode !== null && id.endsWith(barcode) ? id.slice(0, -barcode.length) : null;
}

/** Writes `catalog_foods` and the tables that it refers to. A food's number is its index. */
export function writeFoodTables(database: Database, foods: readonly StagedFood[]): void {
  const internBrand = createRowInterner(database, 'catalog_brands', ['name']);
  const internPortionList = createRowInterner(database, 'catalog_portion_lists', ['json']);
  const internKind = createRowInterner(database, 'catalog_kinds', [
    'id_prefix',
    'category',
    'basis',
  ]);
  const insertFood = database.prepare(
    `INSERT INTO catalog_foods (number, id, barcode, name, brand_id, kind_id, portion_list_id, nutrients)
     VALUES (?, ?, ?, ?, ?, ?, ?, unhex(?))`,
  );
  foods.forEach((food, foodNumber) => {
    const idPrefix = getIdPrefix(food);
    insertFood.run(
      foodNumber,
      idPrefix === null ? food.id : null,
      food.barcode,
      food.name,
      food.brand === null ? null : internBrand(food.brand),
      internKind(idPrefix ?? '', food.category, food.basis),
      internPortionList(food.encodedPortions),
      food.encodedNutrients,
    );
  });
}
