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

import { useHotkeys } from '#platform/hotkeys/use-hotkeys.ts';
import type { PhoneCall } from '#ports/phone.ts';
import type { CallControlProps } from '#ui/call-control.tsx';

import { answerCall, declineCall, startInput } from '../line/call-actions.ts';
import { useLineStore } from '../line/line-store.ts';
import { cancelTransfer, completeTransfer } from '../line/transfer.ts';
import { t } from '../translations.ts';
import { useCallServices } from '../use-call-services.ts';
import { CallDialog, type CallDialogName } from './call-dialog.tsx';
import { useSpeakerControl } from './use-speaker-control.ts';

type Control = CallControlProps & { hotkey?: string };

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

  const incomingControls: Control[] = [
    {
      label: t('decline'),
      hotkey: 'F8',
      icon: PhoneOff,
      variant: 'hangUp',
      onPress: () => declineCall(services, call),
    },
    {
      label: t('answer'),
      hotkey: 'F2',
      icon: Phone,
      variant: 'answer',
      onPress: () => answerCall(services, call),
    },
  ];
  const audioControls: Control[] = [
    { label: t('mute'), hotkey: 'F4', icon: MicOff, isOn: isMuted, onPress: () => call.setMuted(!isMuted) },
    speakerControl ?? { label: t('devices'), icon: Volume2, onPress: () => setDialogName('devices') },
    { label: t('keypad'), icon: Grip, isDisabled, onPress: () => setDialogName('keypad') },
  ];
  const consultationControls: Control[] = [
    {
      label: t('completeTransfer'),
      icon: PhoneForwarded,
      variant: 'answer',
      isDisabled,
      onPress: completeTransfer,
    },
    { label: t('cancelTransfer'), icon: PhoneOff, variant: 'hangUp', onPress: cancelTransfer },
  ];
  const mainControls: Control[] = [
    { label: t('hold'), icon: Pause, isOn: isHeld, isDisabled, onPress: () => call.setHeld(!isHeld) },
    { label: t('transfer'), icon: PhoneForwarded, isDisabled, onPress: () => setDialogName('transfer') },
    {
      label: t('add'),
      icon: UserPlus,
      isDisabled: isDisabled || isHeld,
      onPress: () => setDialogName('add'),
    },
    { label: t('video'), icon: Video, isOn: localVideo !== undefined, isDisabled, onPress: toggleVideo },
    { label: t('hangUp'), hotkey: 'F8', icon: PhoneOff, variant: 'hangUp', onPress: () => call.hangUp() },
  ];
  const ongoingControls = [
    ...audioControls,
    ...(call === consultation ? consultationControls : mainControls),
  ];
  const controls = phase === 'incoming' ? incomingControls : ongoingControls;
  useHotkeys(
    controls.map(
      ({ hotkey, label, onPress }) => hotkey !== undefined && { keys: [hotkey], label, run: onPress },
    ),
    'call',
  );

  return {
    controls,
    dialog: dialogName && (
      <CallDialog name={dialogName} call={call} onClose={() => setDialogName(undefined)} />
    ),
  };
}
