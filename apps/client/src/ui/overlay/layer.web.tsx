import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import {
  findKeyboardControl,
  findTopLayer,
  focusElement,
  listVisibleElements,
} from '../focus/elements.web.ts';
import type { LayerProps } from './types.ts';

/** `Modal` focuses the first control, which is a dialog's Close button. */
function focusFirstField(): void {
  const layer = findTopLayer();
  if (layer && findKeyboardControl() === listVisibleElements(layer, 'button')[0]) {
    focusElement(listVisibleElements(layer, 'input, textarea')[0]);
  }
}

export function Layer({ label, onClose, children }: LayerProps): ReactNode {
  return (
    <Modal
      transparent
      aria-label={label}
      animationType="none"
      onShow={() => requestAnimationFrame(focusFirstField)}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
