import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { formatFieldIssue } from '@/locales/formatFieldIssue';

import { createSchemaResolver } from './schemaResolver';

export const translateIssue: z.core.$ZodErrorMap = (issue) =>
  issue.code === 'custom' && issue.params?.fieldIssue
    ? formatFieldIssue(issue.params.fieldIssue)
    : undefined;

/** A form validated by `schema`, whose fields come from `domain/text/fieldSchemas.ts`. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
): UseFormReturn<Input, unknown, Output> {
  return useForm({ resolver: createSchemaResolver(schema, translateIssue), defaultValues });
}
