import type { FocusManager } from './types.ts';

function noop(): void {}

export const focusManager: FocusManager = {
  enhanceControls: () => noop,
  captureFocus: () => noop,
  moveKeyboardFocus: noop,
  focusAdjacentPane: noop,
  openAdjacentRow: noop,
};
