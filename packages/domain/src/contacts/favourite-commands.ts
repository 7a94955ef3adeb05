import { z } from 'zod';

import { defineCommand } from '../engine/command.ts';
import { requireReadable } from '../engine/references.ts';
import { deleteRow, upsertRow, type Write } from '../engine/writes.ts';
import { userKind } from '../organisation/rows.ts';
import { contactKind, CONTACTS, favouriteKind, getFavouriteId } from './rows.ts';

export function buildFavouriteWrite(
  userId: string,
  targetField: 'contactId' | 'colleagueId',
  { id: targetId, isFavourite }: { id: string; isFavourite: boolean },
): Write {
  const id = getFavouriteId(userId, targetId);

  return isFavourite
    ? upsertRow(favouriteKind, { id, userId, contactId: null, colleagueId: null, [targetField]: targetId })
    : deleteRow(favouriteKind, id);
}

export const setContactFavourite = defineCommand({
  name: 'contact.setFavourite',
  summary: "Adds a contact to the caller's favourites, or removes it.",
  module: CONTACTS,
  level: 'read',
  input: z.strictObject({ id: requireReadable(contactKind), isFavourite: z.boolean() }),
  apply: ({ input, viewer }) => [buildFavouriteWrite(viewer.userId, 'contactId', input)],
});

export const setColleagueFavourite = defineCommand({
  name: 'user.setFavourite',
  summary: "Adds a colleague to the caller's favourites, or removes them.",
  module: CONTACTS,
  level: 'read',
  input: z.strictObject({ id: requireReadable(userKind), isFavourite: z.boolean() }),
  apply: ({ input, viewer }) => [buildFavouriteWrite(viewer.userId, 'colleagueId', input)],
});
