import type { Direction } from './types.ts';

const GROUP_SELECTOR = '[role=menu], [role=tablist], [role=radiogroup], nav';

/** Leaves out the screens of other modules, which stay mounted. */
export function listVisibleElements(root: ParentNode, selector: string): HTMLElement[] {
  return Array.from(root.querySelectorAll<HTMLElement>(selector)).filter(
    (element) => element.offsetParent !== null && !element.closest('[aria-hidden=true]'),
  );
}

export function findScrollParent({ parentElement }: Element): Element | null {
  if (!parentElement || /auto|scroll/.test(getComputedStyle(parentElement).overflowY)) return parentElement;
  return findScrollParent(parentElement);
}

/** A virtualised list reuses its containers, so the document's order is not the visual one. */
export function comparePositions(left: Element, right: Element): number {
  return Math.round(left.getBoundingClientRect().top - right.getBoundingClientRect().top);
}

/** The elements with the role of `element` in its menu or list, from top to bottom. */
export function listPeers(element: HTMLElement): HTMLElement[] {
  const group = element.closest(GROUP_SELECTOR) ?? findScrollParent(element);
  return group ? listVisibleElements(group, `[role=${element.role}]`).sort(comparePositions) : [];
}

export function findAdjacentPeer(element: HTMLElement, direction: Direction): HTMLElement | undefined {
  const peers = listPeers(element);
  return peers[peers.indexOf(element) + direction];
}

export function focusElement(element: HTMLElement | undefined): void {
  element?.focus({ preventScroll: true });
  element?.scrollIntoView({ block: 'nearest' });
}
