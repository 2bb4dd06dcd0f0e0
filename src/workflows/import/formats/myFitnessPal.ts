import type { Day } from '@/domain/days';
import { MAX_NOTE_LENGTH, type DayNote } from '@/domain/diary/dayNote';

import type { Row } from '../row';
import type { RowRecord, TableFormat } from '../tableFormat';
import { createEntryReader, createServing, readName, type EatenFood } from './foodEntries';
import { acceptsNutrientUnit, NUTRIENT_COLUMNS, readNutrients } from './nutrients';

/** MyFitnessPal writes 0 for a missing figure. Only these are on nearly all of its foods. */
const KEYS_WITH_TRUE_ZEROS = ['kcal', 'fatG', 'carbG', 'proteinG'];

/** A row is a meal's total, with no food names. */
function readMealTotal(row: Row): EatenFood {
  const name = `${readName(row, 'meal')} (MyFitnessPal)`.trim();
  const knownAmounts = Object.entries(readNutrients(row)).filter(
    ([key, amount]) => amount > 0 || KEYS_WITH_TRUE_ZEROS.includes(key),
  );
  return { name, ...createServing(1, ''), totals: Object.fromEntries(knownAmounts) };
}

/** The notes on a day's meals are joined into the day's note. */
function createRowReader(): (row: Row) => RowRecord[] {
  const readEntry = createEntryReader(readMealTotal);
  const notesByDay = new Map<Day, DayNote>();

  function addNote(date: Day, text: string): RowRecord[] {
    const earlierNote = notesByDay.get(date);
    if (earlierNote) {
      earlierNote.text = `${earlierNote.text}\n${text}`.slice(0, MAX_NOTE_LENGTH);
      return [];
    }
    const note = { date, text: text.slice(0, MAX_NOTE_LENGTH) };
    notesByDay.set(date, note);
    return [{ table: 'dayNotes', data: note }];
  }

  return (row) => {
    const entry = readEntry(row);
    const noteText = row.readText('note');
    return noteText ? [entry, ...addNote(entry.data.date, noteText)] : [entry];
  };
}

/** Its vitamin A, vitamin C, calcium and iron columns have no unit, and so are not read. */
export const MY_FITNESS_PAL_MEALS: TableFormat = {
  kind: 'myFitnessPal',
  columns: { meal: ['Meal'], note: ['Note'], ...NUTRIENT_COLUMNS },
  requiredFields: [['meal'], ['kcal']],
  excludedNames: ['Name', 'Food', 'Food Name', 'Quantity', 'Deleted'],
  acceptsUnit: acceptsNutrientUnit,
  createRowReader,
};
