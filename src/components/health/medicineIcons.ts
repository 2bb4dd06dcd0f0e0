import type { Medicine } from '@/domain/health/medicine';

import type { IconName } from '../Icon';

export const MEDICINE_ICONS: Record<Medicine['kind'], IconName> = {
  medicine: 'pill',
  supplement: 'bottle-tonic-outline',
};
