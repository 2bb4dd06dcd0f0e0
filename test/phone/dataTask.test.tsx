import { act, renderHook } from '@testing-library/react-native';

import { useDataTask } from '@/hooks/data/useDataTask';
import { dismissToast, useToast } from '@/hooks/ui/useToast';
import { RejectedFileError } from '@/workflows/readFileText';

/** Returns the toast that shows once `task` has ended after its screen was unmounted. */
async function runAfterUnmount(task) {
  const toast = renderHook(useToast);
  const { result, unmount } = renderHook(useDataTask);
  unmount();
  await act(() => result.current.runTask({ label: 'Importing', successMessage: 'Finished' }, task));
  return toast.result.current;
}

afterEach(() => act(dismissToast));

test('a task that succeeds after its screen has closed shows a toast', async () => {
  expect(await runAfterUnmount(async () => undefined)).toEqual({ message: 'Finished' });
});

test('a task that fails after its screen has closed shows the cause in a toast', async () => {
  const toast = await runAfterUnmount(() => Promise.reject(new RejectedFileError('Cut off')));
  expect(toast).toEqual({ message: 'Cut off', isError: true });
});
