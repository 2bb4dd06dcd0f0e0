import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import type { DefaultValues, FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { ApiError, type ApiErrorCode } from '@/services/api/api';

import { describeApiError } from './describeApiError';
import { useSchemaForm } from './useSchemaForm';
import { showToast } from './useToast';

export interface ServerAction<Input> {
  /** Never rejects. A call made while another is running is ignored. */
  run(input: Input): Promise<void>;
  isRunning: boolean;
}

function showErrorToast(error: unknown): void {
  showToast({ message: describeApiError(error), isError: true });
}

/** A server call that the user waits for. Offline, it fails at once instead of being queued. */
export function useServerAction<Input = void>(
  action: (input: Input) => Promise<unknown>,
  onError: (error: unknown) => void = showErrorToast,
): ServerAction<Input> {
  const isLocked = useRef(false);
  // `gcTime: 0` keeps passwords out of the mutation cache once the form has closed.
  const mutation = useMutation({ mutationFn: action, networkMode: 'always', gcTime: 0 });
  return {
    isRunning: mutation.isPending,
    async run(input) {
      if (isLocked.current) return;
      isLocked.current = true;
      await mutation.mutateAsync(input).catch(onError);
      isLocked.current = false;
    },
  };
}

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
