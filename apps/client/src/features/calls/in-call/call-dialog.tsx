import { type ReactNode, useState } from 'react';

import { useHotkeys } from '#platform/hotkeys/use-hotkeys.ts';
import { DeviceDialog } from '#platform/media/device-dialog.tsx';
import type { CaptureKind } from '#ports/media.ts';
import type { PhoneCall } from '#ports/phone.ts';
import { Dialog } from '#ui/dialog.tsx';
import { SearchField } from '#ui/search-field.tsx';
import { Column } from '#ui/stack.tsx';
import { SwitchRow } from '#ui/switch-row.tsx';
import { Text } from '#ui/text.tsx';
import { GUTTER } from '#ui/tokens.ts';

import { Keypad, KEYS } from '../dialer/keypad.tsx';
import { TargetList } from '../dialer/target-list.tsx';
import { startInput } from '../line/call-actions.ts';
import { inviteParticipant } from '../line/conference.ts';
import { startTransfer } from '../line/transfer.ts';
import { t } from '../translations.ts';
import { useCallServices } from '../use-call-services.ts';

export type CallDialogName = 'keypad' | 'transfer' | 'add' | 'devices';

interface CallDialogProps {
  name: CallDialogName;
  call: PhoneCall;
  onClose: () => void;
}

function DtmfDialog({ call, onClose }: CallDialogProps): ReactNode {
  const [sentDigits, setSentDigits] = useState('');

  function sendDigit(digit: string): void {
    call.sendDtmf(digit);
    setSentDigits((digits) => digits + digit);
  }

  useHotkeys(
    KEYS.map(([key]) => ({ keys: [key], label: key, run: () => sendDigit(key) })),
    'call',
  );

  return (
    <Dialog title={t('keypad')} onClose={onClose}>
      <Column align="center">
        <Text variant="title" numberOfLines={1} ellipsizeMode="head">
          {sentDigits || '\u00A0'}
        </Text>
      </Column>
      <Keypad onKey={sendDigit} />
    </Dialog>
  );
}

function TargetDialog({ name, onClose }: CallDialogProps): ReactNode {
  const services = useCallServices();
  const [query, setQuery] = useState('');
  const [isAttended, setIsAttended] = useState(false);
  const isTransfer = name === 'transfer';

  function selectTarget(number: string): void {
    onClose();
    if (isTransfer) void startTransfer(services, number, isAttended ? 'attended' : 'direct');
    else inviteParticipant(services.client, number);
  }

  return (
    <Dialog title={t(isTransfer ? 'transferTitle' : 'addTitle')} layout="list" onClose={onClose}>
      <Column gap={8} padding={GUTTER}>
        <SearchField label={t('numberOrName')} value={query} onChangeText={setQuery} />
        {isTransfer && <SwitchRow label={t('consultFirst')} isOn={isAttended} onChange={setIsAttended} />}
      </Column>
      <TargetList query={query} onSelect={selectTarget} />
    </Dialog>
  );
}

export function CallDialog(props: CallDialogProps): ReactNode {
  const { name, call, onClose } = props;
  const services = useCallServices();

  function switchInput(kind: CaptureKind): void {
    if (kind === 'microphone' || call.store.getState().localVideo) void startInput(services, call, kind);
  }

  if (name === 'devices') return <DeviceDialog onInputChange={switchInput} onClose={onClose} />;
  return name === 'keypad' ? <DtmfDialog {...props} /> : <TargetDialog {...props} />;
}
