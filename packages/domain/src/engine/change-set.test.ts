import { beforeEach, expect, test } from 'vitest';
import { z } from 'zod';

import { planChanges } from './change-set.ts';
import { runToCompletion } from './coroutine.ts';
import { defineKind } from './kind.ts';
import { RecordStore } from './record-store.ts';
import { createRegistry } from './registry.ts';
import { deleteRow, insertRow, updateRow } from './writes.ts';

const nodeKind = defineKind({
  name: 'node',
  collection: 'nodes',
  module: 'tree',
  schema: z.object({ id: z.string(), parentId: z.string().nullable(), keys: z.array(z.string()) }),
  parent: { kind: 'node', field: 'parentId' },
  getAccess: (node, getParentAccess) => ({
    audience: [...node.keys, ...getParentAccess().audience],
    editors: [],
  }),
});
const registry = createRegistry([{ name: 'tree', kinds: [nodeKind], commands: [] }]);
let store;

function planAudiences(...writes) {
  const { changes } = runToCompletion(planChanges(registry, store, writes));
  return Object.fromEntries(changes.map(({ id, next }) => [id, next?.audience ?? 'deleted']));
}

beforeEach(() => {
  store = new RecordStore();
  const { changes } = runToCompletion(
    planChanges(registry, store, [
      insertRow(nodeKind, { id: 'root', parentId: null, keys: ['team'] }),
      insertRow(nodeKind, { id: 'child', parentId: 'root', keys: [] }),
      insertRow(nodeKind, { id: 'grandchild', parentId: 'child', keys: ['guest'] }),
    ]),
  );
  for (const { next } of changes) store.putRecord(next);
});

test("a change of a parent's access reaches every descendant", () => {
  expect(planAudiences(updateRow(nodeKind, 'root', { keys: ['owner'] }))).toEqual({
    root: ['owner'],
    child: ['owner'],
    grandchild: ['guest', 'owner'],
  });
});

test('a moved row loses the access of its old parent', () => {
  expect(planAudiences(updateRow(nodeKind, 'child', { parentId: null }))).toEqual({
    child: [],
    grandchild: ['guest'],
  });
});

test('deleting a row deletes its descendants', () => {
  expect(planAudiences(deleteRow(nodeKind, 'child'))).toEqual({ child: 'deleted', grandchild: 'deleted' });
});

test('a row that was moved out first survives the deletion of its old parent', () => {
  const audiences = planAudiences(
    updateRow(nodeKind, 'grandchild', { parentId: 'root' }),
    deleteRow(nodeKind, 'child'),
  );

  expect(audiences.grandchild).toEqual(['guest', 'team']);
});

test("an update must satisfy the row's schema", () => {
  expect(() => planAudiences(updateRow(nodeKind, 'root', { keys: 'team' }))).toThrow('keys');
});
