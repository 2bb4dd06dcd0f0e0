import { listBundledExercises } from '@/domain/exercise/bundledExercises';
import { listReferenceIntakeRows } from '@/domain/intake/referenceIntakeTable';

import { readDeviceState, writeDeviceState } from './deviceState';
import type { UserDatabase } from './userDatabase';

/** A hash of the bundled rows, checked by a test. It is a constant so that launch computes nothing. */
export const BUNDLED_TABLES_VERSION = '1v8k5ev';

/** The tables hold no user data, so they are rebuilt instead of migrated. */
const SCHEMA = `
  DROP TABLE IF EXISTS bundled_exercises;
  CREATE TABLE bundled_exercises (
    id TEXT NOT NULL,
    name TEXT NOT NULL,
    met REAL NOT NULL,
    keywords TEXT NOT NULL,
    rank INTEGER NOT NULL
  );

  DROP TABLE IF EXISTS reference_intakes;
  CREATE TABLE reference_intakes (
    nutrient_key TEXT NOT NULL,
    sex TEXT NOT NULL,
    age_band INTEGER NOT NULL,
    kind TEXT NOT NULL,
    amount REAL NOT NULL,
    unit TEXT NOT NULL
  );
`;

/** Loads the exercise list and the reference intakes, unless this version of them is stored. */
export async function loadBundledTables(database: UserDatabase): Promise<void> {
  if ((await readDeviceState(database, 'bundledTablesVersion')) === BUNDLED_TABLES_VERSION) return;

  await database.runTransaction(async (transaction) => {
    await transaction.runScript(SCHEMA);
    await transaction.runStatement(
      `INSERT INTO bundled_exercises (id, name, met, keywords, rank)
       SELECT value ->> 'id', value ->> 'name', value ->> 'met', value ->> 'keywords', value ->> 'rank'
       FROM json_each(?)`,
      [JSON.stringify(listBundledExercises())],
    );
    await transaction.runStatement(
      `INSERT INTO reference_intakes (nutrient_key, sex, age_band, kind, amount, unit)
       SELECT value ->> 'nutrientKey', value ->> 'sex', value ->> 'ageBand', value ->> 'kind',
         value ->> 'amount', value ->> 'unit'
       FROM json_each(?)`,
      [JSON.stringify(listReferenceIntakeRows())],
    );
    await writeDeviceState(transaction, 'bundledTablesVersion', BUNDLED_TABLES_VERSION);
  });
}
