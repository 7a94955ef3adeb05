import { setForwardRule } from '@atrium/domain/calls/commands';
import { FORWARD_MODES, type ForwardRule } from '@atrium/domain/calls/rows';
import { type ReactNode, useState } from 'react';

import { useClient } from '#platform/data/client.ts';
import { describeError } from '#platform/errors.ts';
import { useAddressOwner } from '#platform/people/address-lookup.ts';
import { Button } from '#ui/button.tsx';
import { Dialog } from '#ui/dialog.tsx';
import { SelectField } from '#ui/select-field.tsx';
import { SwitchRow } from '#ui/switch-row.tsx';
import { TextField } from '#ui/text-field.tsx';

import { usePhoneNumbers } from './phone-numbers.ts';
import { t } from './translations.ts';

interface ForwardingDialogProps {
  rule: ForwardRule | undefined;
  onClose: () => void;
}

export function ForwardingDialog({ rule, onClose }: ForwardingDialogProps): ReactNode {
  const client = useClient();
  const { parseNumber, formatNumber } = usePhoneNumbers();
  const [enabled, setEnabled] = useState(rule?.enabled ?? false);
  const [mode, setMode] = useState(rule?.mode ?? 'always');
  const storedTargetText = rule ? formatNumber(rule.target) : '';
  const [targetText, setTargetText] = useState(storedTargetText);
  const [error, setError] = useState<string>();
  const typedTarget = parseNumber(targetText);
  const targetOwner = useAddressOwner(typedTarget);

  function changeTarget(text: string): void {
    setTargetText(text);
    setEnabled(text !== '');
    setError(undefined);
  }

  function saveRule(): void {
    const target = enabled ? typedTarget : (typedTarget ?? rule?.target);
    if (!target) return enabled ? setError(t('invalidNumber')) : onClose();

    client
      .dispatch(setForwardRule, { enabled, target, mode })
      .then(onClose, (cause: unknown) => setError(describeError(cause)));
  }

  return (
    <Dialog
      title={t('forwarding')}
      hasUnsavedInput={targetText !== storedTargetText}
      onClose={onClose}
      footer={<Button variant="primary" label={t('save')} onPress={saveRule} />}
    >
      <SwitchRow label={t('forwardCalls')} hint={t('forwardHint')} isOn={enabled} onChange={setEnabled} />
      <TextField
        label={t('forwardTarget')}
        inputMode="tel"
        hint={targetOwner?.name}
        error={error}
        value={targetText}
        onChangeText={changeTarget}
        onSubmitEditing={saveRule}
      />
      <SelectField
        label={t('forwardMode')}
        options={FORWARD_MODES.map((value) => ({ value, label: t(value) }))}
        value={mode}
        onChange={setMode}
      />
    </Dialog>
  );
}
