import { screen } from '@testing-library/react-native';

export function listChildViews(view) {
  return (view.children ?? []).filter((child) => typeof child !== 'string');
}

/** Lists `root` and its descendants as plain objects, which are far quicker to read than test instances. */
export function listViews(root = screen.toJSON() ?? []) {
  return [root].flat().flatMap((view) => [view, ...listViews(listChildViews(view))]);
}

export function reportHeight(view, height) {
  view.props.onLayout?.({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } });
}
