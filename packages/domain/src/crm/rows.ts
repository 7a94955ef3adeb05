import { z } from 'zod';

import { channelField } from '../contacts/events.ts';
import { contactLogSchema, getLogSearchText } from '../contacts/log-rows.ts';
import { getAdminKey, getUserKey, type RowAccess, WORKSPACE_KEY } from '../engine/access.ts';
import { createRequiredTextField, createTextField, idField, timestampField } from '../engine/fields.ts';
import { defineKind, type RowOf } from '../engine/kind.ts';
import { customValuesField } from '../organisation/custom-field-rows.ts';
import { ORGANISATION } from '../organisation/rows.ts';
import { amountField } from './amount.ts';

export const CRM = 'crm';
export const PIPELINE_EDITOR_KEYS = [getAdminKey(ORGANISATION), getAdminKey(CRM)];

export const stageField = createRequiredTextField(60, 'Enter a name for the stage.');

/** A workspace has at most one, and none until its stages are first changed. */
export const pipelineKind = defineKind({
  name: 'pipeline',
  collection: 'pipelines',
  module: CRM,
  schema: z.object({ id: idField, stageOrder: z.array(stageField) }),
  getAccess: () => ({ audience: [WORKSPACE_KEY], editors: PIPELINE_EDITOR_KEYS }),
});

export const opportunityFields = {
  title: createRequiredTextField(300, 'Enter a title.'),
  description: createTextField(20_000).default(''),
  closeDate: z.iso
    .date('Enter a date such as 2027-03-31.')
    .refine((date) => date >= '1900', 'Enter a date from the year 1900 on.')
    .nullable()
    .default(null),
  isPrivate: z.boolean().default(false),
};

export const opportunityKind = defineKind({
  name: 'opportunity',
  collection: 'opportunities',
  module: CRM,
  schema: z.object({
    id: idField,
    ...opportunityFields,
    amount: amountField,
    companyId: idField.nullable(),
    contactIds: z.array(idField),
    ownerId: idField,
    stage: stageField,
    /** A copy of the pipeline's, which `pipeline.setStages` keeps current. */
    stageOrder: z.array(stageField),
    /** Oldest first. */
    stageHistory: z.array(z.object({ stage: stageField, at: timestampField, byId: idField })),
    sortRank: z.number(),
    lastContactAt: timestampField.nullable(),
    lastContactChannel: channelField.nullable(),
    custom: customValuesField,
    createdAt: timestampField,
  }),
  getAccess: ({ isPrivate, ownerId }) => {
    const keys = isPrivate ? [getUserKey(ownerId), getAdminKey(CRM)] : [WORKSPACE_KEY];
    return { audience: keys, editors: keys };
  },
  getSearchFacets({ stage, stageHistory, companyId, contactIds, ownerId, amount, closeDate, custom }) {
    return {
      at: stageHistory.at(-1)?.at,
      relatedIds: [companyId, ownerId, ...contactIds],
      status: stage,
      details: { ...custom, amount, closeDate },
      counterpartIds: companyId ? [companyId, ...contactIds] : contactIds,
      history: stageHistory.map((step) => ({
        at: step.at,
        status: `→ ${step.stage}`,
        relatedIds: [step.byId],
      })),
    };
  },
  getSearchText: ({ title, description }) => ({ title, body: description }),
});

/** The readers of the parent read the row, and its author and CRM admins edit it. */
export function getAuthoredAccess(
  { authorId }: { authorId: string },
  getParentAccess: () => RowAccess,
): RowAccess {
  return { audience: getParentAccess().audience, editors: [getUserKey(authorId), getAdminKey(CRM)] };
}

export const contactLogKind = defineKind({
  name: 'opportunityContactLog',
  collection: 'opportunityContactLogs',
  module: CRM,
  schema: contactLogSchema.extend({ opportunityId: idField }),
  parent: { kind: opportunityKind.name, field: 'opportunityId' },
  getAccess: (log, getParentAccess) => getAuthoredAccess(log, getParentAccess),
  getSearchText: (log) => getLogSearchText(log),
  getSearchFacets: ({ at, authorId, opportunityId }) => ({ at, relatedIds: [authorId, opportunityId] }),
});

export type Opportunity = RowOf<typeof opportunityKind>;
