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
  readonly isHandingOver?: boolean;
  readonly isMinimised?: boolean;
}

/** It lives outside React, so that a call goes on across screens and without any. */
export const useLineStore = create<LineState>(() => ({ status: 'connecting' }));
