import type { ContactLog } from '../contacts/log-rows.ts';
import { updateRow, type Write } from '../engine/writes.ts';
import { type Opportunity, opportunityKind } from './rows.ts';

/** Writes nothing unless the contact is newer than the opportunity's last one. */
export function advanceLastContact(
  opportunity: Opportunity,
  { at, channel }: Pick<ContactLog, 'at' | 'channel'>,
): Write[] {
  if (opportunity.lastContactAt !== null && opportunity.lastContactAt >= at) return [];

  return [updateRow(opportunityKind, opportunity.id, { lastContactAt: at, lastContactChannel: channel })];
}
