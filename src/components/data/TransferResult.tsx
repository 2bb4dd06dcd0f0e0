import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Card } from '../Card';
import { EmptyState } from '../EmptyState';

export function TransferResult({ title, message }: { title: string; message: string }): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <Card>
      <EmptyState icon="check" title={title} message={message} />
    </Card>
  );
}
