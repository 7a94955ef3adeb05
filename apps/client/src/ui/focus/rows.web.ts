import { findPane, listControls } from './elements.web.ts';
import type { Direction } from './types.ts';

export function findListRow(element: Element): Element | null {
  return element.closest('[data-list-row]');
}

/** In the pane or dialog that holds `element`. */
export function findFirstRowControl(element: Element): HTMLElement | undefined {
  return listControls(findPane(element) ?? element).find(findListRow);
}

function listPeers(row: Element, control: HTMLElement): HTMLElement[] {
  return listControls(row).filter(({ role }) => role === control.role);
}

/** In the nearest row that has controls, the one with the role and column of `control`, or else the first. */
export function findAdjacentRowControl(
  row: Element,
  control: HTMLElement,
  direction: Direction,
): HTMLElement | undefined {
  const sibling = direction === 1 ? 'nextElementSibling' : 'previousElementSibling';
  const columnIndex = listPeers(row, control).indexOf(control);

  for (let otherRow = row[sibling]; otherRow; otherRow = otherRow[sibling]) {
    const peers = listPeers(otherRow, control);
    const target = peers[columnIndex] ?? peers.at(-1) ?? listControls(otherRow)[0];
    if (target) return target;
  }
  return undefined;
}

export function findAdjacentControlInRow(
  row: Element,
  control: HTMLElement,
  direction: Direction,
): HTMLElement | undefined {
  const controls = listControls(row);
  return controls[controls.indexOf(control) + direction];
}
