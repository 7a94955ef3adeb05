import type { SignalMessage } from '@atrium/domain/engine/protocol';
import type { Signal } from '@atrium/domain/engine/signal';

/** The socket message for a signal whose sender is the server. */
export function serializeSignal<TPayload>({ name }: Signal<TPayload>, payload: TPayload): string {
  return JSON.stringify({ type: 'signal', name, payload, senderId: null } satisfies SignalMessage);
}
