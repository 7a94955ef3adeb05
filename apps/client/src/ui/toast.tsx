import { type ReactNode, useEffect, useId } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { Button } from './button.tsx';
import { Row } from './stack.tsx';
import { Text } from './text.tsx';
import { createStyleHook } from './theme.tsx';
import { GUTTER, OVERLAY_SHADOW } from './tokens.ts';

const VISIBLE_MS = 7000;

/** Below the header. At the bottom, the keyboard would cover it. */
const TOP_OFFSET = 60;

interface Toast {
  readonly message: string;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

const useToastStore = create<{ toast?: Toast; hostIds: readonly string[] }>(() => ({ hostIds: [] }));

/** Shows a short notice, in place of any earlier one. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function hideToast(): void {
  useToastStore.setState({ toast: undefined });
}

/** The action of the visible toast. Running it also hides the toast. */
export function useToastAction(): Toast['action'] {
  const action = useToastStore((state) => state.toast?.action);

  function runAction(): void {
    hideToast();
    action?.onPress();
  }

  return action && { label: action.label, onPress: runAction };
}

function registerHost(hostId: string): () => void {
  useToastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () => useToastStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
}

/** A native modal covers the app's own host, so each has another. The one that mounted last shows the toast. */
export function ToastHost(): ReactNode {
  const hostId = useId();
  const toast = useToastStore((state) => (state.hostIds.at(-1) === hostId ? state.toast : undefined));
  const action = useToastAction();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => registerHost(hostId), [hostId]);
  useEffect(() => {
    const timer = toast && setTimeout(hideToast, VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.host, { top: insets.top + TOP_OFFSET }]}>
      {toast && (
        <Row gap={8} style={styles.toast}>
          <Text variant="label" style={styles.message}>
            {toast.message}
          </Text>
          {action && <Button variant="link" {...action} />}
        </Row>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ cardStyle }) => ({
  host: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    ...cardStyle,
    maxWidth: 480,
    paddingHorizontal: 8,
    boxShadow: OVERLAY_SHADOW,
  },
  message: { flexShrink: 1, paddingHorizontal: 8, paddingVertical: 12 },
}));
