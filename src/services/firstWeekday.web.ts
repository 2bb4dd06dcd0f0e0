/** Firefox lacks `getWeekInfo`. Its `firstDay` runs from 1 for Monday to 7 for Sunday. */
type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

const MONDAY = 1;

/** expo-localization reports no first weekday in a browser. */
export function getLocaleFirstWeekday(): number {
  const { locale: languageTag } = new Intl.DateTimeFormat().resolvedOptions();
  const locale: LocaleWithWeekInfo = new Intl.Locale(languageTag);
  return (locale.getWeekInfo?.().firstDay ?? MONDAY) % 7;
}
