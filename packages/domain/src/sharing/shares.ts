import { z } from 'zod';

import { getUserKey, type RowAccess } from '../engine/access.ts';
import { type Command, defineCommand } from '../engine/command.ts';
import { defineEvent, type DomainEvent } from '../engine/event.ts';
import { idField, uncheckedId } from '../engine/fields.ts';
import type { Row, RowKind } from '../engine/kind.ts';
import { requireEditable } from '../engine/references.ts';
import { raiseEvent, updateRow } from '../engine/writes.ts';
import { userKind } from '../organisation/rows.ts';
import { getTeamKey, teamKind } from '../organisation/team-rows.ts';

const MAX_SHARE_COUNT = 100;

export const sharingFields = {
  ownerId: idField,
  /** The users and teams that may read the row. */
  sharedWith: z
    .array(idField)
    .max(MAX_SHARE_COUNT, `Share with at most ${MAX_SHARE_COUNT} people and teams.`),
  /** The subset of `sharedWith` that may also edit. */
  editorIds: z.array(idField),
  /** The subset of `sharedWith` that are teams. */
  teamIds: z.array(idField),
  /** Whether `sharedWith` has an entry, which a query cannot express. */
  isShared: z.boolean(),
};

type Sharing = z.output<z.ZodObject<typeof sharingFields>>;

export type SharedRow = Row & Sharing;

const shareInput = z.strictObject({
  id: uncheckedId,
  granteeId: uncheckedId,
  level: z.enum(['view', 'edit', 'none']),
});

export type ShareLevel = z.output<typeof shareInput>['level'];
export type ShareCommand = Command<typeof shareInput>;

const grantSchema = z.object({ id: idField, granteeId: idField, actorId: idField });

/** A user or team got a share of a row of `kind`, and had none before. */
export function defineSharedEvent(kind: RowKind): DomainEvent<z.output<typeof grantSchema>> {
  return defineEvent(`${kind.name}.shared`, grantSchema);
}

export function createPrivateSharing(ownerId: string): Sharing {
  return { ownerId, sharedWith: [], editorIds: [], teamIds: [], isShared: false };
}

function listKeys(
  { ownerId, teamIds }: Sharing,
  granteeIds: readonly string[],
  inheritedKeys: readonly string[] = [],
): string[] {
  const granteeKeys = granteeIds.map((id) => (teamIds.includes(id) ? getTeamKey(id) : getUserKey(id)));
  return [...new Set([getUserKey(ownerId), ...granteeKeys, ...inheritedKeys])];
}

export function getSharedAccess(sharing: Sharing, inherited?: RowAccess): RowAccess {
  return {
    audience: listKeys(sharing, sharing.sharedWith, inherited?.audience),
    editors: listKeys(sharing, sharing.editorIds, inherited?.editors),
  };
}

function setMembership(ids: readonly string[], id: string, isMember: boolean): string[] {
  return isMember ? [...new Set([...ids, id])] : ids.filter((otherId) => otherId !== id);
}

/** Derives `<kind>.share`. Only editors may run it, so no one grants more than they hold. */
export function defineShareCommand(kind: RowKind<SharedRow>): ShareCommand {
  const sharedEvent = defineSharedEvent(kind);

  return defineCommand({
    name: `${kind.name}.share`,
    summary: `Sets the access of the user or team \`granteeId\` to one ${kind.name}.`,
    module: kind.module,
    input: shareInput.extend({ id: requireEditable(kind) }),
    apply({ input: { id, granteeId, level }, rows, viewer }) {
      const row = rows.get(kind, id);
      const isGranted = level !== 'none';
      const isTeam = rows.find(teamKind, granteeId) !== undefined;
      // Only a grant needs an existing grantee, so that the share of a deleted team can be removed.
      if (isGranted && !isTeam) rows.get(userKind, granteeId);

      const sharedWith = setMembership(row.sharedWith, granteeId, isGranted);
      return [
        updateRow(kind, id, {
          sharedWith,
          editorIds: setMembership(row.editorIds, granteeId, level === 'edit'),
          teamIds: setMembership(row.teamIds, granteeId, isGranted && isTeam),
          isShared: sharedWith.length > 0,
        }),
        ...(sharedWith.length > row.sharedWith.length
          ? [raiseEvent(sharedEvent, { id, granteeId, actorId: viewer.userId })]
          : []),
      ];
    },
  });
}
