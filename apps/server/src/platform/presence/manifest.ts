import { disableUser } from '@atrium/domain/organisation/commands';
import { setPresence } from '@atrium/domain/presence/commands';
import { presenceDomain } from '@atrium/domain/presence/module';

import { extendCommand } from '../commands/steps.ts';
import type { ServerModule } from '../module.ts';
import type { Transaction } from '../rows/transaction.ts';
import { buildInvalidationStatement } from './broadcaster.ts';
import { pruneLeases } from './queries.ts';

async function invalidatePresence(transaction: Transaction, userId: string): Promise<void> {
  await transaction.query(buildInvalidationStatement(transaction.workspaceId, [userId]));
}

export const presenceModule: ServerModule = {
  domain: presenceDomain,
  migrations: new URL('./migrations/', import.meta.url),
  steps: [
    extendCommand(setPresence, ({ transaction, viewer }) => invalidatePresence(transaction, viewer.userId)),
    extendCommand(disableUser, ({ transaction, input }) => invalidatePresence(transaction, input.id)),
  ],
  pruneTables: pruneLeases,
};
