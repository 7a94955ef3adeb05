import { listVisibleElements } from './elements.web.ts';
import type { Direction } from './types.ts';

const CONTROL_SELECTOR =
  ':is(a[href], button, input, textarea, iframe, [tabindex]):not([tabindex="-1"], :disabled)';

export function findListRow(element: Element): Element | null {
  return element.closest('[data-list-row]');
}

/** In the nearest row that has controls, the one with the role of `control`, or else the first. */
export function findAdjacentRowControl(control: HTMLElement, direction: Direction): HTMLElement | undefined {
  const sibling = direction === 1 ? 'nextElementSibling' : 'previousElementSibling';

  for (let row = findListRow(control)?.[sibling]; row; row = row[sibling]) {
    const controls = listVisibleElements(row, CONTROL_SELECTOR);
    if (controls.length > 0) return controls.find(({ role }) => role === control.role) ?? controls[0];
  }
  return undefined;
}

/** The next stop of the Tab key. It skips the list's other rows, of which there can be thousands. */
export function findAdjacentTabStop(control: HTMLElement, direction: Direction): HTMLElement | undefined {
  const row = findListRow(control);
  const stops = listVisibleElements(document, CONTROL_SELECTOR).filter(
    (stop) => row?.contains(stop) || !row?.parentElement?.contains(stop),
  );

  return stops.includes(control) ? stops.at((stops.indexOf(control) + direction) % stops.length) : undefined;
}
