import { Migrator } from 'kysely';

import type { Database } from './database';
import { initialSchema } from './migrations/001-initial-schema';

/** Applied in key order. Never edit a released migration; add another. */
const MIGRATIONS = { '001-initial-schema': initialSchema };

/** Safe to run from several instances at once: Kysely holds an advisory lock. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database.withoutPlugins(),
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
