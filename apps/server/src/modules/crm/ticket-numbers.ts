import { ticketCommands } from '@atrium/domain/crm/ticket-commands';
import { ticketKind } from '@atrium/domain/crm/ticket-rows';
import { updateRow } from '@atrium/domain/engine/writes';
import { sql } from 'kysely';

import { extendCommand } from '#platform/commands/steps';

export const assignTicketNumberStep = extendCommand(ticketCommands.create, async ({ transaction, input }) => {
  const [counter] = await transaction.query(sql<{ lastNumber: number }>`
    insert into ticket_counters (last_number) values (1)
    on conflict (workspace_id) do update set last_number = ticket_counters.last_number + 1
    returning last_number`);

  await transaction.write([updateRow(ticketKind, input.id, { number: counter?.lastNumber })]);
});
