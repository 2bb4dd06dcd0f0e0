import type { Day } from '../days';

interface Dated {
  date: Day;
  createdAt: string;
}

/** Returns a copy of `records`, ordered by date and then by creation time. */
export function sortChronologically<Item extends Dated>(records: readonly Item[]): Item[] {
  return [...records].sort((left, right) =>
    left.date + left.createdAt < right.date + right.createdAt ? -1 : 1,
  );
}
