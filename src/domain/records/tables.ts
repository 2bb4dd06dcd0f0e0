import type { z } from 'zod';

import { dayNoteSchema } from '../diary/dayNote';
import { goalSchema } from '../diary/goals';
import { logEntrySchema } from '../diary/logEntry';
import { exerciseSchema } from '../exercise/exercise';
import { exerciseEntrySchema } from '../exercise/exerciseEntry';
import { favoriteSchema, ownFoodSchema } from '../food/food';
import { lipidResultSchema } from '../health/lipidResult';
import { medicineSchema } from '../health/medicine';
import { healthTargetSchema } from '../health/targets';
import { vitalMeasurementSchema, vitalReadingSchema } from '../health/vitals';
import { weightEntrySchema } from '../health/weightEntry';
import { planItemSchema } from '../planning/planItem';
import {
  ownShoppingItemSchema,
  shoppingCheckSchema,
  shoppingRangeSchema,
} from '../planning/shoppingItem';
import { profileFieldSchema } from '../profile';
import { lineCorrectionSchema } from '../recipes/foodLine';
import { recipeSchema } from '../recipes/recipe';
import type { Identified } from './identified';

/** Everything that a user creates. A table listed here is stored, synced and backed up. */
export const TABLE_SCHEMAS = {
  dayNotes: dayNoteSchema,
  exerciseEntries: exerciseEntrySchema,
  exercises: exerciseSchema,
  favorites: favoriteSchema,
  foods: ownFoodSchema,
  goals: goalSchema,
  healthTargets: healthTargetSchema,
  lineCorrections: lineCorrectionSchema,
  lipidResults: lipidResultSchema,
  logEntries: logEntrySchema,
  medicines: medicineSchema,
  planItems: planItemSchema,
  profileFields: profileFieldSchema,
  recipes: recipeSchema,
  shoppingChecks: shoppingCheckSchema,
  shoppingItems: ownShoppingItemSchema,
  shoppingRanges: shoppingRangeSchema,
  vitalReadings: vitalReadingSchema,
  vitalTargets: vitalMeasurementSchema,
  weightEntries: weightEntrySchema,
};

export type TableName = keyof typeof TABLE_SCHEMAS;
export const TABLE_NAMES = Object.keys(TABLE_SCHEMAS) as TableName[];
export type RecordData<Table extends TableName> = z.infer<(typeof TABLE_SCHEMAS)[Table]>;
export type StoredRecord<Table extends TableName> = Identified<RecordData<Table>>;

/** A write of one record. `data: null` deletes it. */
export type RecordChange = {
  [Table in TableName]: { table: Table; id: string; data: RecordData<Table> | null };
}[TableName];
