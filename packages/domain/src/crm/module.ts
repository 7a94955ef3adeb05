import type { DomainModule } from '../engine/registry.ts';
import { contactLogCommands } from './log-commands.ts';
import { opportunityCommands } from './opportunity-commands.ts';
import { setStages } from './pipeline-commands.ts';
import { contactLogKind, CRM, opportunityKind, pipelineKind } from './rows.ts';
import { ticketCommands, ticketCommentCommands } from './ticket-commands.ts';
import { ticketCommentKind, ticketKind } from './ticket-rows.ts';

export const crmDomain: DomainModule = {
  name: CRM,
  kinds: [pipelineKind, opportunityKind, contactLogKind, ticketKind, ticketCommentKind],
  commands: [
    setStages,
    ...Object.values(opportunityCommands),
    ...Object.values(contactLogCommands),
    ...Object.values(ticketCommands),
    ...Object.values(ticketCommentCommands),
  ],
};
