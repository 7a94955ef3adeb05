import {
  findPane,
  findPaneStart,
  findTopLayer,
  focusElement,
  isVisible,
  listControls,
  listVisibleElements,
} from './elements.web.ts';

/** Leaves out other modules' panes by selector, since `isVisible` would force a layout on each focus event. */
const CURRENT_PANE_SELECTOR = 'main [data-pane]:not([inert] *, [aria-hidden=true] *)';
const OBSERVER_OPTIONS = {
  subtree: true,
  childList: true,
  attributeFilter: ['disabled', 'inert', 'aria-hidden'],
};

/** Where a control was when it got the focus, since a removed element has no parent. */
interface FocusRecord {
  readonly element: HTMLElement;
  readonly pane: HTMLElement | null;
  /** Among the module's panes, or -1 outside them. */
  readonly paneIndex: number;
  readonly neighbours: readonly Element[];
}

/** The siblings and ancestors of `element`, and the siblings of those, nearest first. */
function listNeighbours(element: Element, pane: Element | null): Element[] {
  const { nextElementSibling, previousElementSibling, parentElement } = element;
  if (element === pane || !parentElement) return [];

  const siblings = [nextElementSibling, previousElementSibling].filter((sibling) => sibling !== null);
  return [...siblings, parentElement, ...listNeighbours(parentElement, pane)];
}

function createRecord(element: HTMLElement): FocusRecord {
  const pane = findPane(element);
  const panes = document.querySelectorAll(CURRENT_PANE_SELECTOR);
  const paneIndex = Array.from(panes).findIndex((other) => other === pane);
  return { element, pane, paneIndex, neighbours: listNeighbours(element, pane) };
}

function isReachable(element: Element): boolean {
  return isVisible(element) && (findTopLayer() ?? document).contains(element);
}

function canFocus(element: HTMLElement): boolean {
  return isReachable(element) && !element.matches(':disabled');
}

/** Focuses the control, or its copy after a move such as a card's, or else the control nearest to it. */
function restoreInPane(pane: HTMLElement, { element, neighbours }: FocusRecord): void {
  if (canFocus(element)) return focusElement(element);

  const copies = listControls(pane).filter(({ ariaLabel }) => ariaLabel === element.ariaLabel);
  if (element.ariaLabel && copies.length === 1) return focusElement(copies[0]);

  const controls = neighbours.map(listControls).find(({ length }) => length > 0) ?? [];
  const control = controls.find(({ role }) => role === element.role) ?? controls[0];
  // Scrolling a list also removes rows, and must not be undone.
  focusElement(control ?? findPaneStart(pane), { preventScroll: true });
}

/** After its pane has closed, the focus goes to the pane in the same position, or to the one that had it before. */
function restoreFocus(lostRecord: FocusRecord, records: readonly FocusRecord[]): void {
  const layer = findTopLayer();
  const panes = layer ? [layer] : listVisibleElements(document, CURRENT_PANE_SELECTOR);
  const candidates = [
    lostRecord.pane,
    panes[lostRecord.paneIndex],
    ...records.map(({ pane }) => pane),
    panes[0],
  ];
  const targetPane = candidates.find((pane) => pane && isReachable(pane));
  if (!targetPane) return;

  const record = records.find(({ pane }) => pane === targetPane);
  if (record) restoreInPane(targetPane, record);
  // A modal places its first focus itself.
  else if (targetPane.ariaModal !== 'true') focusElement(findPaneStart(targetPane));
}

/**
 * A browser drops the focus when its control is removed, hidden or disabled. This puts it nearby instead,
 * from a key press until the next use of the mouse.
 */
export function recoverLostFocus(signal: AbortSignal): void {
  const options = { capture: true, passive: true, signal };
  const observer = new MutationObserver(scheduleCheck);
  /** The latest record of each pane, newest first. */
  let records: FocusRecord[] = [];
  let isLost = false;
  let frameId = 0;

  function recordFocus({ target }: FocusEvent): void {
    if (!(target instanceof HTMLElement)) return;

    const record = createRecord(target);
    records = [record, ...records.filter(({ pane }) => pane !== record.pane && pane?.isConnected)];
    isLost = false;
  }

  function checkFocus(): void {
    const [record] = records;
    // A frame takes the focus without an event.
    if (!record || document.activeElement instanceof HTMLIFrameElement) return;

    isLost ||= !canFocus(record.element);
    const isBusy = record.element.ariaBusy === 'true' && isVisible(record.element);
    if (isLost && !isBusy) restoreFocus(record, records);
  }

  // Deferred, so that a component can place the focus itself first.
  function scheduleCheck(): void {
    cancelAnimationFrame(frameId);
    frameId = requestAnimationFrame(checkFocus);
  }

  const stopObserving = (): void => observer.disconnect();
  document.addEventListener('focusin', recordFocus, options);
  document.addEventListener('keydown', () => observer.observe(document.body, OBSERVER_OPTIONS), options);
  document.addEventListener('pointerdown', stopObserving, options);
  document.addEventListener('wheel', stopObserving, options);
  signal.addEventListener('abort', stopObserving);
}
