import { FONT_FILES } from '../fonts.ts';

// In a browser, an imported asset is its URL.
for (const [family, url] of Object.entries(FONT_FILES)) {
  document.fonts.add(new FontFace(family, `url("${url}")`, { display: 'swap' }));
}

/** A browser swaps each font in when it arrives. */
export function useFontsReady(): boolean {
  return true;
}
