import { sql } from 'kysely';

import type { ProductTable } from '../store';
import type { Database } from './database';

export function createProductTable(database: Database): ProductTable {
  return {
    async upsert(products) {
      // A reload leaves most products unchanged; rewriting them would bloat the table.
      await sql`
        INSERT INTO products (barcode, json)
        SELECT * FROM unnest(
          ${products.map(({ barcode }) => barcode)}::text[],
          ${products.map(({ json }) => json)}::text[]
        )
        ON CONFLICT (barcode) DO UPDATE SET json = excluded.json
        WHERE products.json <> excluded.json
      `.execute(database);
    },
    find: (barcode) =>
      database
        .selectFrom('products')
        .select(['barcode', 'json'])
        .where('barcode', '=', barcode)
        .executeTakeFirst(),
  };
}
