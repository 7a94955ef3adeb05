import { addParticipant } from '@atrium/domain/calls/requests';
import type { InviteOutcome } from '@atrium/domain/calls/signals';
import type { SyncClient } from '@atrium/sync/client';

import { showError } from '#platform/errors.ts';
import { findAddressOwner } from '#platform/people/address-lookup.ts';
import { showToast } from '#ui/toast.tsx';

import { t } from '../translations.ts';

export function reportInvite(client: SyncClient, number: string, progress: InviteOutcome | 'calling'): void {
  findAddressOwner(client, number)
    .then((owner) => showToast({ message: t(`invite.${progress}`, { name: owner?.name ?? number }) }))
    .catch(showError);
}

export function inviteParticipant(client: SyncClient, number: string): void {
  reportInvite(client, number, 'calling');
  client.api.sendRequest(addParticipant, { number }).catch(showError);
}
