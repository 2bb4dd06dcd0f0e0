import { countDays, type Day, type DayRange } from '@/domain/days';
import type { UnitSystem } from '@/domain/units';
import { formatDay } from '@/locales/formatDay';
import { formatDayRange } from '@/locales/formatDayRange';
import { formatProfile } from '@/locales/formatProfile';
import { i18n } from '@/locales/i18n';
import type { PrintableDocument } from '@/services/printer/printer';
import type { SqlReader } from '@/sql/connection';

import { renderExercise, renderVitals } from './activitySections';
import { renderCholesterolChart, renderWeightChart } from './chartSections';
import { renderFoodDiary, renderNotes } from './diarySections';
import { renderDailyTotals, renderDietAverages, renderTopSources } from './dietSections';
import { renderNote, renderPair } from './elements';
import { renderLipidDetails, renderLipidSummary } from './lipidSections';
import { html, type Content, type Markup } from './markup';
import { readReportData, type ReportData } from './reportData';
import { REPORT_STYLES } from './styles';

/** A year's food diary already runs to about a hundred pages. */
const MAX_DIARY_DAY_COUNT = 366;

export interface ReportOptions {
  /** It ends no later than `today`. */
  range: DayRange;
  today: Day;
  unitSystem: UnitSystem;
  includesDiary: boolean;
  includesNotes: boolean;
}

export function canIncludeDiary(range: DayRange): boolean {
  return countDays(range) <= MAX_DIARY_DAY_COUNT;
}

function renderSummary(
  { intake, lipids, weight }: ReportData,
  { range, today, unitSystem }: ReportOptions,
): Markup {
  return html`
    <header>
      ${renderPair(html`<h1>${i18n.t('report.heading')}</h1>`, formatDayRange(range))}
      <strong class="text">${formatProfile(intake.profile, today)}</strong>
    </header>
    ${renderLipidSummary(lipids, unitSystem)} ${renderDietAverages(intake)}
    <div class="columns">
      ${renderCholesterolChart(intake)} ${renderWeightChart(weight, unitSystem)}
    </div>
    <div class="columns">
      ${renderTopSources(intake, 'cholesterolMg')} ${renderTopSources(intake, 'satFatG')}
    </div>
    <footer>${renderNote(i18n.t('report.disclaimer', { date: formatDay(today) }))}</footer>
  `;
}

function renderDetails(data: ReportData, options: ReportOptions): Content {
  return [
    renderLipidDetails(data.lipids, options.unitSystem),
    renderDailyTotals(data.intake),
    renderExercise(data.exerciseEntries, options.range),
    renderVitals(data.vitalReadings, data.vitalTargets, options.unitSystem),
    options.includesDiary && renderFoodDiary(data.intake.entries),
    options.includesNotes && renderNotes(data.notes, data.lipids.panels),
  ];
}

/** Builds the doctor's report as a self-contained HTML document. */
export async function buildReport(
  reader: SqlReader,
  options: ReportOptions,
): Promise<PrintableDocument> {
  const data = await readReportData(reader, options.range);
  const name = i18n.t('report.fileName', { ...options.range });
  const { source } = html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${name}</title>
        ${REPORT_STYLES}
      </head>
      <body>
        <div class="summary">${renderSummary(data, options)}</div>
        <div class="details">${renderDetails(data, options)}</div>
      </body>
    </html>`;
  return { name, html: source };
}
