import type { Day } from '../days';

interface Dated {
  date: Day;
  createdAt: string;
}

function compareChronologically(left: Dated, right: Dated): number {
  const leftKey = left.date + left.createdAt;
  const rightKey = right.date + right.createdAt;
  if (leftKey === rightKey) return 0;
  return leftKey < rightKey ? -1 : 1;
}

/** Returns a copy of `records`, ordered by date and then by creation time. Ties keep their order. */
export function sortChronologically<Item extends Dated>(records: readonly Item[]): Item[] {
  return [...records].sort(compareChronologically);
}
