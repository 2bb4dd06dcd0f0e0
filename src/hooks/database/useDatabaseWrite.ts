import { useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import type { Transaction } from '@/db/userDatabase';
import type { RecordChange } from '@/domain/records/tables';

import { useServices } from '../app/useServices';
import { showToast } from '../ui/useToast';
import { describeWriteFailure } from './describeWriteFailure';
import { waitForFirstRefetch } from './queryClient';

/** A repeat of the same input within this interval is a double tap. */
const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Resolves to whether the write committed. A failure shows an error toast; a success shows
 * `successMessage`, if given, with an Undo button.
 */
export type DatabaseWrite<Input> = (input: Input, successMessage?: string) => Promise<boolean>;

/**
 * `write` runs in one transaction and returns the changes that undo it. `onCommit` then receives
 * those changes, and is not awaited.
 */
export function useDatabaseWrite<Input>(
  write: (transaction: Transaction, input: Input) => Promise<RecordChange[]>,
  onCommit?: (undoChanges: RecordChange[]) => unknown,
): DatabaseWrite<Input> {
  const { database, haptics } = useServices();
  const queryClient = useQueryClient();
  const previousCall = useRef<{ inputJson: string; timeMs: number }>(null);

  function detectDoubleTap(input: Input): boolean {
    const previous = previousCall.current;
    const current = { inputJson: JSON.stringify([input]), timeMs: performance.now() };
    previousCall.current = current;
    return (
      previous?.inputJson === current.inputJson &&
      current.timeMs - previous.timeMs < DOUBLE_TAP_INTERVAL_MS
    );
  }

  async function commitOrReport(
    task: (transaction: Transaction) => Promise<RecordChange[]>,
  ): Promise<RecordChange[] | null> {
    try {
      return await database.runTransaction(task);
    } catch (error) {
      previousCall.current = null;
      showToast({ message: await describeWriteFailure(error), isError: true });
      return null;
    }
  }

  async function undoWrite(undoChanges: RecordChange[]): Promise<void> {
    previousCall.current = null;
    const isUndone = await commitOrReport((transaction) => transaction.applyChanges(undoChanges));
    if (isUndone) haptics.playConfirmation();
  }

  return async (input, successMessage) => {
    if (detectDoubleTap(input)) return false;
    const undoChanges = await commitOrReport((transaction) => write(transaction, input));
    if (!undoChanges) return false;

    // Otherwise a closing sheet would reveal the screen beneath it with its figures not yet updated.
    await waitForFirstRefetch(queryClient);
    if (successMessage)
      showToast({ message: successMessage, onUndo: () => undoWrite(undoChanges) });
    onCommit?.(undoChanges);
    return true;
  };
}
