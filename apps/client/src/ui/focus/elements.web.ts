import type { Direction } from './types.ts';

export const GROUP_SELECTOR = '[role=menu], [role=tablist], [role=radiogroup], [role=toolbar], nav';
const LAYER_SELECTOR = '[aria-modal=true], [data-layer]';

const CONTROL_SELECTOR =
  ':is(a[href], button, input, textarea, iframe, [controls], [tabindex]):not([tabindex="-1"], :disabled)';

/** False also in the screens of other modules, which stay mounted. */
export function isVisible(element: Element): boolean {
  return element.getClientRects().length > 0 && !element.closest('[aria-hidden=true], [inert]');
}

export function listVisibleElements(root: ParentNode, selector: string): HTMLElement[] {
  return Array.from(root.querySelectorAll<HTMLElement>(selector)).filter(isVisible);
}

/** The stops of the Tab key, starting with `root` if it is one. */
export function listControls(root: Element): HTMLElement[] {
  const controls = listVisibleElements(root, CONTROL_SELECTOR);
  return root.matches(CONTROL_SELECTOR) && isVisible(root) ? [root as HTMLElement, ...controls] : controls;
}

/** The dialog or other layer that covers everything else. */
export function findTopLayer(): HTMLElement | undefined {
  return listVisibleElements(document, LAYER_SELECTOR).at(-1);
}

/** The pane or layer that holds `element`. */
export function findPane(element: Element): HTMLElement | null {
  return element.closest(`[data-pane], ${LAYER_SELECTOR}`);
}

/** A pane's heading or a layer's first field or menu item, or else `pane`, so that a stray key presses no button. */
export function findPaneStart(pane: HTMLElement): HTMLElement {
  const selector = pane.matches(LAYER_SELECTOR) ? 'input:enabled, textarea:enabled, [role=menuitem]' : 'h1';
  return listVisibleElements(pane, selector)[0] ?? pane;
}

/** The focused control, if a key put the focus there and it takes no text. */
export function findKeyboardControl(): Element | null {
  return document.querySelector(':focus-visible:not(input, textarea)');
}

function findScrollParent({ parentElement }: Element): Element | null {
  if (!parentElement || /auto|scroll/.test(getComputedStyle(parentElement).overflowY)) return parentElement;
  return findScrollParent(parentElement);
}

/** The adjacent control of a group such as a menu, which wraps around, or else of the same role in a list. */
export function findAdjacentPeer(element: HTMLElement, direction: Direction): HTMLElement | undefined {
  const group = element.closest(GROUP_SELECTOR);
  const peers = group
    ? listControls(group)
    : listVisibleElements(findScrollParent(element) ?? element, `[role=${element.role}]`);
  const index = peers.indexOf(element) + direction;
  return group ? peers.at(index % peers.length) : peers[index];
}

/** Those of `elements` that come after `origin` in `direction`, nearest first. */
export function listElementsAfter(
  elements: HTMLElement[],
  origin: Element,
  direction: Direction,
): HTMLElement[] {
  const position = direction === 1 ? Node.DOCUMENT_POSITION_FOLLOWING : Node.DOCUMENT_POSITION_PRECEDING;
  const matches = elements.filter((element) => origin.compareDocumentPosition(element) & position);
  return direction === 1 ? matches : matches.reverse();
}

/** Also focuses an element that is no control, such as a heading. */
export function focusElement(
  element: HTMLElement | null | undefined,
  { preventScroll }: FocusOptions = {},
): void {
  if (!element) return;

  if (element.tabIndex < 0 && !element.hasAttribute('tabindex')) element.tabIndex = -1;
  element.focus({ preventScroll: true });
  if (!preventScroll) element.scrollIntoView({ block: 'nearest' });
}
