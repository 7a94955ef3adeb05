import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Platform } from 'react-native';

import { SYSTEM_FONTS, type FontWeight } from './tokens.ts';

export const FONT_FILES = {
  Inter400: Inter_400Regular,
  Inter500: Inter_500Medium,
  Inter600: Inter_600SemiBold,
  Inter700: Inter_700Bold,
};

export const MONOSPACE_FONT = Platform.select({
  ios: 'Menlo',
  android: 'monospace',
  default: 'ui-monospace, Menlo, Consolas, monospace',
});

/** Android selects a weight only by family name. Browsers show the fallback until the file arrives. */
export function getFontFamily(weight: FontWeight): string {
  return Platform.OS === 'web' ? `Inter${weight}, ${SYSTEM_FONTS}` : `Inter${weight}`;
}
