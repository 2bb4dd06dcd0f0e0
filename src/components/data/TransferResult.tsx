import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/ui/useAnnouncement';

import { Card } from '../Card';
import { EmptyState } from '../EmptyState';

export function TransferResult({ title, message }: { title: string; message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <Card>
      <EmptyState icon="check" title={title} message={message} />
    </Card>
  );
}
