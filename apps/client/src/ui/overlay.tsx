import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { focusManager } from './focus-manager.ts';
import { KeyboardAvoidingArea } from './keyboard.ts';
import { Layer } from './overlay/layer';
import { useTheme } from './theme.tsx';
import { ToastHost } from './toast.tsx';

interface OverlayProps extends Pick<ViewProps, 'style' | 'children'> {
  label: string;
  hasScrim?: boolean;
  /** Called for Escape, Android's back button and a press outside. */
  onClose: () => void;
}

let shownOverlayCount = 0;

function countOverlay(): () => void {
  shownOverlayCount += 1;
  return () => void (shownOverlayCount -= 1);
}

/** A layer over the whole window that holds the keyboard focus. */
export function Overlay({ label, hasScrim = true, onClose, style, children }: OverlayProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // `Modal` misses the opener when a field inside it has `autoFocus`.
  const [restoreFocus] = useState(focusManager.captureFocus);
  useEffect(() => restoreFocus, [restoreFocus]);
  // A link or a notification can open another screen, while this one stays mounted.
  const isShown = useIsFocused();
  useEffect(() => (isShown ? countOverlay() : undefined), [isShown]);
  if (!isShown) return null;

  return (
    <Layer label={label} onClose={onClose}>
      <KeyboardAvoidingArea
        coverableHeight={insets.bottom}
        style={[styles.layer, { paddingLeft: insets.left, paddingRight: insets.right }, style]}
      >
        {children}
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={[StyleSheet.absoluteFill, styles.backdrop, hasScrim && { backgroundColor: colors.scrim }]}
          onPress={onClose}
        />
      </KeyboardAvoidingArea>
    </Layer>
  );
}

/** Renders `children` in place or, if an overlay is open when it mounts, at the bottom of another above that one. */
export function AboveOverlays({
  children,
  ...props
}: Pick<OverlayProps, 'label' | 'onClose' | 'children'>): ReactNode {
  const [isCovered] = useState(() => shownOverlayCount > 0);
  const insets = useSafeAreaInsets();
  if (!isCovered) return children;

  return (
    <Overlay {...props} hasScrim={false}>
      {/* It takes the focus, so that a key that was meant for the lower overlay presses no button. */}
      <View tabIndex={-1} style={[styles.raised, { paddingBottom: insets.bottom }]}>
        {children}
      </View>
      <ToastHost />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
  raised: {
    flex: 1,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // It comes after the content, so that the focus enters the content first.
  backdrop: { zIndex: -1, cursor: 'auto' },
});
