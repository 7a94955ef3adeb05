import { enhanceControls } from './controls.web.ts';
import { findAdjacentPeer, focusElement, listVisibleElements } from './elements.web.ts';
import type { FocusManager } from './types.ts';

const PANE_START_SELECTOR = 'nav [aria-current=page], main h1';
const ROW_SELECTOR = 'main [role=link][aria-current]:not(nav *)';

export const focusManager: FocusManager = {
  enhanceControls,

  captureFocus() {
    const element = document.activeElement;

    return () => {
      if (element instanceof HTMLElement && document.activeElement === document.body) element.focus();
    };
  },

  focusAdjacentPane(direction) {
    const starts = listVisibleElements(document, PANE_START_SELECTOR);
    if (direction === -1) starts.reverse();

    const position = direction === 1 ? Node.DOCUMENT_POSITION_FOLLOWING : Node.DOCUMENT_POSITION_PRECEDING;
    const focusedElement = document.activeElement ?? document.body;
    const start =
      starts.find((element) => focusedElement.compareDocumentPosition(element) & position) ?? starts[0];
    if (start?.matches('h1')) start.tabIndex = -1;
    focusElement(start);
  },

  openAdjacentRow(direction) {
    const rows = listVisibleElements(document, ROW_SELECTOR);

    const selectedRow = rows.find((row) => row.ariaCurrent === 'true');
    const targetRow = selectedRow ? findAdjacentPeer(selectedRow, direction) : rows[0];
    focusElement(targetRow);
    targetRow?.click();
  },
};
