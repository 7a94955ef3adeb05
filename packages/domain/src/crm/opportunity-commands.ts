import { z } from 'zod';

import { companyKind, contactKind } from '../contacts/rows.ts';
import { defineCommand } from '../engine/command.ts';
import { defineCrudCommands, toPatchShape } from '../engine/crud.ts';
import { uncheckedId } from '../engine/fields.ts';
import { ProblemError } from '../engine/problem.ts';
import { getLastRank, neighbourFields, rankRow } from '../engine/rank.ts';
import { requireEditable, requireReadable } from '../engine/references.ts';
import { updateRow } from '../engine/writes.ts';
import { customPatchField } from '../organisation/custom-field-rows.ts';
import { mergeCustomValues } from '../organisation/custom-values.ts';
import { userKind } from '../organisation/rows.ts';
import { amountInputField } from './amount.ts';
import { assertOwnerRights } from './ownership.ts';
import { CRM, opportunityFields, opportunityKind, stageField } from './rows.ts';
import { buildStageChange, getStageOrder, resolveStage } from './stages.ts';

const MAX_CONTACT_COUNT = 100;
const TOO_MANY_CONTACTS_MESSAGE = `An opportunity can have at most ${MAX_CONTACT_COUNT} contacts.`;

const inputFields = {
  ...opportunityFields,
  amount: amountInputField.default('0'),
  companyId: requireReadable(companyKind).nullable().default(null),
  contactIds: z
    .array(requireReadable(contactKind))
    .max(MAX_CONTACT_COUNT, TOO_MANY_CONTACTS_MESSAGE)
    .overwrite((ids) => [...new Set(ids)])
    .default([]),
  ownerId: requireReadable(userKind).optional(),
  stage: stageField.optional(),
  custom: customPatchField.optional(),
};

const derivedCommands = defineCrudCommands(opportunityKind, {
  fields: inputFields,
  buildRow: (context) => {
    const { input, rows, viewer, now } = context;
    const stageOrder = getStageOrder(rows);

    return {
      ...input,
      ...buildStageChange([], resolveStage(stageOrder, input.stage ?? stageOrder[0] ?? ''), context),
      stageOrder,
      ownerId: input.ownerId ?? viewer.userId,
      sortRank: getLastRank(now),
      lastContactAt: null,
      lastContactChannel: null,
      custom: mergeCustomValues(rows, 'opportunity', {}, input.custom),
      createdAt: now,
    };
  },
  assertDeletable: ({ ownerId }, { viewer }) =>
    assertOwnerRights(viewer, ownerId, 'No access. Only its owner or a CRM admin can delete an opportunity.'),
});

export const opportunityCommands = {
  ...derivedCommands,

  update: defineCommand({
    name: 'opportunity.update',
    summary: 'Changes the given fields of one opportunity. A new stage is added to its history.',
    module: CRM,
    input: z.strictObject({ id: requireEditable(opportunityKind), ...toPatchShape(inputFields) }),
    apply(context) {
      const { input, rows, viewer } = context;
      const current = rows.get(opportunityKind, input.id);
      const { ownerId = current.ownerId, isPrivate = current.isPrivate, stage = current.stage } = input;

      if (ownerId !== current.ownerId || isPrivate !== current.isPrivate) {
        const refusal =
          'No access. Only its owner or a CRM admin can change who owns or sees an opportunity.';
        assertOwnerRights(viewer, current.ownerId, refusal);
      }
      return [
        updateRow(opportunityKind, input.id, {
          ...input,
          ...buildStageChange(current.stageHistory, resolveStage(current.stageOrder, stage), context),
          custom: mergeCustomValues(rows, 'opportunity', current.custom, input.custom),
        }),
      ];
    },
  }),

  move: defineCommand({
    name: 'opportunity.move',
    summary: 'Moves one opportunity between two cards of a stage or, without them, to its end.',
    module: CRM,
    input: z.strictObject({
      id: requireEditable(opportunityKind),
      stage: stageField.optional(),
      ...neighbourFields,
    }),
    apply(context) {
      const current = context.rows.get(opportunityKind, context.input.id);
      const stage = resolveStage(current.stageOrder, context.input.stage ?? current.stage);

      return [
        updateRow(opportunityKind, current.id, buildStageChange(current.stageHistory, stage, context)),
        ...rankRow(opportunityKind, { stage }, context),
      ];
    },
  }),

  addContact: defineCommand({
    name: 'opportunity.addContact',
    summary: 'Adds a contact to one opportunity.',
    module: CRM,
    input: z.strictObject({ id: requireEditable(opportunityKind), contactId: requireReadable(contactKind) }),
    apply({ input, rows }) {
      const contactIds = [...new Set([...rows.get(opportunityKind, input.id).contactIds, input.contactId])];
      if (contactIds.length > MAX_CONTACT_COUNT) {
        throw new ProblemError('conflict', TOO_MANY_CONTACTS_MESSAGE);
      }

      return [updateRow(opportunityKind, input.id, { contactIds })];
    },
  }),

  removeContact: defineCommand({
    name: 'opportunity.removeContact',
    summary: 'Removes a contact from one opportunity.',
    module: CRM,
    input: z.strictObject({ id: requireEditable(opportunityKind), contactId: uncheckedId }),
    apply({ input, rows }) {
      const contactIds = rows
        .get(opportunityKind, input.id)
        .contactIds.filter((id) => id !== input.contactId);
      return [updateRow(opportunityKind, input.id, { contactIds })];
    },
  }),
};
