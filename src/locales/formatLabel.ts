import { getFigureUnit, isEquivalentFigure, type FigureKey } from '@/domain/label/figures';
import type { LabelIssue } from '@/domain/label/labelIssues';
import { formatNumber } from '@/domain/text/formatNumber';

import { getNutrientName } from './formatNutrient';
import { i18n } from './i18n';

export function getFigureName(key: FigureKey): string {
  return isEquivalentFigure(key) ? i18n.t(`customFood.figures.${key}`) : getNutrientName(key);
}

export function formatLabelIssue(issue: LabelIssue): string {
  switch (issue.kind) {
    case 'exceedsMaximum':
      return i18n.t('customFood.issues.exceedsMaximum', {
        maximum: `${formatNumber(Math.floor(issue.maximum))} ${getFigureUnit(issue.field)}`,
      });
    case 'exceedsTotal':
      return i18n.t('customFood.issues.exceedsTotal', { total: getNutrientName(issue.total) });
    default:
      return i18n.t(`customFood.issues.${issue.kind}`);
  }
}
