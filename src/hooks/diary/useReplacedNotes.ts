import { deleteReplacedNote, listReplacedNotes, type ReplacedNote } from '@/db/replacedNotes';
import type { Day } from '@/domain/days';

import { useDatabaseQuery } from '../database/useDatabaseQuery';
import { useDatabaseWrite, type DatabaseWrite } from '../database/useDatabaseWrite';

/** They are rare, so one query serves all days and changing the day costs none. */
export function useReplacedNotes(day: Day): ReplacedNote[] {
  const { data = [] } = useDatabaseQuery({
    key: ['replacedNotes'],
    tables: ['replacedNotes', 'dayNotes'],
    load: listReplacedNotes,
  });
  return data.filter(({ date }) => date === day);
}

export function useDiscardReplacedNote(): DatabaseWrite<number> {
  return useDatabaseWrite(async (transaction, id) => {
    await deleteReplacedNote(transaction, id);
    return [];
  });
}
