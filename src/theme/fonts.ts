// Imported per weight: the package's root module bundles all nine.
import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_500Medium } from '@expo-google-fonts/onest/500Medium';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import { Onest_700Bold } from '@expo-google-fonts/onest/700Bold';
import { loadAsync } from 'expo-font';

import iconFont from '../../assets/fonts/icons.ttf';
import { ICON_FONT_FAMILY } from './icons';
import { FONT_FAMILIES } from './tokens';

export function loadFonts(): Promise<void> {
  return loadAsync({
    [FONT_FAMILIES.regular]: Onest_400Regular,
    [FONT_FAMILIES.medium]: Onest_500Medium,
    [FONT_FAMILIES.semibold]: Onest_600SemiBold,
    [FONT_FAMILIES.bold]: Onest_700Bold,
    [ICON_FONT_FAMILY]: iconFont,
  });
}
