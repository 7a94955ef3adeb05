import { type ReactNode, useState } from 'react';

import { useUserNames } from '#platform/people/directory.ts';
import { ColleaguesDialog } from '#platform/people/people-dialogs.tsx';
import { PickerField } from '#ui/select-field.tsx';

import { t } from '../translations.ts';

interface AttendeesFieldProps {
  userIds: string[];
  onChange: (userIds: string[]) => void;
}

export function AttendeesField({ userIds, onChange }: AttendeesFieldProps): ReactNode {
  const names = useUserNames(userIds);
  const [isPicking, setIsPicking] = useState(false);

  return (
    <>
      <PickerField
        label={t('attendees')}
        valueLabel={names.join(', ') || undefined}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <ColleaguesDialog
          title={t('attendees')}
          selectedIds={userIds}
          onChange={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
