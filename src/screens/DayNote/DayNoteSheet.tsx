import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField } from '@/components/fields/FormFields';
import { FormActions } from '@/components/FormActions';
import { Sheet } from '@/components/layout/Sheet';
import { SheetQueryView } from '@/components/layout/SheetQueryView';
import { Text } from '@/components/Text';
import type { Day } from '@/domain/days';
import { MAX_NOTE_LENGTH, type DayNote } from '@/domain/diary/dayNote';
import { createOptionalTextField } from '@/domain/text/fieldSchemas';
import { formatNumber } from '@/domain/text/formatNumber';
import { useRecordEditor } from '@/hooks/database/useRecordEditor';
import { useRecord } from '@/hooks/database/useRecords';
import { useSelectedDay, useToday } from '@/hooks/diary/useDays';
import { useCloseScreen } from '@/hooks/ui/useCloseScreen';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { useDismissEarlierToast } from '@/hooks/ui/useToast';
import { formatRelativeDay } from '@/locales/formatDay';

import { ReplacedNotes } from './ReplacedNotes';

const formSchema = z.object({ text: createOptionalTextField(MAX_NOTE_LENGTH) });

/** A long note scrolls inside the field, which keeps its error and length in view. */
const FIELD_STYLE = { height: 176 };

function NoteForm({ date, note }: { date: Day; note: DayNote | null }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { saveAndClose, deleteAndClose } = useRecordEditor('dayNotes', date);
  const closeScreen = useCloseScreen();
  const { control, formState, handleSubmit, getValues, setValue } = useSchemaForm(formSchema, {
    text: note?.text ?? '',
  });
  const { length } = useWatch({ control, name: 'text' }).trim();

  function deleteNote(): Promise<void> {
    return deleteAndClose(t('diary.note.deleted'));
  }

  function appendText(text: string): void {
    setValue('text', `${getValues('text')}\n${text}`.trim(), { shouldDirty: true });
  }

  const submitNote = handleSubmit(async ({ text }) => {
    if (text !== null) await saveAndClose({ date, text }, t('diary.note.saved'));
    else if (note) await deleteNote();
    else closeScreen();
  });

  return (
    <Sheet
      title={t(note ? 'diary.note.edit' : 'diary.note.add')}
      subtitle={formatRelativeDay(date, today)}
      hasUnsavedChanges={formState.isDirty}
      footer={<FormActions onSave={submitNote} onDelete={note && deleteNote} />}
    >
      <ReplacedNotes date={date} onRecover={appendText} />
      {/* No `maxLength`: it would truncate pasted text without saying so. */}
      <FormTextField
        control={control}
        name="text"
        label={t('diary.note.title')}
        placeholder={t('diary.note.placeholder')}
        multiline
        autoFocus
        style={FIELD_STYLE}
      />
      <Text
        variant="caption"
        color={length > MAX_NOTE_LENGTH ? 'error' : 'textMuted'}
        className="-mt-2 text-right"
      >
        {t('diary.note.length', {
          length: formatNumber(length),
          maxLength: formatNumber(MAX_NOTE_LENGTH),
        })}
      </Text>
    </Sheet>
  );
}

export function DayNoteSheet(): ReactNode {
  const { t } = useTranslation();
  // Fixed when the sheet opens, so that a note typed across midnight keeps its text and its day.
  const [date] = useState(useSelectedDay());
  const query = useRecord('dayNotes', date);
  useDismissEarlierToast(date);
  return (
    <SheetQueryView title={t('diary.note.title')} query={query}>
      {(note) => <NoteForm date={date} note={note} />}
    </SheetQueryView>
  );
}
