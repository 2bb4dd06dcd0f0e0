import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { OutgoingFileStatus } from '@/hooks/data/useOutgoingFiles';

import { Notice } from '../Notice';
import { TaskProgress } from './TaskProgress';

interface OutgoingFileNoticeProps {
  status: OutgoingFileStatus;
  successTitle: string;
}

/** The progress, failure or result of making a file. */
export function OutgoingFileNotice({ status, successTitle }: OutgoingFileNoticeProps): ReactNode {
  const { progress, errorMessage, deliveryMessage } = status;
  if (progress) return <TaskProgress {...progress} />;
  if (errorMessage) return <Notice isError message={errorMessage} />;
  if (!deliveryMessage) return null;
  return (
    <View role="status" aria-live="polite">
      <Notice icon="check-circle-outline" message={`${successTitle}. ${deliveryMessage}`} />
    </View>
  );
}
