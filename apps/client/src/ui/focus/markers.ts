// Props that describe the layout to the browser's focus manager. Phones ignore them.

/** A pane keeps the keyboard focus when the focused control is removed from it. */
export const PANE_PROPS = { dataSet: { pane: '' } };

/** For a view that covers the app and is not a modal. The focus stays inside it. */
export const LAYER_PROPS = { dataSet: { layer: '' } };

/** The arrow keys move between sibling rows, and Tab visits only one of them. */
export const ROW_PROPS = { dataSet: { listRow: '' } };
