import { type ReactNode, useState } from 'react';

import type { FieldProps } from '#ui/field.tsx';
import { PickerField } from '#ui/select-field.tsx';

import { useUser } from './directory.ts';
import { PersonDialog } from './people-dialogs.tsx';

interface PersonFieldProps extends FieldProps {
  userId: string | null | undefined;
  isDisabled?: boolean;
  onChange: (userId: string) => void;
}

export function PersonField({ userId, onChange, ...fieldProps }: PersonFieldProps): ReactNode {
  const [isPicking, setIsPicking] = useState(false);
  const user = useUser(userId);

  return (
    <>
      <PickerField {...fieldProps} valueLabel={user?.name} onPress={() => setIsPicking(true)} />
      {isPicking && (
        <PersonDialog
          title={fieldProps.label}
          selectedId={userId}
          onSelect={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
