import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import {
  findKeyboardControl,
  findPaneStart,
  findTopLayer,
  focusElement,
  listControls,
} from '../focus/elements.web.ts';
import type { LayerProps } from './types.ts';

/** `Modal` focuses the first control, which is a dialog's Close button. */
function focusFirstField(): void {
  const layer = findTopLayer();
  const control = findKeyboardControl();
  if (!layer || !control) return;

  const hasMovedOn = layer.contains(control) && control !== listControls(layer)[0];
  const start = findPaneStart(layer);
  if (!hasMovedOn && start !== layer) focusElement(start);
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
