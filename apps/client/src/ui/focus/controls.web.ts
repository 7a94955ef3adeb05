import { findAdjacentPeer, focusElement } from './elements.web.ts';
import type { Direction } from './types.ts';
import { findAdjacentRowControl, findAdjacentTabStop, findListRow } from './virtual-list.web.ts';

type RoleKeys = Partial<Record<string, Direction | 'activate'>>;

const LIST_KEYS: RoleKeys = { ArrowDown: 1, ArrowUp: -1 };

/** React Native Web handles Space only for buttons, and Enter for every role but `link`. */
const KEYS_BY_ROLE: Partial<Record<string, RoleKeys>> = {
  link: { ...LIST_KEYS, Enter: 'activate' },

  menuitem: { ...LIST_KEYS, ' ': 'activate' },
  checkbox: { ...LIST_KEYS, ' ': 'activate' },
  radio: { ...LIST_KEYS, ' ': 'activate' },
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

  const roleKeys = KEYS_BY_ROLE[target.role ?? ''];
  const isRowMove = key in LIST_KEYS && findListRow(target) !== null;
  const action = isRowMove ? LIST_KEYS[key] : roleKeys?.[key];
  if (action === undefined) return;

  event.preventDefault();
  event.stopPropagation();
  if (action === 'activate') target.click();
  else focusElement(isRowMove ? findAdjacentRowControl(target, action) : findAdjacentPeer(target, action));
}

function handleTabKey(event: KeyboardEvent): void {
  const { target, key, shiftKey } = event;
  if (key !== 'Tab' || !(target instanceof HTMLElement) || !findListRow(target)) return;

  const stop = findAdjacentTabStop(target, shiftKey ? -1 : 1);
  if (stop) event.preventDefault();
  focusElement(stop);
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
  document.addEventListener('keydown', handleTabKey, options);
  document.addEventListener('pointerover', addTooltip, options);
  return () => subscription.abort();
}
