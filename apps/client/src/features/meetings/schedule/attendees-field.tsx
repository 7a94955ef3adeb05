import { type ReactNode, useState } from 'react';

import { useUserId } from '#platform/data/viewer.ts';
import { useUserNames } from '#platform/people/directory.ts';
import { PeopleList } from '#platform/people/people-list.tsx';
import { Button } from '#ui/button.tsx';
import { Dialog } from '#ui/dialog.tsx';
import { PickerField } from '#ui/select-field.tsx';

import { t } from '../translations.ts';

interface AttendeesFieldProps {
  userIds: string[];
  onChange: (userIds: string[]) => void;
}

export function AttendeesField({ userIds, onChange }: AttendeesFieldProps): ReactNode {
  const hostId = useUserId();
  const names = useUserNames(userIds);
  const [isPicking, setIsPicking] = useState(false);
  const closePicker = (): void => setIsPicking(false);

  function toggleAttendee(userId: string): void {
    onChange(userIds.includes(userId) ? userIds.filter((id) => id !== userId) : [...userIds, userId]);
  }

  return (
    <>
      <PickerField
        label={t('attendees')}
        valueLabel={names.join(', ') || undefined}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <Dialog
          title={t('attendees')}
          layout="list"
          footer={<Button variant="primary" label={t('done')} onPress={closePicker} />}
          onClose={closePicker}
        >
          <PeopleList selectedIds={userIds} excludedIds={[hostId]} onToggle={toggleAttendee} />
        </Dialog>
      )}
    </>
  );
}
