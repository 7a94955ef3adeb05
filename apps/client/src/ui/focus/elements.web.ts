import type { Direction } from './types.ts';

const GROUP_SELECTOR = '[role=menu], [role=tablist], [role=radiogroup], nav';

/** Leaves out the screens of other modules, which stay mounted. */
export function listVisibleElements(root: ParentNode, selector: string): HTMLElement[] {
  return Array.from(root.querySelectorAll<HTMLElement>(selector)).filter(
    (element) => element.offsetParent !== null && !element.closest('[aria-hidden=true]'),
  );
}

function findScrollParent({ parentElement }: Element): Element | null {
  if (!parentElement || /auto|scroll/.test(getComputedStyle(parentElement).overflowY)) return parentElement;
  return findScrollParent(parentElement);
}

/** The adjacent element with the same role in the same menu or list. */
export function findAdjacentPeer(element: HTMLElement, direction: Direction): HTMLElement | undefined {
  const group = element.closest(GROUP_SELECTOR) ?? findScrollParent(element);
  const peers = group ? listVisibleElements(group, `[role=${element.role}]`) : [];
  return peers[peers.indexOf(element) + direction];
}

export function focusElement(element: HTMLElement | undefined): void {
  element?.focus({ preventScroll: true });
  element?.scrollIntoView({ block: 'nearest' });
}
