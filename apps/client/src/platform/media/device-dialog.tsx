import { type ReactNode, useEffect, useState } from 'react';

import type { CaptureKind, DeviceKind, MediaDevice } from '#ports/media.ts';
import { Dialog } from '#ui/dialog.tsx';
import { SelectField } from '#ui/select-field.tsx';

import { useAppServices } from '../app.ts';
import { showError } from '../errors.ts';
import { getDevicePreferenceKey } from './capture.ts';
import { t } from './translations.ts';

const DEVICE_KINDS = ['microphone', 'speaker', 'camera'] as const;

interface DeviceDialogProps {
  /** Called after another input was chosen. `requestTrack` then captures from it. */
  onInputChange: (kind: CaptureKind) => void;
  onClose: () => void;
}

interface DeviceFieldProps extends Pick<DeviceDialogProps, 'onInputChange'> {
  kind: DeviceKind;
  devices: readonly MediaDevice[];
}

function DeviceField({ kind, devices, onInputChange }: DeviceFieldProps): ReactNode {
  const { media, preferences } = useAppServices().ports;
  const [chosenId, setChosenId] = useState(preferences.getItem(getDevicePreferenceKey(kind)));
  const currentDevice = devices.find((device) => device.id === chosenId) ?? devices[0];

  function chooseDevice(deviceId: string): void {
    setChosenId(deviceId);
    preferences.setItem(getDevicePreferenceKey(kind), deviceId);
    if (kind === 'speaker') media.selectSpeaker?.(deviceId).catch(showError);
    else onInputChange(kind);
  }

  return (
    currentDevice && (
      <SelectField
        label={t(kind)}
        options={devices.map(({ id, label }) => ({ value: id, label: label || t('defaultDevice') }))}
        value={currentDevice.id}
        onChange={chooseDevice}
      />
    )
  );
}

export function DeviceDialog({ onInputChange, onClose }: DeviceDialogProps): ReactNode {
  const { media } = useAppServices().ports;
  const [devices, setDevices] = useState<readonly MediaDevice[]>([]);

  useEffect(() => void media.listDevices().then(setDevices, showError), [media]);

  return (
    <Dialog title={t('devices')} onClose={onClose}>
      {DEVICE_KINDS.map((kind) => (
        <DeviceField
          key={kind}
          kind={kind}
          devices={devices.filter((device) => device.kind === kind)}
          onInputChange={onInputChange}
        />
      ))}
    </Dialog>
  );
}
