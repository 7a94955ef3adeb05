import { conversationTitleField } from '@atrium/domain/chat/rows';
import type { ReactNode } from 'react';

import { SwitchRow } from '#ui/switch-row.tsx';
import { TextField } from '#ui/text-field.tsx';

import { t } from '../translations.ts';

export interface GroupSettings {
  readonly title: string;
  readonly isOpen: boolean;
}

export function isNameMissing({ title, isOpen }: GroupSettings): boolean {
  return isOpen && title.trim() === '';
}

export function GroupFields({
  value,
  onChange,
}: {
  value: GroupSettings;
  onChange: (value: GroupSettings) => void;
}): ReactNode {
  return (
    <>
      <TextField
        label={t(value.isOpen ? 'openGroupName' : 'groupName')}
        error={isNameMissing(value) ? t('openGroupNeedsName') : undefined}
        maxLength={conversationTitleField.maxLength ?? undefined}
        value={value.title}
        onChangeText={(title) => onChange({ ...value, title })}
      />
      <SwitchRow
        label={t('openGroup')}
        hint={t('openGroupHint')}
        isOn={value.isOpen}
        onChange={(isOpen) => onChange({ ...value, isOpen })}
      />
    </>
  );
}
