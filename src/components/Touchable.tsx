import { useRef, type ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

export type PressHandler = () => unknown;

interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  /** If it returns a promise, further presses are ignored until that settles. */
  onPress: PressHandler;
}

/** The base of every control: a button role, pressed feedback and no overlapping presses. */
export function Touchable({ onPress, className = '', ...props }: TouchableProps): ReactNode {
  const isRunning = useRef(false);

  async function handlePress(): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      await onPress();
    } finally {
      isRunning.current = false;
    }
  }

  return (
    <Pressable
      role="button"
      className={`active:opacity-60 ${props.disabled ? 'opacity-40' : ''} ${className}`}
      delayPressIn={0}
      onPress={handlePress}
      {...props}
    />
  );
}
