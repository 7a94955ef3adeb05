import { create } from 'zustand';

import type { Line, PhoneCall, RegistrationStatus } from '#ports/phone.ts';

export type LineStatus = RegistrationStatus | 'unassigned' | 'notConfigured';

interface LineState {
  readonly status: LineStatus;
  readonly line?: Line;
  readonly isVideoEnabled?: boolean;
  readonly call?: PhoneCall;
  /** The call to the target of a transfer, while `call` is on hold. */
  readonly consultation?: PhoneCall;
  /** The PBX is joining `call` and `consultation`. */
  readonly isCompletingTransfer?: boolean;
  readonly isMinimised?: boolean;
}

/** The store is outside React, so that a call continues across navigation and with no screen mounted. */
export const useLineStore = create<LineState>(() => ({ status: 'connecting' }));

export function minimiseCall(): void {
  useLineStore.setState({ isMinimised: true });
}
