import { z } from 'zod';

import { TABLE_SCHEMAS, type TableName } from './tables';

function listFieldNames(table: TableName): string[] {
  const schema = TABLE_SCHEMAS[table];
  const variants = schema instanceof z.ZodDiscriminatedUnion ? schema.options : [schema];
  return variants.flatMap((variant) => Object.keys(variant.shape));
}

/** Returns the fields of `data` that only a newer release defines. An edit must preserve them. */
export function pickUnknownFields(table: TableName, data: object): Record<string, unknown> {
  const fieldNames = ['id', ...listFieldNames(table)];
  return Object.fromEntries(Object.entries(data).filter(([name]) => !fieldNames.includes(name)));
}
