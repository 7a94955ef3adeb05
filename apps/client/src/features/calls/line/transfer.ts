import { requestTrack } from '#platform/media/capture.ts';
import type { CallState, TransferMode } from '#ports/phone.ts';
import { showToast } from '#ui/toast.tsx';

import { t } from '../translations.ts';
import { type CallServices, watchCallPhases, reportCallEnd } from './call-actions.ts';
import { useLineStore } from './line-store.ts';

export function cancelTransfer(): void {
  const { call, consultation } = useLineStore.getState();
  useLineStore.setState({ consultation: undefined, isCompletingTransfer: false });
  consultation?.hangUp();
  call?.setHeld(false);
}

export function completeTransfer(): void {
  const { call, consultation, isCompletingTransfer } = useLineStore.getState();
  if (!call || !consultation || isCompletingTransfer) return;

  useLineStore.setState({ isCompletingTransfer: true });
  call.transferTo(consultation).catch(() => {
    cancelTransfer();
    showToast({ message: t('transferFailed') });
  });
}

/** A carrier can signal ringing and then busy, so a transfer to an external number waits for the answer. */
function canCompleteTransfer(number: string, { phase }: CallState): boolean {
  return phase === 'active' || (phase === 'ringing' && !number.startsWith('+'));
}

/** Even a direct transfer calls the target first: after a blind REFER, a busy target would lose the caller. */
export async function startTransfer(
  services: CallServices,
  number: string,
  mode: TransferMode,
): Promise<void> {
  const microphone = await requestTrack(services.ports, 'microphone');
  if (!microphone) return;

  const { line, call, consultation: otherConsultation } = useLineStore.getState();
  if (!line || !call || otherConsultation) return services.ports.media.releaseTrack(microphone);

  call.setHeld(true);
  const consultation = line.placeCall(number, microphone, mode);
  useLineStore.setState({ consultation });

  watchCallPhases(services, consultation, (state) => {
    const current = useLineStore.getState();
    if (current.consultation !== consultation || current.isCompletingTransfer) return;
    if (mode === 'direct' && canCompleteTransfer(number, state)) completeTransfer();
    if (state.phase !== 'ended') return;

    cancelTransfer();
    if (state.endReason === 'busy') showToast({ message: t('targetBusy') });
    else reportCallEnd(services, state);
  });
}
