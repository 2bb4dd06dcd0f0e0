import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';

import { usePalette } from '@/theme/theme';
import type { ColorName } from '@/theme/tokens';

/** No taller than the content's bottom padding, so that nothing is faded at the end of the scroll. */
const FADE_HEIGHT = 16;

const FADE_STYLE = { height: FADE_HEIGHT, marginTop: -FADE_HEIGHT, pointerEvents: 'none' } as const;

/** Overlaps the bottom edge of the preceding scroll view and fades it into `color`. */
export function ScrollFade({ color }: { color: ColorName }): ReactNode {
  const opaqueColor = usePalette()[color];
  return <LinearGradient colors={[`${opaqueColor}00`, opaqueColor]} style={FADE_STYLE} />;
}
