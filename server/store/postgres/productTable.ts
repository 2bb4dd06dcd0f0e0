import { sql } from 'kysely';

import type { ProductTable } from '../store';
import type { Database } from './database';

export function createProductTable(database: Database): ProductTable {
  return {
    async upsert(products) {
      await database
        .insertInto('products')
        .values(products)
        .onConflict((conflict) =>
          conflict
            .column('barcode')
            .doUpdateSet({ json: sql`excluded.json` })
            // A reload leaves most products unchanged; rewriting them would bloat the table.
            .whereRef('products.json', '<>', 'excluded.json'),
        )
        .execute();
    },
    find: (barcode) =>
      database.selectFrom('products').selectAll().where('barcode', '=', barcode).executeTakeFirst(),
  };
}
