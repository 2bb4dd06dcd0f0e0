import type { Day } from '@/domain/days';
import { getAgeYears, type Profile } from '@/domain/profile';

import { i18n } from './i18n';

/** Returns the parts that are set, such as `Ann · Female · 58 years`, or an empty string. */
export function formatProfile(profile: Profile, today: Day): string {
  const ageYears = getAgeYears(profile, today);
  const parts = [
    profile.name,
    profile.sex && i18n.t(`settings.profile.${profile.sex}`),
    ageYears && i18n.t('settings.profile.ageValue', { count: ageYears }),
  ];
  return parts.filter(Boolean).join(' · ');
}
