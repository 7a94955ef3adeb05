// The package declares types only for its root.
declare module '@lucide/icons/icons/*' {
  import type { LucideIconData } from '@lucide/icons';

  const glyph: LucideIconData;
  export default glyph;
}
