import { GOAL_DASH_PATTERN } from '@/domain/charts/paths';
import { hasTrend, type TimeSeries } from '@/domain/charts/timeSeries';
import { calculateTimeSeriesGeometry } from '@/domain/charts/timeSeriesGeometry';
import { sumNutrientByDay } from '@/domain/diary/totals';
import type { UnitSystem } from '@/domain/units';
import { describeChart, formatAxisDate } from '@/locales/formatChart';
import { formatDay } from '@/locales/formatDay';
import { formatWeight, formatWeightChange } from '@/locales/formatHealth';
import { i18n } from '@/locales/i18n';

import type { IntakeHistory, WeightHistory } from '../charts/histories';
import { createNutrientChart } from '../charts/nutrientChart';
import { createWeightChart } from '../charts/weightChart';
import { renderNote, renderSection } from './elements';
import { html, type Markup } from './markup';

const CHART_SIZE = { width: 340, height: 140, fontSize: 10 };

function formatLegend({ series, goals = [], inexactLabel }: TimeSeries): string {
  const parts = goals.map(({ label }) => `- - ${label}`);
  const hasInexactPoint = series.some(({ points }) => points.some((point) => point.isInexact));
  return (hasInexactPoint ? [...parts, `○ ${inexactLabel}`] : parts).join('\u2003');
}

function renderChart(chart: TimeSeries): Markup {
  if (!hasTrend(chart)) return renderNote(i18n.t('report.noTrend'));

  const { width, height, fontSize } = CHART_SIZE;
  const geometry = calculateTimeSeriesGeometry(chart, CHART_SIZE, (day) =>
    formatAxisDate(day, chart.range),
  );
  const goals = geometry.goals.map(
    ({ path }) =>
      html`<path d="${path}" stroke-width="1.5" stroke-dasharray="${GOAL_DASH_PATTERN}" />`,
  );
  const series = geometry.series.map(
    ({ linePath, solidMarkerPath, hollowMarkerPath }) => html`
      <path d="${linePath}" stroke="#666" />
      <path d="${solidMarkerPath}" fill="#000" stroke="none" />
      <path d="${hollowMarkerPath}" fill="#fff" />
    `,
  );
  const labels = geometry.labels.map(
    ({ text, x, y, anchor }) =>
      html`<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`,
  );
  return html`
    <svg role="img" aria-label="${describeChart(chart)}" viewBox="0 0 ${width} ${height}">
      <path d="${geometry.gridPath}" stroke="#ccc" stroke-width="0.75" />
      <g fill="none" stroke="#000" stroke-linejoin="round">${series}${goals}</g>
      <g font-size="${fontSize}">${labels}</g>
    </svg>
    ${renderNote(formatLegend(chart))}
  `;
}

export function renderCholesterolChart({ entries, goals, range }: IntakeHistory): Markup {
  const totals = sumNutrientByDay(entries, 'cholesterolMg');
  return renderSection(
    i18n.t('report.cholesterolChart'),
    renderChart(createNutrientChart('cholesterolMg', totals, goals, range)),
  );
}

function formatWeightTitle({ weighIns }: WeightHistory, unitSystem: UnitSystem): string {
  const first = weighIns[0];
  const latest = weighIns.at(-1);
  if (!first || !latest) return i18n.t('measures.weight');

  const title = i18n.t('report.weightTitle', {
    weight: formatWeight(latest.kg, unitSystem),
    date: formatDay(latest.date),
  });
  return first === latest
    ? title
    : `${title} (${formatWeightChange(first.kg, latest.kg, unitSystem)})`;
}

export function renderWeightChart(history: WeightHistory, unitSystem: UnitSystem): Markup {
  return renderSection(
    formatWeightTitle(history, unitSystem),
    renderChart(createWeightChart(history, unitSystem)),
  );
}
