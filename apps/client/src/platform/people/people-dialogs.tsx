import { toggleValue } from '@atrium/domain/engine/collections';
import type { ReactNode } from 'react';

import { Button } from '#ui/button.tsx';
import { Dialog } from '#ui/dialog.tsx';
import { t } from '#ui/translations.ts';

import { useUserId } from '../data/viewer.ts';
import { PeopleList } from './people-list.tsx';

interface PersonDialogProps {
  title: string;
  selectedId: string | null | undefined;
  footer?: ReactNode;
  onSelect: (userId: string) => void;
  /** Also called before `onSelect`. */
  onClose: () => void;
}

/** Selects one user. */
export function PersonDialog({
  selectedId,
  onSelect,
  onClose,
  ...dialogProps
}: PersonDialogProps): ReactNode {
  function selectUser(userId: string): void {
    onClose();
    onSelect(userId);
  }

  return (
    <Dialog {...dialogProps} layout="list" onClose={onClose}>
      <PeopleList selectedIds={selectedId ? [selectedId] : []} onToggle={selectUser} />
    </Dialog>
  );
}

interface ColleaguesDialogProps {
  title: string;
  selectedIds: readonly string[];
  onChange: (userIds: string[]) => void;
  onClose: () => void;
}

/** Selects any number of users, other than the signed-in one. */
export function ColleaguesDialog({
  title,
  selectedIds,
  onChange,
  onClose,
}: ColleaguesDialogProps): ReactNode {
  const ownId = useUserId();

  return (
    <Dialog
      title={title}
      layout="list"
      footer={<Button variant="primary" label={t('done')} onPress={onClose} />}
      onClose={onClose}
    >
      <PeopleList
        selectedIds={selectedIds}
        excludedIds={[ownId]}
        onToggle={(userId) => onChange(toggleValue(selectedIds, userId))}
      />
    </Dialog>
  );
}
