import { createId } from '@atrium/domain/engine/ids';
import { isBeingSent } from '@atrium/domain/mail/commands';
import type { ResponseMode } from '@atrium/domain/mail/replies';
import type { MailSummary } from '@atrium/domain/mail/rows';
import { router } from 'expo-router';

/** How a draft that is not stored yet starts. `sourceId` is the message that it answers or forwards. */
export type ComposeParameters = { mode?: ResponseMode | 'new'; sourceId?: string; to?: string };

export function getDraftHref(id: string): string {
  return `/mail/compose/${id}`;
}

export function getMessageHref(message: MailSummary): string {
  return message.isDraft && !isBeingSent(message) ? getDraftHref(message.id) : `/mail/${message.id}`;
}

export function startDraft(parameters: ComposeParameters = {}): void {
  router.navigate({ pathname: getDraftHref(createId()), params: { mode: 'new', ...parameters } });
}
