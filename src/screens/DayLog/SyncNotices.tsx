import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import type { Day } from '@/domain/days';
import { useSyncProgress } from '@/hooks/account/useSync';
import { useReplacedNotes } from '@/hooks/diary/useReplacedNotes';

/** Says when the diary on show is still arriving, and when a note lost to another device's. */
export function SyncNotices({ day }: { day: Day }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const progress = useSyncProgress();
  const hasReplacedNote = useReplacedNotes(day).length > 0;
  return (
    <>
      {progress?.direction === 'pull' && (
        <Card>
          <Text color="textSecondary">{t('sync.progress.pull', { ...progress })}</Text>
          <ProgressBar
            label={t('sync.title')}
            fill={progress.completedCount / progress.totalCount}
          />
        </Card>
      )}
      {hasReplacedNote && (
        <Notice icon="history" message={t('sync.replacedNote.notice')}>
          <Button
            variant="text"
            label={t('sync.replacedNote.review')}
            onPress={() => navigation.navigate('DayNote')}
          />
        </Notice>
      )}
    </>
  );
}
