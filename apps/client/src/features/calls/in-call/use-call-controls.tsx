import Grip from '@lucide/icons/icons/grip';
import MicOff from '@lucide/icons/icons/mic-off';
import Pause from '@lucide/icons/icons/pause';
import Phone from '@lucide/icons/icons/phone';
import PhoneForwarded from '@lucide/icons/icons/phone-forwarded';
import PhoneOff from '@lucide/icons/icons/phone-off';
import UserPlus from '@lucide/icons/icons/user-plus';
import Video from '@lucide/icons/icons/video';
import Volume2 from '@lucide/icons/icons/volume-2';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import type { PhoneCall } from '#ports/phone.ts';
import type { CallControlProps } from '#ui/call-control.tsx';

import { answerCall, declineCall, startInput } from '../line/call-actions.ts';
import { useLineStore } from '../line/line-store.ts';
import { cancelTransfer, completeTransfer } from '../line/transfer.ts';
import { t } from '../translations.ts';
import { useCallServices } from '../use-call-services.ts';
import { CallDialog, type CallDialogName } from './call-dialog.tsx';
import { useSpeakerControl } from './use-speaker-control.ts';

/** The buttons that the call screen and the call bar both show, and the dialog that one of them opened. */
export function useCallControls(call: PhoneCall): { controls: CallControlProps[]; dialog: ReactNode } {
  const services = useCallServices();
  const { phase, isMuted, isHeld, localVideo } = useStore(call.store);
  const { consultation } = useLineStore();
  const speakerControl = useSpeakerControl(services.ports.nativeCalls);
  const [dialogName, setDialogName] = useState<CallDialogName>();
  const isDisabled = phase !== 'active';

  function toggleVideo(): void {
    if (localVideo) call.setCamera(undefined);
    else void startInput(services, call, 'camera');
  }

  const incomingControls: CallControlProps[] = [
    { label: t('decline'), icon: PhoneOff, variant: 'hangUp', onPress: () => declineCall(services, call) },
    { label: t('answer'), icon: Phone, variant: 'answer', onPress: () => answerCall(services, call) },
  ];
  const audioControls: CallControlProps[] = [
    { label: t('mute'), icon: MicOff, isOn: isMuted, onPress: () => call.setMuted(!isMuted) },
    speakerControl ?? { label: t('devices'), icon: Volume2, onPress: () => setDialogName('devices') },
    { label: t('keypad'), icon: Grip, isDisabled, onPress: () => setDialogName('keypad') },
  ];
  const consultationControls: CallControlProps[] = [
    {
      label: t('completeTransfer'),
      icon: PhoneForwarded,
      variant: 'answer',
      isDisabled,
      onPress: completeTransfer,
    },
    { label: t('cancelTransfer'), icon: PhoneOff, variant: 'hangUp', onPress: cancelTransfer },
  ];
  const mainControls: CallControlProps[] = [
    { label: t('hold'), icon: Pause, isOn: isHeld, isDisabled, onPress: () => call.setHeld(!isHeld) },
    { label: t('transfer'), icon: PhoneForwarded, isDisabled, onPress: () => setDialogName('transfer') },
    {
      label: t('add'),
      icon: UserPlus,
      isDisabled: isDisabled || isHeld,
      onPress: () => setDialogName('add'),
    },
    { label: t('video'), icon: Video, isOn: localVideo !== undefined, isDisabled, onPress: toggleVideo },
    { label: t('hangUp'), icon: PhoneOff, variant: 'hangUp', onPress: () => call.hangUp() },
  ];
  const ongoingControls = [
    ...audioControls,
    ...(call === consultation ? consultationControls : mainControls),
  ];

  return {
    controls: phase === 'incoming' ? incomingControls : ongoingControls,
    dialog: dialogName && (
      <CallDialog name={dialogName} call={call} onClose={() => setDialogName(undefined)} />
    ),
  };
}
