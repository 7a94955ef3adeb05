import { enhanceControls } from './controls.web.ts';
import {
  findAdjacentPeer,
  findKeyboardControl,
  findPaneStart,
  focusElement,
  listElementsAfter,
  listVisibleElements,
} from './elements.web.ts';
import type { FocusManager } from './types.ts';

const PANE_START_SELECTOR = [
  'nav [aria-current=page]',
  'main h1',
  'main [role=toolbar]:not([data-list-row] *)',
  '[data-pane]:not(main *)',
].join();
const ROW_SELECTOR = 'main [role=link][aria-current]:not(nav *)';

export const focusManager: FocusManager = {
  enhanceControls,

  captureFocus() {
    const element = document.activeElement;

    return () => {
      if (element instanceof HTMLElement && document.activeElement === document.body) element.focus();
    };
  },

  moveKeyboardFocus(view) {
    const element = view as unknown as HTMLElement | null;
    const control = findKeyboardControl();
    if (element && control && !element.contains(control)) focusElement(findPaneStart(element));
  },

  focusAdjacentPane(direction) {
    const starts = listVisibleElements(document, PANE_START_SELECTOR);
    const [nextStart] = listElementsAfter(starts, document.activeElement ?? document.body, direction);
    focusElement(nextStart ?? starts.at(direction === 1 ? 0 : -1));
  },

  openAdjacentRow(direction) {
    const rows = listVisibleElements(document, ROW_SELECTOR);

    const selectedRow = rows.find((row) => row.ariaCurrent === 'true');
    const targetRow = selectedRow ? findAdjacentPeer(selectedRow, direction) : rows[0];
    focusElement(targetRow);
    targetRow?.click();
  },
};
