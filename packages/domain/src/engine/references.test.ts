import { expect, test } from 'vitest';
import { z } from 'zod';

import { userKind } from '../organisation/rows.ts';
import { idField, newId } from './fields.ts';
import { listIdsAtPath, listReferences, requireReadable } from './references.ts';

test('an id without a rule cannot be part of an input', () => {
  const schema = z.object({ items: z.array(z.object({ ownerId: idField.nullish() })) });

  expect(() => listReferences(schema)).toThrow('items.ownerId');
});

test('ids are found inside arrays and optional objects', () => {
  const schema = z.object({
    id: newId,
    items: z.array(z.object({ ownerId: requireReadable(userKind).nullish() })).optional(),
  });

  const [reference] = listReferences(schema);

  expect(
    listIdsAtPath({ items: [{ ownerId: 'a' }, { ownerId: null }, { ownerId: 'b' }] }, reference.path),
  ).toEqual(['a', 'b']);
});
