import { addParticipant, openLine, registerVoipToken, reportAwake } from '@atrium/domain/calls/requests';
import { inviteSettledSignal } from '@atrium/domain/calls/signals';
import { getUserKey } from '@atrium/domain/engine/access';
import { ProblemError } from '@atrium/domain/engine/problem';

import { handleRequest } from '#platform/commands/requests';
import { queryBuilder } from '#platform/db/connection';
import type { Platform } from '#platform/platform';

import type { PbxLink } from './pbx-link.ts';
import { findPbxLink, syncDirectory } from './pbx-links.ts';
import { describeAccount, getAccountName, storeAccount } from './sip-accounts.ts';
import { deleteVoipToken } from './wake-phone.ts';

function getPbxLink(platform: Platform, workspaceId: string): PbxLink {
  const link = findPbxLink(platform, workspaceId);
  if (!link) throw new ProblemError('conflict', 'No phone system is connected.');
  return link;
}

const openLineHandler = handleRequest(openLine, async ({ platform, identity }) => {
  const link = findPbxLink(platform, identity.workspaceId);
  if (!link) return { account: null };

  const accountName = getAccountName(identity.sessionId);
  await platform.database.writeTables(identity.workspaceId, (connection) =>
    storeAccount(connection, identity.sessionId, platform.ports.getCurrentTime().toISOString()),
  );
  if (!link.accountNames.has(accountName)) await link.syncDirectory();

  return {
    account: link.accountNames.has(accountName) ? describeAccount(platform, link.settings, identity) : null,
  };
});

const voipTokenHandler = handleRequest(
  registerVoipToken,
  async ({ platform, identity, input, runTransaction }) => {
    await runTransaction(async (transaction) => {
      // A phone has one token, which its previous session loses.
      await deleteVoipToken(transaction, input);
      await storeAccount(transaction, identity.sessionId, transaction.now);
      await transaction.query(
        queryBuilder
          .updateTable('sipAccounts')
          .set({ voipToken: input })
          .where('sessionId', '=', identity.sessionId),
      );
    });
    await syncDirectory({ platform, workspaceId: identity.workspaceId });
    return {};
  },
);

const awakeHandler = handleRequest(reportAwake, async ({ platform, identity, input }) => {
  const { client } = getPbxLink(platform, identity.workspaceId);
  return { isRinging: await client.resumeRinging(getAccountName(identity.sessionId), input.wakeKey) };
});

const participantHandler = handleRequest(
  addParticipant,
  async ({ platform, identity, input: { number } }) => {
    const { workspaceId, userId, sessionId } = identity;
    const link = getPbxLink(platform, workspaceId);
    const address = { workspaceId, key: getUserKey(userId) };

    await link.client.inviteParticipant({
      accountName: getAccountName(sessionId),
      userId,
      number,
      onOutcome: (outcome) =>
        link.trackTask(platform.feed.sendSignal(address, inviteSettledSignal, { number, outcome })),
    });
    return {};
  },
);

export const callHandlers = [openLineHandler, voipTokenHandler, awakeHandler, participantHandler];
