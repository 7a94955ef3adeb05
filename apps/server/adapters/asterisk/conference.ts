import { randomUUID } from 'node:crypto';

import type { InviteOutcome } from '@atrium/domain/calls/signals';
import { ProblemError } from '@atrium/domain/engine/problem';

import type { ParticipantInvite } from '#ports/pbx';

import type { AmiConnection, AmiMessage } from './ami.ts';

const CONTEXT = 'atrium-conference';
const INVITE_TIMEOUT_MS = 60_000;
const BUSY_REASON = '5';

/** Moves both sides of the account's call into a conference, unless they are in one. Returns its name. */
async function ensureConference(ami: AmiConnection, accountName: string): Promise<string> {
  const channels = await ami.sendAction('CoreShowChannels');
  const own = channels.find(
    ({ Channel, BridgeId }) => BridgeId && Channel?.startsWith(`PJSIP/${accountName}-`),
  );
  if (own?.Context === CONTEXT && own.Exten) return own.Exten;

  const peer = channels.find((channel) => channel !== own && channel.BridgeId === own?.BridgeId);
  if (!own?.Channel || !peer?.Channel) {
    throw new ProblemError('conflict', 'Nobody can be added to this call.');
  }

  const name = `atrium${randomUUID().replaceAll('-', '')}`;
  await ami.sendAction('Redirect', {
    Channel: own.Channel,
    Context: CONTEXT,
    Exten: name,
    Priority: '1',
    ExtraChannel: peer.Channel,
    ExtraContext: CONTEXT,
    ExtraExten: name,
    ExtraPriority: '1',
  });
  return name;
}

/** The outcome arrives later, as an `OriginateResponse` event whose `ActionID` is `inviteId`. */
export async function originateInvite(
  ami: AmiConnection,
  inviteId: string,
  invite: ParticipantInvite,
): Promise<void> {
  await ami.sendAction('Originate', {
    ActionID: inviteId,
    Channel: `Local/${invite.number}@atrium-invite`,
    Variable: `ATRIUM_INVITER=${invite.userId}`,
    Context: CONTEXT,
    Exten: await ensureConference(ami, invite.accountName),
    Priority: '1',
    Timeout: String(INVITE_TIMEOUT_MS),
    Async: 'true',
  });
}

export function getInviteOutcome({ Response, Reason }: AmiMessage): InviteOutcome {
  if (Response === 'Success') return 'joined';
  return Reason === BUSY_REASON ? 'busy' : 'unanswered';
}
