import {
  findTopLayer,
  focusElement,
  GROUP_SELECTOR,
  listControls,
  listElementsAfter,
} from './elements.web.ts';
import { findListRow } from './rows.web.ts';

const SELECTED_SELECTOR =
  '[aria-current]:not([aria-current=false]), [aria-selected=true], [role=radio][aria-checked=true]';

/** Controls with stops of their own, which only the browser knows. */
const COMPOUND_SELECTOR = 'input[type^=date], input[type=time], [controls]';

/** The set of controls that the arrow keys move through. A menu has nothing to leave it for. */
function findGroup(element: Element): Element | null {
  return findListRow(element)?.parentElement ?? element.closest(`:is(${GROUP_SELECTOR}):not([role=menu])`);
}

/** Tab enters a group at its selected item, leaves it after one item or row, and wraps around in a layer. */
export function handleTabKey(event: KeyboardEvent): void {
  const { target, key, shiftKey } = event;
  if (key !== 'Tab' || !(target instanceof HTMLElement)) return;
  if (target.matches(`body, ${COMPOUND_SELECTOR}`)) return;

  const layer = findTopLayer();
  const row = findListRow(target);
  const group = findGroup(target);
  const controls = listControls(layer ?? document.body);
  const remainingControls = listElementsAfter(controls, target, shiftKey ? -1 : 1);
  const nextControl =
    remainingControls.find((control) => row?.contains(control) || !group?.contains(control)) ??
    controls.at(shiftKey ? -1 : 0);
  const isLeavingPage = !layer && remainingControls.length === 0;
  if (!nextControl || isLeavingPage) return;

  const nextGroup = findGroup(nextControl);
  const enteredControls = nextGroup && nextGroup !== group ? listControls(nextGroup) : [];
  const stop = enteredControls.find((control) => control.matches(SELECTED_SELECTOR)) ?? nextControl;
  // The browser also selects an input's text, and stops at a scrollable area.
  if (stop === remainingControls[0]) return;

  event.preventDefault();
  focusElement(stop);
}
