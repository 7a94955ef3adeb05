import { findAdjacentPeer, focusElement } from './elements.web.ts';
import { recoverLostFocus } from './recovery.web.ts';
import {
  findAdjacentControlInRow,
  findAdjacentRowControl,
  findFirstRowControl,
  findListRow,
} from './rows.web.ts';
import { handleTabKey } from './tab-order.web.ts';
import type { Direction } from './types.ts';

type RoleKeys = Partial<Record<string, Direction | 'activate'>>;

const LIST_KEYS: RoleKeys = { ArrowDown: 1, ArrowUp: -1 };
const ARROW_KEYS: RoleKeys = { ...LIST_KEYS, ArrowRight: 1, ArrowLeft: -1 };

/** React Native Web handles Space only for buttons, and Enter for every role but `link`. */
const KEYS_BY_ROLE: Partial<Record<string, RoleKeys>> = {
  link: { ...LIST_KEYS, Enter: 'activate' },
  menuitem: { ...LIST_KEYS, ' ': 'activate' },
  checkbox: { ...LIST_KEYS, ' ': 'activate' },
  radio: { ...ARROW_KEYS, ' ': 'activate' },
  switch: { ' ': 'activate' },
  tab: { ArrowRight: 1, ArrowLeft: -1, ' ': 'activate' },
};

function handleRoleKey(event: KeyboardEvent): void {
  const { target, key, altKey, ctrlKey, metaKey } = event;
  if (
    !(target instanceof HTMLElement) ||
    target.matches('a[href], input, textarea, [role=slider]') ||
    altKey ||
    ctrlKey ||
    metaKey
  ) {
    return;
  }

  const row = findListRow(target);
  const hasArrowKeys = row !== null || target.closest('[role=toolbar], nav') !== null;
  const action = (hasArrowKeys ? ARROW_KEYS[key] : undefined) ?? KEYS_BY_ROLE[target.role ?? '']?.[key];
  if (action === undefined) return;

  event.preventDefault();
  event.stopPropagation();
  if (action === 'activate') target.click();
  else if (!row) focusElement(findAdjacentPeer(target, action));
  else if (key in LIST_KEYS) focusElement(findAdjacentRowControl(row, target, action));
  else focusElement(findAdjacentControlInRow(row, target, action));
}

/** The Down key moves from a search field to the first row of its results, unless the field selects them itself. */
function handleSearchKey(event: KeyboardEvent): void {
  const { target, key, altKey, isComposing } = event;
  if (key !== 'ArrowDown' || altKey || isComposing) return;
  if (!(target instanceof HTMLElement)) return;
  if (target.role !== 'searchbox' || target.ariaAutoComplete) return;

  const control = findFirstRowControl(target);
  if (control) event.preventDefault();
  focusElement(control);
}

/** React Native Web does not forward `title`. */
function addTooltip({ target }: PointerEvent): void {
  const button = target instanceof Element ? target.closest('button') : null;
  if (button?.ariaLabel && button.textContent === '') button.title = button.ariaLabel;
}

export function enhanceControls(): () => void {
  const subscription = new AbortController();
  const options = { capture: true, signal: subscription.signal };

  document.addEventListener('keydown', handleRoleKey, options);
  document.addEventListener('keydown', handleSearchKey, options);
  document.addEventListener('keydown', handleTabKey, options);
  document.addEventListener('pointerover', addTooltip, options);
  recoverLostFocus(subscription.signal);
  return () => subscription.abort();
}
