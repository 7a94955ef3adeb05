import { z } from 'zod';

import { type Command, defineCommand } from '../engine/command.ts';
import type { DomainEvent } from '../engine/event.ts';
import type { RowKind } from '../engine/kind.ts';
import { createFieldError } from '../engine/problem.ts';
import { requireEditable } from '../engine/references.ts';
import type { RowReader } from '../engine/row-reader.ts';
import { deleteRow, raiseEvent, updateRow, type Write } from '../engine/writes.ts';
import { assertDeletable } from './commands.ts';
import { companyMerged, contactMerged } from './events.ts';
import { buildFavouriteWrite } from './favourite-commands.ts';
import { movePartyLogs } from './log-commands.ts';
import { mergeCompanyRows, mergeContactRows } from './merge.ts';
import { companyKind, contactKind, CONTACTS, favouriteKind, type Party } from './rows.ts';

export const MAX_DUPLICATE_COUNT = 50;

export type MergeCommand = Command<
  z.ZodObject<{ id: z.ZodUUID; duplicateIds: z.ZodArray<z.ZodUUID> }, z.core.$strict>
>;

interface MergeDefinition<TParty extends Party> {
  readonly event: DomainEvent<{ id: string; duplicateId: string }>;
  readonly mergeRows: (target: TParty, duplicates: readonly TParty[]) => TParty;
  /** Repoints this module's own references from `duplicateId` to `id`. */
  readonly moveReferences: (rows: RowReader, duplicateId: string, id: string) => Write[];
}

function defineMergeCommand<TParty extends Party>(
  kind: RowKind<TParty>,
  { event, mergeRows, moveReferences }: MergeDefinition<TParty>,
): MergeCommand {
  return defineCommand({
    name: `${kind.name}.merge`,
    summary: `Merges duplicates into one ${kind.name}, whose values win, and deletes them.`,
    module: CONTACTS,
    input: z.strictObject({
      id: requireEditable(kind),
      duplicateIds: z.array(requireEditable(kind)).min(1).max(MAX_DUPLICATE_COUNT),
    }),
    apply({ input: { id, duplicateIds }, viewer, rows }) {
      if (duplicateIds.includes(id)) {
        throw createFieldError(
          'invalid_input',
          'duplicateIds',
          `A ${kind.name} cannot be merged with itself.`,
        );
      }

      const duplicates = [...new Set(duplicateIds)].map((duplicateId) => rows.get(kind, duplicateId));
      for (const duplicate of duplicates) assertDeletable(viewer, duplicate);

      return [
        updateRow(kind, id, mergeRows(rows.get(kind, id), duplicates)),
        ...duplicates.flatMap((duplicate) => [
          ...moveReferences(rows, duplicate.id, id),
          ...movePartyLogs(rows, duplicate.id, id),
          deleteRow(kind, duplicate.id),
          raiseEvent(event, { id, duplicateId: duplicate.id }),
        ]),
      ];
    },
  });
}

export const mergeContacts = defineMergeCommand(contactKind, {
  event: contactMerged,
  mergeRows: mergeContactRows,
  moveReferences: (rows, duplicateId, id) =>
    rows
      .list(favouriteKind, { contactId: duplicateId })
      .map(({ userId }) => buildFavouriteWrite(userId, 'contactId', { id, isFavourite: true })),
});

export const mergeCompanies = defineMergeCommand(companyKind, {
  event: companyMerged,
  mergeRows: mergeCompanyRows,
  moveReferences: (rows, duplicateId, id) =>
    rows
      .list(contactKind, { companyId: duplicateId })
      .map((contact) => updateRow(contactKind, contact.id, { companyId: id })),
});
