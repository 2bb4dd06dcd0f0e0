import type { EntryContent } from '@/domain/diary/logEntry';
import { sumNutrient } from '@/domain/diary/totals';
import { NUTRIENTS, type NutrientKey } from '@/domain/nutrients';
import type { report } from '@/locales/en/report';
import { formatNutrientValue } from '@/locales/formatNutrient';
import { i18n } from '@/locales/i18n';

import { html, type Content, type Markup } from './markup';

export interface Column {
  title: string;
  /** `label` stays on one line, `text` wraps, and `number` is aligned right. */
  kind: 'label' | 'text' | 'number';
}

export function createDateColumn(): Column {
  return { title: i18n.t('common.date'), kind: 'label' };
}

export function createNutrientColumn(key: keyof typeof report.shortNames): Column {
  return {
    title: `${i18n.t(`report.shortNames.${key}`)} (${NUTRIENTS[key].unit})`,
    kind: 'number',
  };
}

/** Returns `186`, a dash, or `at least 186 [2]` when two foods lack the figure. */
export function formatTotalCell(entries: readonly EntryContent[], key: NutrientKey): string {
  const { amount, unknownCount } = sumNutrient(entries, key);
  const value = formatNutrientValue(key, amount);
  if (amount === null || unknownCount === 0) return value;
  return i18n.t('nutrients.atLeast', { amount: `${value}\u00a0[${unknownCount}]` });
}

export function renderNote(text: string): Markup {
  return html`<p class="note">${text}</p>`;
}

export function renderSection(title: string, ...content: Content[]): Markup {
  return html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;
}

/** Renders `rows` under `columns`, or a line saying that there are none. */
export function renderTable(columns: readonly Column[], rows: readonly Content[][]): Markup {
  if (rows.length === 0) return renderNote(i18n.t('report.nothingRecorded'));

  function renderRow(cells: Content[]): Markup {
    const content = columns.map(
      ({ kind }, index) => html`<td class="${kind}">${cells[index] ?? null}</td>`,
    );
    return html`<tr>
      ${content}
    </tr>`;
  }
  const headings = columns.map(({ title, kind }) => html`<th class="${kind}">${title}</th>`);
  return html`<table>
    <thead>
      <tr>
        ${headings}
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}

export function emphasizeCells(cells: readonly string[]): Markup[] {
  return cells.map((cell) => html`<strong>${cell}</strong>`);
}

/** One line with `name` at the left, shortened if need be, and `value` at the right. */
export function renderPair(name: Content, value: Content): Markup {
  return html`<div class="pair">
    <div>${name}</div>
    <div>${value}</div>
  </div>`;
}
