import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ApiError } from '@/services/api/api';
import type { ProgressListener } from '@/workflows/batchProcessing';
import { RejectedFileError } from '@/workflows/readFileText';

import { describeApiError } from '../account/describeApiError';
import { describeWriteFailure } from '../database/describeWriteFailure';
import { showToast } from '../ui/useToast';

/** Progress is rounded to this many steps, so that most batches cause no render. */
const PROGRESS_STEP_COUNT = 20;

export interface TaskStatus {
  /** null unless a task is running. */
  progress: { label: string; fraction: number } | null;
  /** Why the last task failed, or null. */
  errorMessage: string | null;
}

interface TaskOptions {
  label: string;
  /** For an unexpected failure. The default is the message for a failed write. */
  failureMessage?: string;
  /** Shown as a toast if the task succeeds after the user has left the screen. */
  successMessage?: string;
}

/** Never rejects. A call made while another task is running is ignored. */
export type RunTask = (
  options: TaskOptions,
  task: (onProgress: ProgressListener) => Promise<void>,
) => Promise<void>;

async function describeFailure(error: unknown, { failureMessage }: TaskOptions): Promise<string> {
  if (error instanceof RejectedFileError) return error.message;
  if (error instanceof ApiError) return describeApiError(error);
  if (!failureMessage) return describeWriteFailure(error);
  console.warn('Data task failed:', error);
  return failureMessage;
}

/** Runs one long export, backup, restore or import at a time, and reports its progress. */
export function useDataTask(): { status: TaskStatus; runTask: RunTask } {
  const isLocked = useRef(false);
  const [label, setLabel] = useState<string | null>(null);
  const [fraction, setFraction] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const isMounted = useRef(true);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);

  const runTask: RunTask = async (options, task) => {
    if (isLocked.current) return;
    isLocked.current = true;
    setErrorMessage(null);
    setFraction(0);
    setLabel(options.label);
    AccessibilityInfo.announceForAccessibility(options.label);
    try {
      await task((value) =>
        setFraction(Math.floor(value * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT),
      );
      if (!isMounted.current && options.successMessage)
        showToast({ message: options.successMessage });
    } catch (error) {
      const message = await describeFailure(error, options);
      if (isMounted.current) setErrorMessage(message);
      else showToast({ message, isError: true });
    }
    setLabel(null);
    isLocked.current = false;
  };

  const progress = label === null ? null : { label, fraction };
  return { status: { progress, errorMessage }, runTask };
}
