/** What a phone requires of a view tree, and a browser does not show. */
import { sum } from 'es-toolkit';
import { StyleSheet } from 'react-native';

import { listChildViews, listViews } from './views.ts';

const MIN_TARGET_SIZE = 44;

function getStyle(view) {
  return StyleSheet.flatten(view.props.style) ?? {};
}

function getLabel(node) {
  if (typeof node === 'string') return node;
  return (
    node.props.accessibilityLabel ?? node.props['aria-label'] ?? (node.children ?? []).map(getLabel).join('')
  );
}

function isControl({ props }) {
  return props.onClick !== undefined && props.accessible !== false && !props['aria-hidden'];
}

/** Jest has no layout engine, so this adds up the styles, with one line for each text. */
function estimateHeight(view) {
  const style = getStyle(view);
  if (typeof style.height === 'number') return style.height;
  // The parent sizes an image, and an event in the calendar's grid.
  if (style.aspectRatio || (style.flexGrow && !style.minHeight)) return Infinity;

  const childHeights = view.type === 'Text' ? [style.lineHeight] : listChildViews(view).map(estimateHeight);
  const contentHeight = style.flexDirection === 'row' ? Math.max(0, ...childHeights) : sum(childHeights);
  return Math.max(style.minHeight ?? 0, contentHeight + 2 * (style.paddingVertical ?? style.padding ?? 0));
}

function estimateTargetHeight(view) {
  const { hitSlop = 0 } = view.props;
  return estimateHeight(view) + (typeof hitSlop === 'number' ? 2 * hitSlop : hitSlop.top + hitSlop.bottom);
}

function hasFullyScalingText(view) {
  return listChildViews(view).some(
    ({ type, props }) =>
      type === 'Text' && props.allowFontScaling !== false && props.maxFontSizeMultiplier > 1.3,
  );
}

const FAULT_DETECTORS = {
  'text outside <Text>': (view) =>
    view.type !== 'Text' && view.children?.some((child) => typeof child === 'string'),
  'no label': (view) => (isControl(view) || view.type === 'TextInput') && getLabel(view) === '',
  'a switch without accessibilityLabel': ({ props }) =>
    props.accessibilityRole === 'switch' && !props.accessibilityLabel,
  'a target under 44 points': (view) => isControl(view) && estimateTargetHeight(view) < MIN_TARGET_SIZE,
  'a fixed height that clips large text': (view) =>
    typeof getStyle(view).height === 'number' && hasFullyScalingText(view),
  'a tap would only close the keyboard': ({ type, props }) =>
    type === 'RCTScrollView' && !props.keyboardShouldPersistTaps,
};

function listFaults(view) {
  return Object.entries(FAULT_DETECTORS)
    .filter(([, hasFault]) => hasFault(view))
    .map(([fault]) => `${fault}: ${view.type} "${getLabel(view)}"`);
}

export function verifyScreen() {
  expect(listViews().flatMap(listFaults)).toEqual([]);
}
