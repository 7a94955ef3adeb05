import { canDeleteParty } from '@atrium/domain/contacts/commands';
import type { Company, Contact } from '@atrium/domain/contacts/rows';
import Merge from '@lucide/icons/icons/merge';
import Trash from '@lucide/icons/icons/trash';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useClientState, useDispatch } from '#platform/data/client.ts';
import { useRow } from '#platform/data/rows.ts';
import { useCopyLinkItem } from '#platform/links/copy-link.tsx';
import { RowPickerDialog } from '#platform/pickers/row-picker.tsx';
import { returnTo } from '#platform/shell/screen.tsx';
import { ConfirmDialog } from '#ui/confirm-dialog.tsx';
import { MenuButton, type MenuItem } from '#ui/menu.tsx';

import { MergeDialog } from '../duplicates/merge-dialog.tsx';
import { t } from '../translations.ts';
import type { PartyType } from './party-types.ts';

export function PartyMenu({ type, party }: { type: PartyType; party: Contact | Company }): ReactNode {
  const dispatch = useDispatch();
  const canDelete = useClientState(({ replica }) => canDeleteParty(replica.viewer, party));
  const [dialog, setDialog] = useState<'pickDuplicate' | 'confirmDeletion'>();
  const [duplicateId, setDuplicateId] = useState<string>();
  const { row: duplicate } = useRow(type.link.kind, duplicateId);
  const closeDialog = (): void => setDialog(undefined);

  const items: MenuItem[] = [
    { label: t('mergeWith'), icon: Merge, onSelect: () => setDialog('pickDuplicate') },
    useCopyLinkItem(type.link.kind, party.id),
  ];
  if (canDelete) {
    items.push({
      label: t('delete'),
      icon: Trash,
      isDestructive: true,
      onSelect: () => setDialog('confirmDeletion'),
    });
  }

  async function deleteParty(): Promise<void> {
    if (await dispatch(type.deleteCommand, { id: party.id })) returnTo('/contacts');
  }

  return (
    <>
      <MenuButton label={party.name} buttonLabel={t('moreActions')} items={items} />
      {dialog === 'pickDuplicate' && (
        <RowPickerDialog
          title={t('mergeWith')}
          kind={type.link.kind}
          excludedId={party.id}
          getPreview={(row) => row.email ?? row.phone}
          onSelect={setDuplicateId}
          onClose={closeDialog}
        />
      )}
      {duplicate && (
        <MergeDialog
          type={type}
          parties={[party, duplicate]}
          onMerged={(target) => router.replace(type.link.getHref(target))}
          onClose={() => setDuplicateId(undefined)}
        />
      )}
      {dialog === 'confirmDeletion' && (
        <ConfirmDialog
          title={t('deleteTitle', { name: party.name })}
          message={t(`${type.entity}DeleteMessage`)}
          confirmLabel={t('delete')}
          onConfirm={() => void deleteParty()}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
