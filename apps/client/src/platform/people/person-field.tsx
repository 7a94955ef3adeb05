import { type ReactNode, useState } from 'react';

import { Dialog } from '#ui/dialog.tsx';
import type { FieldProps } from '#ui/field.tsx';
import { PickerField } from '#ui/select-field.tsx';

import { useUser } from './directory.ts';
import { PeopleList } from './people-list.tsx';

interface PersonFieldProps extends FieldProps {
  userId: string | null | undefined;
  isDisabled?: boolean;
  onChange: (userId: string) => void;
}

export function PersonField({ userId, onChange, ...fieldProps }: PersonFieldProps): ReactNode {
  const [isPicking, setIsPicking] = useState(false);
  const user = useUser(userId);

  function choosePerson(chosenId: string): void {
    setIsPicking(false);
    onChange(chosenId);
  }

  return (
    <>
      <PickerField {...fieldProps} valueLabel={user?.name} onPress={() => setIsPicking(true)} />
      {isPicking && (
        <Dialog title={fieldProps.label} layout="list" onClose={() => setIsPicking(false)}>
          <PeopleList selectedIds={userId ? [userId] : []} onToggle={choosePerson} />
        </Dialog>
      )}
    </>
  );
}
