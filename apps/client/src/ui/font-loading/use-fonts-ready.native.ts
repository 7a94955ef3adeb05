import { useFonts } from 'expo-font';

import { FONT_FILES } from '../fonts.ts';

/** A phone must wait for the fonts, or it would keep the fallback's text layout. */
export function useFontsReady(): boolean {
  const [areLoaded, error] = useFonts(FONT_FILES);
  return areLoaded || error !== null;
}
