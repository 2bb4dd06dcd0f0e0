import { countDays, groupByDay } from '@/domain/days';
import { getBaseTarget } from '@/domain/diary/goals';
import { averageNutrient } from '@/domain/diary/totals';
import { calculateEnergyShare, FAT_KEYS } from '@/domain/intake/energyShare';
import { resolveGoal } from '@/domain/intake/nutrientGoals';
import { listTopSources } from '@/domain/intake/topSources';
import type { NutrientKey } from '@/domain/nutrients';
import { formatNumber } from '@/domain/text/formatNumber';
import { formatDay } from '@/locales/formatDay';
import {
  formatCompleteness,
  formatGoal,
  formatPercent,
  getSourceName,
} from '@/locales/formatIntake';
import {
  formatNutrientTotal,
  formatNutrientValue,
  getNutrientName,
} from '@/locales/formatNutrient';
import { i18n } from '@/locales/i18n';

import type { IntakeHistory } from '../charts/histories';
import {
  createDateColumn,
  createNutrientColumn,
  formatTotalCell,
  renderNote,
  renderPair,
  renderSection,
  renderTable,
  type Column,
} from './elements';
import { html, type Content, type Markup } from './markup';

const REPORTED_KEYS = ['cholesterolMg', ...FAT_KEYS, 'fiberG', 'sodiumMg', 'kcal'] as const;

function renderAverageRow(key: NutrientKey, { entries, goals, range }: IntakeHistory): Content[] {
  const average = averageNutrient(entries, key, range.end);
  const fatKey = FAT_KEYS.find((candidate) => candidate === key);
  const share = fatKey && calculateEnergyShare(entries, fatKey);
  const goal = resolveGoal(goals, key, range.end);
  const isComplete = average.amount !== null && average.unknownCount === 0;
  return [
    getNutrientName(key),
    html`<strong>${formatNutrientTotal(key, average)}</strong>`,
    share ? html`<strong>${formatPercent(share.percent, 1)}</strong>` : null,
    goal && formatGoal(key, goal),
    formatNumber(average.dayCount),
    isComplete ? i18n.t('report.diet.complete') : formatCompleteness(average),
  ];
}

export function renderDietAverages(history: IntakeHistory): Markup {
  const { entries, range } = history;
  const title = i18n.t('report.diet.title', {
    loggedCount: groupByDay(entries).size,
    count: countDays(range),
  });
  const columns: Column[] = [
    { title: i18n.t('report.diet.nutrient'), kind: 'label' },
    { title: i18n.t('trends.average'), kind: 'number' },
    { title: i18n.t('report.diet.energyShare'), kind: 'number' },
    { title: i18n.t('report.diet.goal'), kind: 'number' },
    { title: i18n.t('report.diet.days'), kind: 'number' },
    { title: i18n.t('report.diet.completeness'), kind: 'number' },
  ];
  const rows = entries.length > 0 ? REPORTED_KEYS.map((key) => renderAverageRow(key, history)) : [];
  const quickEntryCount = entries.filter(({ kind }) => kind === 'quick').length;
  const notes = [
    i18n.t('report.diet.method'),
    quickEntryCount > 0 && i18n.t('report.diet.quickEntries', { count: quickEntryCount }),
  ];
  return renderSection(
    title,
    renderTable(columns, rows),
    rows.length > 0 && renderNote(notes.filter(Boolean).join(' ')),
  );
}

export function renderTopSources(
  { entries }: IntakeHistory,
  key: 'cholesterolMg' | 'satFatG',
): Markup {
  const sources = listTopSources(entries, key);
  return renderSection(
    i18n.t(`report.sources.${key}`),
    sources.map(({ entry, percent }) => renderPair(getSourceName(entry), formatPercent(percent))),
    sources.length === 0 && renderNote(i18n.t('report.nothingRecorded')),
  );
}

export function renderDailyTotals({ entries, goals }: IntakeHistory): Markup {
  const columns: Column[] = [
    createDateColumn(),
    ...REPORTED_KEYS.map(createNutrientColumn),
    { title: i18n.t('report.dailyTotals.goal'), kind: 'number' },
  ];
  const rows = [...groupByDay(entries)].map(([day, dayEntries]) => [
    formatDay(day),
    ...REPORTED_KEYS.map((key) => formatTotalCell(dayEntries, key)),
    formatNutrientValue('cholesterolMg', getBaseTarget(goals, 'cholesterolMg', day)),
  ]);
  return renderSection(
    i18n.t('report.dailyTotals.title'),
    rows.length > 0 && renderNote(i18n.t('report.dailyTotals.key')),
    renderTable(columns, rows),
  );
}
