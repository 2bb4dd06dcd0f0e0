import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import type { Day } from '@/domain/days';
import { useDiscardReplacedNote, useReplacedNotes } from '@/hooks/diary/useReplacedNotes';

interface ReplacedNotesProps {
  date: Day;
  onRecover(text: string): void;
}

/** Recovering deletes nothing, because the user may yet close the editor without saving. */
export function ReplacedNotes({ date, onRecover }: ReplacedNotesProps): ReactNode {
  const { t } = useTranslation();
  const discardNote = useDiscardReplacedNote();
  const [recoveredIds, setRecoveredIds] = useState<number[]>([]);
  const notes = useReplacedNotes(date).filter(({ id }) => !recoveredIds.includes(id));

  function recoverNote(id: number, text: string): void {
    setRecoveredIds([...recoveredIds, id]);
    onRecover(text);
  }

  return notes.map(({ id, text }) => (
    <Notice key={id} icon="history" message={t('sync.replacedNote.message', { text })}>
      <Button
        variant="text"
        label={t('sync.replacedNote.discard')}
        onPress={() => discardNote(id)}
      />
      <Button
        variant="text"
        label={t('sync.replacedNote.recover')}
        onPress={() => recoverNote(id, text)}
      />
    </Notice>
  ));
}
