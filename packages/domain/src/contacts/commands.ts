import { z } from 'zod';

import { hasLevel, type Viewer } from '../engine/access.ts';
import { type CommandContext, defineCommand } from '../engine/command.ts';
import { toPatchShape } from '../engine/crud.ts';
import { emailField, newId } from '../engine/fields.ts';
import { ProblemError } from '../engine/problem.ts';
import { requireEditable, requireReadable } from '../engine/references.ts';
import { deleteRow, insertRow, raiseEvent, updateRow } from '../engine/writes.ts';
import { type CustomPatch, customPatchField } from '../organisation/custom-field-rows.ts';
import { mergeCustomValues } from '../organisation/custom-values.ts';
import { teamKind } from '../organisation/team-rows.ts';
import { companyDeleted, contactDeleted } from './events.ts';
import { deletePartyLogs } from './log-commands.ts';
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

const partyInputFields = {
  custom: customPatchField.optional(),
  phone: phoneField.nullable().optional().describe('Sets the first of `phones`. Null removes it.'),
  email: emailField.nullable().optional().describe('Sets the first of `emails`. Null removes it.'),
};

const companyInputFields = { ...companyFields, ...partyInputFields };
const contactInputFields = {
  ...contactFields,
  ...partyInputFields,
  companyId: requireReadable(companyKind).nullable().default(null),
  teamId: requireReadable(teamKind).nullable().default(null),
};

type PartyEntity = 'contact' | 'company';
type PartyInput = Partial<Pick<Party, 'phones' | 'emails' | 'phone' | 'email'>> & { custom?: CustomPatch };
type ResolvedFields = Pick<Party, 'phones' | 'emails' | 'custom'>;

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

/** Computes the fields for which the input holds a change, and not the new value. */
function resolveFields(
  entity: PartyEntity,
  { input, rows }: CommandContext<PartyInput>,
  current: ResolvedFields,
): ResolvedFields {
  return {
    phones: resolveEntries(current.phones, input.phones, input.phone),
    emails: resolveEntries(current.emails, input.emails, input.email),
    custom: mergeCustomValues(rows, entity, current.custom, input.custom),
  };
}

function buildInitialFields(
  entity: PartyEntity,
  context: CommandContext<PartyInput>,
): Omit<Party, 'id' | 'name' | 'postalAddresses' | 'notes'> {
  return {
    ...resolveFields(entity, context, { phones: [], emails: [], custom: {} }),
    phone: null,
    email: null,
    lookupKeys: [],
    lastContactAt: null,
    ownerId: context.viewer.userId,
    createdAt: context.now,
  };
}

export function canDeleteParty(viewer: Viewer, party: Party): boolean {
  return hasLevel(viewer, CONTACTS, party.ownerId === viewer.userId ? 'write' : 'admin');
}

export function assertDeletable(viewer: Viewer, party: Party): void {
  if (canDeleteParty(viewer, party)) return;

  throw new ProblemError(
    'no_access',
    `No access. Only the owner of “${party.name}” or a Contacts admin can remove it.`,
  );
}

export const contactCommands = {
  create: defineCommand({
    name: 'contact.create',
    summary: 'Creates one contact.',
    module: CONTACTS,
    input: z.strictObject({ id: newId, ...contactInputFields }),
    apply: (context) => [
      insertRow(contactKind, { ...context.input, ...buildInitialFields('contact', context) }),
    ],
  }),

  update: defineCommand({
    name: 'contact.update',
    summary: 'Changes the given fields of one contact.',
    module: CONTACTS,
    input: z.strictObject({ id: requireEditable(contactKind), ...toPatchShape(contactInputFields) }),
    apply(context) {
      const contact = context.rows.get(contactKind, context.input.id);
      return [
        updateRow(contactKind, contact.id, {
          ...context.input,
          ...resolveFields('contact', context, contact),
        }),
      ];
    },
  }),

  delete: defineCommand({
    name: 'contact.delete',
    summary: 'Deletes one contact. It needs its owner or a Contacts admin.',
    module: CONTACTS,
    input: z.strictObject({ id: requireEditable(contactKind) }),
    apply({ input: { id }, viewer, rows }) {
      assertDeletable(viewer, rows.get(contactKind, id));
      return [...deletePartyLogs(rows, id), deleteRow(contactKind, id), raiseEvent(contactDeleted, { id })];
    },
  }),
};

export const companyCommands = {
  create: defineCommand({
    name: 'company.create',
    summary: 'Creates one company.',
    module: CONTACTS,
    input: z.strictObject({ id: newId, ...companyInputFields }),
    apply: (context) => [
      insertRow(companyKind, { ...context.input, ...buildInitialFields('company', context) }),
    ],
  }),

  update: defineCommand({
    name: 'company.update',
    summary: 'Changes the given fields of one company.',
    module: CONTACTS,
    input: z.strictObject({ id: requireEditable(companyKind), ...toPatchShape(companyInputFields) }),
    apply(context) {
      const company = context.rows.get(companyKind, context.input.id);
      return [
        updateRow(companyKind, company.id, {
          ...context.input,
          ...resolveFields('company', context, company),
        }),
      ];
    },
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
        ...deletePartyLogs(rows, id),
        deleteRow(companyKind, id),
        raiseEvent(companyDeleted, { id }),
      ];
    },
  }),
};
