import { calculateLipidFigures } from '@/domain/health/lipidFigures';
import { isMinimumTarget } from '@/domain/health/lipidRating';
import { getLipidUnit, LIPID_FIGURE_KEYS, type LipidResult } from '@/domain/health/lipidResult';
import { MEDICINE_KINDS, type Medicine } from '@/domain/health/medicine';
import type { HealthTargets } from '@/domain/health/targets';
import { ALL_DAYS } from '@/domain/days';
import type { UnitSystem } from '@/domain/units';
import { formatDay } from '@/locales/formatDay';
import { formatMedicine, formatMedicinePeriod, getHealthUnitName } from '@/locales/formatHealth';
import { formatLipidRatio, formatLipidValue, getLipidName } from '@/locales/formatLipid';
import { i18n } from '@/locales/i18n';

import type { LipidHistory } from '../charts/histories';
import {
  createDateColumn,
  emphasizeCells,
  renderNote,
  renderPair,
  renderSection,
  renderTable,
  type Column,
} from './elements';
import type { Content, Markup } from './markup';

/** What page one has space for. Longer lists are repeated in full after it. */
const MAX_SUMMARY_PANEL_COUNT = 5;
const MAX_SUMMARY_MEDICINE_COUNT = 4;

function formatPanelRow(panel: LipidResult, unitSystem: UnitSystem): string[] {
  const figures = calculateLipidFigures(panel);
  const values = LIPID_FIGURE_KEYS.map((key) => {
    const mark = key === 'ldlMgDl' && figures.isLdlCalculated ? '*' : '';
    return mark + formatLipidValue(key, figures[key], unitSystem);
  });
  const fasting =
    panel.isFasting === null
      ? i18n.t('common.unknownValue')
      : i18n.t(`report.lipids.fasting.${panel.isFasting ? 'yes' : 'no'}`);
  return [formatDay(panel.date), ...values, formatLipidRatio(figures.totalToHdlRatio), fasting];
}

function listTargetRows(targets: HealthTargets, unitSystem: UnitSystem): Markup[][] {
  const values = LIPID_FIGURE_KEYS.map((key) => {
    const mgDl = targets[key];
    if (mgDl === undefined) return '';
    const amount = formatLipidValue(key, mgDl, unitSystem);
    return i18n.t(isMinimumTarget(key) ? 'measures.minimum' : 'measures.maximum', { amount });
  });
  return values.some(Boolean) ? [emphasizeCells([i18n.t('report.target'), ...values])] : [];
}

function renderPanelTable(
  panels: readonly LipidResult[],
  targets: HealthTargets,
  unitSystem: UnitSystem,
): Content {
  const titles = [
    ...LIPID_FIGURE_KEYS.map((key) => getLipidName(key)),
    i18n.t('measures.totalToHdlRatio'),
    i18n.t('measures.fasting'),
  ];
  const columns = titles.map((title): Column => ({ title, kind: 'number' }));
  const rows = [
    ...panels.map((panel) => formatPanelRow(panel, unitSystem)),
    ...listTargetRows(targets, unitSystem),
  ];
  const hasCalculatedLdl = panels.some((panel) => calculateLipidFigures(panel).isLdlCalculated);
  return [
    renderTable([createDateColumn(), ...columns], rows),
    hasCalculatedLdl && renderNote(i18n.t('report.lipids.calculatedNote')),
  ];
}

/** Medicines come before supplements, then current courses before ended ones. */
function sortByRelevance(medicines: readonly Medicine[]): Medicine[] {
  const getStopTime = ({ stopDate }: Medicine): number => Date.parse(stopDate ?? ALL_DAYS.end);
  const getKindIndex = ({ kind }: Medicine): number => MEDICINE_KINDS.indexOf(kind);
  return [...medicines].sort(
    (left, right) =>
      getKindIndex(left) - getKindIndex(right) || getStopTime(right) - getStopTime(left),
  );
}

function renderMedicineSummary(medicines: readonly Medicine[]): Markup {
  const listed = sortByRelevance(medicines).slice(0, MAX_SUMMARY_MEDICINE_COUNT);
  const omittedCount = medicines.length - listed.length;
  return renderSection(
    i18n.t('report.medicines.title'),
    listed.map((medicine) => renderPair(formatMedicine(medicine), formatMedicinePeriod(medicine))),
    medicines.length === 0 && renderNote(i18n.t('report.nothingRecorded')),
    omittedCount > 0 && renderNote(i18n.t('report.medicines.omitted', { count: omittedCount })),
  );
}

/** The first panel and the latest ones, with the targets and medicines. */
export function renderLipidSummary(
  { panels, medicines, targets }: LipidHistory,
  unitSystem: UnitSystem,
): Content {
  const omittedCount = panels.length - MAX_SUMMARY_PANEL_COUNT;
  const listed = panels.filter((_, index) => index === 0 || index > omittedCount);
  return [
    renderSection(
      i18n.t('report.lipids.title', { unit: getHealthUnitName(getLipidUnit(unitSystem)) }),
      renderPanelTable(listed, targets, unitSystem),
      omittedCount > 0 && renderNote(i18n.t('report.lipids.omitted', { count: omittedCount })),
    ),
    renderMedicineSummary(medicines),
  ];
}

/** The full lists of whatever the summary had to shorten. */
export function renderLipidDetails(
  { panels, medicines, targets }: LipidHistory,
  unitSystem: UnitSystem,
): Content {
  const medicineColumns: Column[] = [
    { title: i18n.t('report.medicines.name'), kind: 'text' },
    { title: i18n.t('report.medicines.period'), kind: 'label' },
  ];
  const medicineRows = medicines.map((medicine) => [
    formatMedicine(medicine),
    formatMedicinePeriod(medicine),
  ]);
  return [
    panels.length > MAX_SUMMARY_PANEL_COUNT &&
      renderSection(
        i18n.t('report.lipids.fullHistory', { unit: getHealthUnitName(getLipidUnit(unitSystem)) }),
        renderPanelTable(panels, targets, unitSystem),
      ),
    medicines.length > MAX_SUMMARY_MEDICINE_COUNT &&
      renderSection(
        i18n.t('report.medicines.fullList'),
        renderTable(medicineColumns, medicineRows),
      ),
  ];
}
