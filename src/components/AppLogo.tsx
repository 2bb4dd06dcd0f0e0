import type { ReactNode } from 'react';
import { Image } from 'react-native';

import { RADII } from '@/theme/tokens';

import icon from '../../assets/images/icon.png';

export function AppLogo(): ReactNode {
  return (
    <Image aria-hidden source={icon} style={{ width: 72, height: 72, borderRadius: RADII.row }} />
  );
}
