import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import type { DayNote } from '@/domain/diary/dayNote';

export const NoteSection = memo(function NoteSection({
  note,
}: {
  note: DayNote | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        icon="note-text-outline"
        title={t(note ? 'diary.note.title' : 'diary.note.add')}
        subtitle={note?.text}
        onPress={() => navigation.navigate('DayNote')}
      />
    </ListGroup>
  );
});
