import { getCalendars } from 'expo-localization';

/** Returns 0 if the locale's week starts on Sunday, 1 for Monday, and so on. */
export function getLocaleFirstWeekday(): number {
  const [{ firstWeekday }] = getCalendars();
  return firstWeekday ? firstWeekday - 1 : 1;
}
