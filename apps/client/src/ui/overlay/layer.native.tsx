import { type ReactNode, useEffect, useState } from 'react';
import { Animated, Keyboard, Modal, Platform, StyleSheet, useAnimatedValue } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { ToastHost } from '../toast.tsx';
import { openIosLayer, type Presentation } from './ios-presentation.ts';
import type { LayerProps } from './types.ts';

const FADE_DURATION_MS = 150;

function LayerContent({ onClose, children }: LayerProps): ReactNode {
  const opacity = useAnimatedValue(0);
  useEffect(() => {
    Animated.timing(opacity, { toValue: 1, duration: FADE_DURATION_MS, useNativeDriver: true }).start();
  }, [opacity]);

  return (
    <Animated.View
      style={[styles.content, { opacity }]}
      // Touches bubble through the React tree, and would otherwise press the row that renders the layer.
      onStartShouldSetResponder={() => true}
      onAccessibilityEscape={onClose}
    >
      {children}
      <ToastHost />
    </Animated.View>
  );
}

function ModalLayer(props: LayerProps): ReactNode {
  // On Android, `autoFocus` opens no keyboard before the modal's window is shown.
  const [isShown, setIsShown] = useState(false);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      supportedOrientations={['portrait', 'landscape']}
      onShow={() => setIsShown(true)}
      onRequestClose={props.onClose}
    >
      {isShown && <LayerContent {...props} />}
    </Modal>
  );
}

function IosLayer(props: LayerProps): ReactNode {
  const [presentation, setPresentation] = useState<Presentation>();
  useEffect(() => openIosLayer(setPresentation), []);
  if (!presentation) return null;
  if (presentation === 'modal') return <ModalLayer {...props} />;

  // It also covers the system's pickers, which is why the first layer is a modal.
  return (
    <FullWindowOverlay>
      <LayerContent {...props} />
    </FullWindowOverlay>
  );
}

export function Layer(props: LayerProps): ReactNode {
  useEffect(() => Keyboard.dismiss(), []);
  return Platform.OS === 'ios' ? <IosLayer {...props} /> : <ModalLayer {...props} />;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
