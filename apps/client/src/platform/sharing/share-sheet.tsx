import { getUserKey, type RowAccess } from '@atrium/domain/engine/access';
import type { RowKind } from '@atrium/domain/engine/kind';
import { userKind } from '@atrium/domain/organisation/rows';
import { getTeamKey, teamKind } from '@atrium/domain/organisation/team-rows';
import type { ShareCommand, SharedRow, ShareLevel } from '@atrium/domain/sharing/shares';
import UserPlus from '@lucide/icons/icons/user-plus';
import Users from '@lucide/icons/icons/users';
import { type ReactNode, useState } from 'react';

import { IconTile } from '#ui/avatar.tsx';
import { Button } from '#ui/button.tsx';
import { Chip } from '#ui/chip.tsx';
import { Dialog } from '#ui/dialog.tsx';
import { Menu } from '#ui/menu.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';

import { useClientState, useDispatch } from '../data/client.ts';
import { useRows } from '../data/rows.ts';
import { useCanEdit } from '../data/viewer.ts';
import { UserAvatar } from '../people/user-avatar.tsx';
import { RowPickerDialog } from '../pickers/row-picker.tsx';
import { t } from './translations.ts';

const LEVELS = ['view', 'edit', 'none'] as const;

interface Grantee {
  readonly id: string;
  readonly name: string;
  readonly isTeam: boolean;
  /** Includes what folders pass down. */
  readonly effectiveLevel: ShareLevel;
}

function getLevel(value: string, { audience, editors }: RowAccess): ShareLevel {
  if (editors.includes(value)) return 'edit';
  return audience.includes(value) ? 'view' : 'none';
}

/** Every user and team that can read the row, the owner first. */
function useGrantees(kind: RowKind, row: SharedRow): Grantee[] {
  const access = useClientState(({ replica }) => replica.store.findRecord(kind.name, row.id));
  const { rows: users } = useRows(userKind, { orderBy: 'name' });
  const { rows: teams } = useRows(teamKind, { orderBy: 'name' });
  if (!access) return [];

  return [
    ...teams.map(({ id, name }) => ({
      id,
      name,
      isTeam: true,
      effectiveLevel: getLevel(getTeamKey(id), access),
    })),
    ...users.map(({ id, name }) => ({
      id,
      name,
      isTeam: false,
      effectiveLevel: getLevel(getUserKey(id), access),
    })),
  ]
    .filter((grantee) => grantee.effectiveLevel !== 'none')
    .sort((left, right) => Number(right.id === row.ownerId) - Number(left.id === row.ownerId));
}

interface GranteeRowProps {
  grantee: Grantee;
  row: SharedRow;
  canEdit: boolean;
  onChange: (level: ShareLevel) => void;
}

function GranteeRow({
  grantee: { id, name, isTeam, effectiveLevel },
  row,
  canEdit,
  onChange,
}: GranteeRowProps): ReactNode {
  const isOwner = id === row.ownerId;
  const directLevel = getLevel(id, { audience: row.sharedWith, editors: row.editorIds });
  const label = t('accessOf', { name });
  const items = LEVELS.map((level) => ({
    label: t(level),
    isChecked: level === directLevel,
    isDestructive: level === 'none',
    onSelect: () => onChange(level),
  }));

  return (
    <Row gap={12}>
      {isTeam ? <IconTile glyph={Users} size={36} /> : <UserAvatar userId={id} size={36} />}
      <Column isFlexible>
        <Text weight={500} numberOfLines={1}>
          {name}
        </Text>
        {!isOwner && effectiveLevel !== directLevel && (
          <Text variant="caption" color="text3">
            {t('inherited', { level: t(effectiveLevel) })}
          </Text>
        )}
      </Column>
      {canEdit && !isOwner && directLevel !== 'none' ? (
        <Menu
          label={label}
          items={items}
          renderTrigger={(trigger) => <Chip {...trigger} aria-label={label} label={t(directLevel)} />}
        />
      ) : (
        <Text variant="label" color="text3">
          {t(isOwner ? 'owner' : effectiveLevel)}
        </Text>
      )}
    </Row>
  );
}

interface ShareSheetProps {
  kind: RowKind;
  row: SharedRow;
  name: string;
  command: ShareCommand;
  /** What a newly added person or team gets. */
  defaultLevel: ShareLevel;
  onClose: () => void;
}

export function ShareSheet({ kind, row, name, command, defaultLevel, onClose }: ShareSheetProps): ReactNode {
  const dispatch = useDispatch();
  const canEdit = useCanEdit(kind, row.id);
  const grantees = useGrantees(kind, row);
  const [picker, setPicker] = useState<'person' | 'team'>();

  function setLevel(granteeId: string, level: ShareLevel): void {
    void dispatch(command, { id: row.id, granteeId, level });
  }

  function addGrantee(granteeId: string): void {
    if (granteeId !== row.ownerId && !row.sharedWith.includes(granteeId)) setLevel(granteeId, defaultLevel);
  }

  const pickerProps = { onSelect: addGrantee, onClose: (): void => setPicker(undefined) };

  return (
    <Dialog title={t('title', { name })} onClose={onClose}>
      {canEdit ? (
        <Row gap={8}>
          <Button icon={UserPlus} label={t('addPerson')} onPress={() => setPicker('person')} />
          <Button icon={Users} label={t('addTeam')} onPress={() => setPicker('team')} />
        </Row>
      ) : (
        <Text color="text2">{t('readOnly')}</Text>
      )}
      {grantees.map((grantee) => (
        <GranteeRow
          key={grantee.id}
          grantee={grantee}
          row={row}
          canEdit={canEdit}
          onChange={(level) => setLevel(grantee.id, level)}
        />
      ))}
      {picker === 'person' && (
        <RowPickerDialog
          {...pickerProps}
          title={t('addPerson')}
          kind={userKind}
          excludedId={row.ownerId}
          getPreview={(user) => user.email}
        />
      )}
      {picker === 'team' && (
        <RowPickerDialog {...pickerProps} title={t('addTeam')} kind={teamKind} icon={Users} />
      )}
    </Dialog>
  );
}
