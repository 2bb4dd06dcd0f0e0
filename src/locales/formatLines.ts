import type { FoodLine } from '@/domain/recipes/foodLine';

import { i18n } from './i18n';

const MAX_QUOTED_LINE_COUNT = 3;

export function quoteLine({ text }: FoodLine): string {
  return i18n.t('lines.quoted', { text });
}

/** Returns `“salt”, “pepper”`, or the first few lines and a count of the rest. */
export function quoteLines(lines: readonly FoodLine[]): string {
  const quotes = lines.slice(0, MAX_QUOTED_LINE_COUNT).map(quoteLine).join(', ');
  const count = lines.length - MAX_QUOTED_LINE_COUNT;
  return count > 0 ? i18n.t('recipes.totals.andMore', { lines: quotes, count }) : quotes;
}

/** Returns what the user should do about `line`, or null if it needs no attention. */
export function formatLineFlag(line: FoodLine): string | null {
  if (line.status === 'heading') return null;
  if (line.status !== 'weighed') return i18n.t(`lines.flags.${line.status}`);
  const [firstDoubt, secondDoubt] = line.doubts;
  return firstDoubt ? i18n.t(`lines.flags.${secondDoubt ? 'both' : firstDoubt}`) : null;
}
