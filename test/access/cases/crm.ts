import { contactLogCommands } from '@atrium/domain/crm/log-commands';
import { opportunityCommands } from '@atrium/domain/crm/opportunity-commands';
import { setStages } from '@atrium/domain/crm/pipeline-commands';
import { contactLogKind, opportunityKind, pipelineKind } from '@atrium/domain/crm/rows';
import { DEFAULT_STAGE_ORDER } from '@atrium/domain/crm/stages';
import { ticketCommands, ticketCommentCommands } from '@atrium/domain/crm/ticket-commands';
import { ticketCommentKind, ticketKind } from '@atrium/domain/crm/ticket-rows';

/** A private opportunity starts public, so that the suite also sees it leave open devices. */
async function createOpportunity({ owner, secret }, isPrivate) {
  const id = await owner.createRow(opportunityCommands.create, { title: secret });
  const logId = await owner.createRow(contactLogCommands.create, {
    opportunityId: id,
    channel: 'call',
    note: secret,
  });
  await owner.sendCommand(opportunityCommands.update, { id, isPrivate });
  return { id, logId };
}

function listOpportunityCases(audience) {
  const isPrivate = audience === 'owner';

  return [
    {
      kind: opportunityKind,
      audience,
      async create(scenario) {
        const { id } = await createOpportunity(scenario, isPrivate);
        return { id, edit: (person) => person.sendCommand(opportunityCommands.move, { id, stage: 'Won' }) };
      },
    },
    {
      kind: contactLogKind,
      audience,
      async create(scenario) {
        const { logId: id } = await createOpportunity(scenario, isPrivate);
        return { id, edit: (person) => person.sendCommand(contactLogCommands.delete, { id }) };
      },
    },
  ];
}

export const cases = [
  ...listOpportunityCases('workspace'),
  ...listOpportunityCases('owner'),
  {
    kind: pipelineKind,
    audience: 'workspace',
    async create({ workspace: { administrator } }) {
      await administrator.sendCommand(setStages, { stageOrder: DEFAULT_STAGE_ORDER });
      const [{ id }] = await administrator.listRows(pipelineKind);
      return { id };
    },
  },
  {
    kind: ticketKind,
    audience: 'workspace',
    async create({ owner, secret }) {
      const id = await owner.createRow(ticketCommands.create, { subject: secret });
      return { id, edit: (person) => person.sendCommand(ticketCommands.update, { id, status: 'closed' }) };
    },
  },
  {
    kind: ticketCommentKind,
    audience: 'workspace',
    async create({ owner, secret, attachment }) {
      const ticketId = await owner.createRow(ticketCommands.create, { subject: 'Scanner is offline' });
      const id = await owner.createRow(ticketCommentCommands.create, {
        ticketId,
        body: secret,
        attachments: [attachment],
      });
      return { id, edit: (person) => person.sendCommand(ticketCommentCommands.delete, { id }) };
    },
  },
];
