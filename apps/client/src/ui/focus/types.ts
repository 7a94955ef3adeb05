import type { View } from 'react-native';

export type Direction = 1 | -1;

/** Keyboard navigation for browsers. Phones leave it to the operating system. */
export interface FocusManager {
  /** Adds the keys of each role, tooltips and the recovery of a lost focus. Returns the function that undoes it. */
  readonly enhanceControls: () => () => void;
  /** Returns a function that gives the focus back to the element that has it now, if no other has taken it. */
  readonly captureFocus: () => () => void;
  /** Moves the focus to the start of `view`, unless the person is typing or using the mouse. */
  readonly moveKeyboardFocus: (view: View | null) => void;
  readonly focusAdjacentPane: (direction: Direction) => void;
  /** Opens the neighbour of the selected row, or the first row if none is selected. */
  readonly openAdjacentRow: (direction: Direction) => void;
}
