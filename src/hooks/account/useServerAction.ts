import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { showToast } from '../ui/useToast';
import { describeApiError } from './describeApiError';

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
