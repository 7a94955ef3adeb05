import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import type { LayerProps } from './types.ts';

export function Layer({ label, onClose, children }: LayerProps): ReactNode {
  return (
    <Modal transparent aria-label={label} animationType="none" onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
