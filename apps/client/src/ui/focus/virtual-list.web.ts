import { comparePositions, findScrollParent, listVisibleElements } from './elements.web.ts';
import type { Direction } from './types.ts';

const CONTROL_SELECTOR =
  ':is(a[href], button, input, textarea, iframe, [tabindex]):not([tabindex="-1"], :disabled)';

/** A virtualised list positions its rows absolutely. Returns `undefined` for an element of no such row. */
export function findVirtualRow(element: Element, list = findScrollParent(element)): Element | undefined {
  if (!list?.contains(element) || element === list || !element.parentElement) return undefined;

  const isPositioned = getComputedStyle(element).position === 'absolute';
  return findVirtualRow(element.parentElement, list) ?? (isPositioned ? element : undefined);
}

/** The control of the adjacent row that has the role of `control`, or else its first one. */
export function findAdjacentRowControl(control: HTMLElement, direction: Direction): HTMLElement | undefined {
  const list = findScrollParent(control) ?? document.body;
  const controls = listVisibleElements(list, CONTROL_SELECTOR);
  const rows = [...new Set(controls.flatMap((other) => findVirtualRow(other, list) ?? []))].sort(
    comparePositions,
  );
  const adjacentRow = rows[rows.findIndex((row) => row.contains(control)) + direction];
  const candidates = controls.filter((other) => adjacentRow?.contains(other));

  return candidates.find((candidate) => candidate.role === control.role) ?? candidates[0];
}

/** The next stop of the Tab key. It skips the list's other rows, of which there can be thousands. */
export function findAdjacentTabStop(control: HTMLElement, direction: Direction): HTMLElement | undefined {
  const list = findScrollParent(control);
  const stops = listVisibleElements(document, CONTROL_SELECTOR).filter(
    (other) => findVirtualRow(other, list)?.contains(control) ?? true,
  );

  return stops.includes(control) ? stops.at((stops.indexOf(control) + direction) % stops.length) : undefined;
}
