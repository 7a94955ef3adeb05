import { Asset } from 'expo-asset';

import { FONT_FILES } from '../fonts.ts';

for (const [family, file] of Object.entries(FONT_FILES)) {
  document.fonts.add(new FontFace(family, `url("${Asset.fromModule(file).uri}")`, { display: 'swap' }));
}

/** A browser swaps each font in when it arrives. */
export function useFontsReady(): boolean {
  return true;
}
