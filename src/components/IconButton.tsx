import type { ReactNode } from 'react';

import type { ColorName } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable, type PressHandler } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: PressHandler;
  color?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  isFilled,
  isDisabled,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={`h-12 w-12 items-center justify-center rounded-full ${isFilled ? 'bg-field' : ''}`}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}
