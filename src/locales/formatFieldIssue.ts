import type { FieldIssue } from '@/domain/text/fieldSchemas';
import { formatNumber } from '@/domain/text/formatNumber';

import { formatDay } from './formatDay';
import { i18n } from './i18n';

export function formatFieldIssue(issue: FieldIssue): string {
  switch (issue.kind) {
    case 'outOfRange':
      return i18n.t('common.fieldIssues.outOfRange', {
        min: formatNumber(issue.min, 2),
        max: formatNumber(issue.max, 2),
      });
    case 'tooLong':
      return i18n.t('common.fieldIssues.tooLong', { maxLength: formatNumber(issue.maxLength) });
    case 'dateOutOfRange':
      return issue.day < issue.range.start
        ? i18n.t('common.fieldIssues.dateTooEarly', { date: formatDay(issue.range.start) })
        : i18n.t('common.fieldIssues.dateTooLate', { date: formatDay(issue.range.end) });
    default:
      return i18n.t(`common.fieldIssues.${issue.kind}`);
  }
}
