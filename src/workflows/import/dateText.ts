import { addDays, isDay, isInRange, type Day, type DayRange } from '@/domain/days';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The day that a text names under each order; null if it names none. */
type DateReadings = Record<DateOrder, Day | null>;

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH_NAME = new RegExp(MONTH_NAMES.join('|'));
const TIME_OF_DAY = /[t\s]\d{1,2}:\d{2}.*$/;
const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;

/** A spreadsheet's unformatted date counts days from this one. */
const SERIAL_EPOCH: Day = '1899-12-30';
/** Serial numbers from 1954 to 2064, with any fraction of a day. */
const SERIAL_DATE = /^[2-5]\d{4}([.,]\d+)?$/;

/** As in POSIX, two-digit years from this one upwards are in the twentieth century. */
const CENTURY_PIVOT = 69;

function buildDay(year: string, month: string, day: string): Day | null {
  const century = Number(year) < CENTURY_PIVOT ? '20' : '19';
  const fullYear = year.length === 2 ? century + year : year;
  const text = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isDay(text) ? text : null;
}

function createSingleReading(day: Day | null): DateReadings {
  return { dayFirst: day, monthFirst: day, yearFirst: day };
}

/** Reads the date as written. A time of day or a time zone after it is ignored. */
export function parseDateText(cell: string): DateReadings {
  const text = cell
    .normalize('NFKC')
    .toLowerCase()
    .replace(TIME_OF_DAY, '')
    .replace(COMPACT_DATE, '$1-$2-$3');
  if (SERIAL_DATE.test(text)) return createSingleReading(addDays(SERIAL_EPOCH, parseInt(text, 10)));

  const numbers = text.match(/\d+/g) ?? [];
  const [first = '', second = '', third = ''] = numbers;
  const monthName = MONTH_NAME.exec(text)?.[0];
  if (numbers.length !== (monthName ? 2 : 3)) return createSingleReading(null);

  const isYearFirst = first.length === 4;
  if (monthName) {
    const month = String(MONTH_NAMES.indexOf(monthName) + 1);
    return createSingleReading(
      isYearFirst ? buildDay(first, month, second) : buildDay(second, month, first),
    );
  }
  if (isYearFirst) return createSingleReading(buildDay(first, second, third));
  return {
    dayFirst: buildDay(third, second, first),
    monthFirst: buildDay(third, first, second),
    yearFirst: buildDay(first, second, third),
  };
}

/**
 * Returns the orders in which all of `cells` are dates. A cell that names no day of `range` in any
 * order is mistyped, and excludes none.
 */
export function findPossibleDateOrders(cells: Iterable<string>, range: DayRange): DateOrder[] {
  const cellReadings = Array.from(cells, parseDateText).filter((readings) =>
    Object.values(readings).some((day) => day !== null && isInRange(day, range)),
  );
  return DATE_ORDERS.filter((order) => cellReadings.every((readings) => readings[order] !== null));
}
