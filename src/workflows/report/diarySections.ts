import { groupByDay } from '@/domain/days';
import type { DayNote } from '@/domain/diary/dayNote';
import type { LogEntry } from '@/domain/diary/logEntry';
import { MEALS } from '@/domain/diary/meals';
import { sortChronologically } from '@/domain/health/chronology';
import type { LipidResult } from '@/domain/health/lipidResult';
import { formatFoodAmount } from '@/locales/formatAmount';
import { formatDay } from '@/locales/formatDay';
import { getSourceName } from '@/locales/formatIntake';
import { i18n } from '@/locales/i18n';

import {
  createDateColumn,
  createNutrientColumn,
  formatTotalCell,
  renderSection,
  renderTable,
  type Column,
} from './elements';
import { html, type Content, type Markup } from './markup';

const DIARY_KEYS = ['cholesterolMg', 'satFatG', 'kcal'] as const;

/** Names the day and each meal once, on their first rows. */
function listDayRows(dayEntries: readonly LogEntry[]): Content[][] {
  const entries = MEALS.flatMap((meal) => dayEntries.filter((entry) => entry.meal === meal));
  return entries.map((entry, index) => [
    index === 0 && html`<strong>${formatDay(entry.date)}</strong>`,
    entry.meal !== entries[index - 1]?.meal && i18n.t(`common.meals.${entry.meal}`),
    getSourceName(entry),
    entry.kind === 'food' && formatFoodAmount(entry),
    ...DIARY_KEYS.map((key) => formatTotalCell([entry], key)),
  ]);
}

export function renderFoodDiary(entries: readonly LogEntry[]): Markup {
  const columns: Column[] = [
    createDateColumn(),
    { title: i18n.t('common.meal'), kind: 'label' },
    { title: i18n.t('report.diary.food'), kind: 'text' },
    { title: i18n.t('report.diary.amount'), kind: 'number' },
    ...DIARY_KEYS.map(createNutrientColumn),
  ];
  const rows = [...groupByDay(sortChronologically(entries)).values()].flatMap(listDayRows);
  return renderSection(i18n.t('report.diary.title'), renderTable(columns, rows));
}

export function renderNotes(dayNotes: readonly DayNote[], panels: readonly LipidResult[]): Markup {
  const panelNotes = panels.flatMap(({ date, note }) =>
    note ? [{ date, text: i18n.t('report.notes.panelNote', { text: note }) }] : [],
  );
  const rows = [...panelNotes, ...dayNotes]
    .sort((left, right) => Date.parse(left.date) - Date.parse(right.date))
    .map(({ date, text }) => [formatDay(date), text]);
  const columns: Column[] = [
    createDateColumn(),
    { title: i18n.t('report.notes.note'), kind: 'text' },
  ];
  return renderSection(i18n.t('report.notes.title'), renderTable(columns, rows));
}
