export type Direction = 1 | -1;

/** Keyboard navigation for browsers. Phones leave it to the operating system. */
export interface FocusManager {
  /** Gives every control the keys of its role, and icon buttons a tooltip. Returns the function that undoes it. */
  readonly enhanceControls: () => () => void;
  /** Returns a function that gives the focus back to the element that has it now, if no other has taken it. */
  readonly captureFocus: () => () => void;
  readonly focusAdjacentPane: (direction: Direction) => void;
  /** Opens the neighbour of the selected row, or the first row if none is selected. */
  readonly openAdjacentRow: (direction: Direction) => void;
}
