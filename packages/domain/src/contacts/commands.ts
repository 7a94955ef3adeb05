import { z } from 'zod';

import { hasLevel, type Viewer } from '../engine/access.ts';
import { type CommandContext, defineCommand } from '../engine/command.ts';
import { toPatchShape } from '../engine/crud.ts';
import { emailField } from '../engine/fields.ts';
import { ProblemError } from '../engine/problem.ts';
import { newId, requireEditable, requireReadable } from '../engine/references.ts';
import { deleteRow, insertRow, raiseEvent, updateRow } from '../engine/writes.ts';
import { companyDeleted, contactDeleted } from './events.ts';
import {
  companyFields,
  companyKind,
  contactFields,
  contactKind,
  CONTACTS,
  type Entry,
  type Party,
  phoneField,
} from './rows.ts';

const primaryFields = {
  phone: phoneField.nullable().optional().describe('Sets the first of `phones`. Null removes it.'),
  email: emailField.nullable().optional().describe('Sets the first of `emails`. Null removes it.'),
};

const companyInputFields = { ...companyFields, ...primaryFields };
const contactInputFields = {
  ...contactFields,
  ...primaryFields,
  companyId: requireReadable(companyKind).nullable().default(null),
};

type EntryLists = Pick<Party, 'phones' | 'emails'>;
type PrimaryValues = Partial<Pick<Party, 'phone' | 'email'>>;
type InitialFields = Omit<Party, 'id' | 'name' | 'postalAddresses' | 'notes' | 'custom'>;

/** A `value` that the list already holds moves to the front. Any other replaces the first entry. */
function setPrimaryEntry(entries: Entry[], value: string | null | undefined): Entry[] {
  if (value === undefined) return entries;
  if (value === null) return entries.slice(1);

  const existingEntry = entries.find((entry) => entry.value === value);
  return existingEntry
    ? [existingEntry, ...entries.filter((entry) => entry !== existingEntry)]
    : [{ label: entries[0]?.label ?? 'work', value }, ...entries.slice(1)];
}

/** An input with both a list and a primary value keeps every entry of its list. */
function resolveEntries(
  current: Entry[],
  list: Entry[] | undefined,
  value: string | null | undefined,
): Entry[] {
  if (!list) return setPrimaryEntry(current, value);
  if (!value) return list;

  const isListed = list.some((entry) => entry.value === value);
  return isListed ? setPrimaryEntry(list, value) : [{ label: 'work', value }, ...list];
}

function resolveEntryLists(input: Partial<EntryLists> & PrimaryValues, current?: EntryLists): EntryLists {
  return {
    phones: resolveEntries(current?.phones ?? [], input.phones, input.phone),
    emails: resolveEntries(current?.emails ?? [], input.emails, input.email),
  };
}

function buildInitialFields({
  input,
  viewer,
  now,
}: CommandContext<EntryLists & PrimaryValues>): InitialFields {
  return {
    ...resolveEntryLists(input),
    phone: null,
    email: null,
    lookupKeys: [],
    lastContactAt: null,
    ownerId: viewer.userId,
    createdAt: now,
  };
}

export function canDeleteParty(viewer: Viewer, party: Party): boolean {
  return hasLevel(viewer, CONTACTS, party.ownerId === viewer.userId ? 'write' : 'admin');
}

export function assertDeletable(viewer: Viewer, party: Party): void {
  if (canDeleteParty(viewer, party)) return;

  throw new ProblemError(
    'no_access',
    `No access. Only the person who added “${party.name}” or a Contacts admin can remove it.`,
  );
}

export const contactCommands = {
  create: defineCommand({
    name: 'contact.create',
    summary: 'Creates one contact.',
    module: CONTACTS,
    input: z.strictObject({ id: newId, ...contactInputFields }),
    apply: (context) => [
      insertRow(contactKind, { teamId: null, ...context.input, ...buildInitialFields(context) }),
    ],
  }),

  update: defineCommand({
    name: 'contact.update',
    summary: 'Changes the given fields of one contact.',
    module: CONTACTS,
    input: z.strictObject({ id: requireEditable(contactKind), ...toPatchShape(contactInputFields) }),
    apply: ({ input, rows }) => [
      updateRow(contactKind, input.id, {
        ...input,
        ...resolveEntryLists(input, rows.get(contactKind, input.id)),
      }),
    ],
  }),

  delete: defineCommand({
    name: 'contact.delete',
    summary: 'Deletes one contact. It needs its owner or a Contacts admin.',
    module: CONTACTS,
    input: z.strictObject({ id: requireEditable(contactKind) }),
    apply({ input: { id }, viewer, rows }) {
      assertDeletable(viewer, rows.get(contactKind, id));
      return [deleteRow(contactKind, id), raiseEvent(contactDeleted, { id })];
    },
  }),
};

export const companyCommands = {
  create: defineCommand({
    name: 'company.create',
    summary: 'Creates one company.',
    module: CONTACTS,
    input: z.strictObject({ id: newId, ...companyInputFields }),
    apply: (context) => [insertRow(companyKind, { ...context.input, ...buildInitialFields(context) })],
  }),

  update: defineCommand({
    name: 'company.update',
    summary: 'Changes the given fields of one company.',
    module: CONTACTS,
    input: z.strictObject({ id: requireEditable(companyKind), ...toPatchShape(companyInputFields) }),
    apply: ({ input, rows }) => [
      updateRow(companyKind, input.id, {
        ...input,
        ...resolveEntryLists(input, rows.get(companyKind, input.id)),
      }),
    ],
  }),

  delete: defineCommand({
    name: 'company.delete',
    summary: 'Deletes one company and keeps its contacts. It needs its owner or a Contacts admin.',
    module: CONTACTS,
    input: z.strictObject({ id: requireEditable(companyKind) }),
    apply({ input: { id }, viewer, rows }) {
      assertDeletable(viewer, rows.get(companyKind, id));

      const contacts = rows.list(contactKind, { companyId: id });
      return [
        ...contacts.map((contact) => updateRow(contactKind, contact.id, { companyId: null })),
        deleteRow(companyKind, id),
        raiseEvent(companyDeleted, { id }),
      ];
    },
  }),
};
