import type { DefaultValues, FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { ApiError, type ApiErrorCode } from '@/services/api/api';

import { useSchemaForm } from '../ui/useSchemaForm';
import { describeApiError } from './describeApiError';
import { useServerAction } from './useServerAction';

interface ServerFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  onSubmit(values: Output): Promise<unknown>;
  /** The field that each refusal is shown beside, and a message to replace the general one. */
  fieldErrors?: Partial<Record<ApiErrorCode, { name: FieldPath<Input>; message?: string }>>;
}

export interface Submission {
  submit(): Promise<void>;
  isSubmitting: boolean;
  /** A failure that belongs to no field, such as being offline. */
  errorMessage: string | undefined;
}

export function useServerForm<Input extends FieldValues, Output>(
  options: ServerFormOptions<Input, Output>,
): UseFormReturn<Input, unknown, Output> & Submission {
  const form = useSchemaForm(options.schema, options.defaultValues);
  const { run, isRunning } = useServerAction(options.onSubmit, (error) => {
    const field = error instanceof ApiError ? options.fieldErrors?.[error.code] : undefined;
    const message = field?.message ?? describeApiError(error);
    form.setError(field?.name ?? 'root', { message }, { shouldFocus: true });
  });
  return {
    ...form,
    submit: () => form.handleSubmit(run)(),
    isSubmitting: isRunning,
    errorMessage: form.formState.errors.root?.message,
  };
}
