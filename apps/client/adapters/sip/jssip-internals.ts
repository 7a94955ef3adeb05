/** All that the adapter needs of JsSIP beyond its type declarations. Check it when upgrading JsSIP. */
import type { UA } from 'jssip';
import type { RTCSession } from 'jssip/lib/RTCSession';

interface Dialog {
  readonly id: { readonly call_id: string; readonly local_tag: string; readonly remote_tag: string };
}

interface SessionInternals {
  readonly _dialog?: Dialog | null;
  readonly _earlyDialogs: Record<string, Dialog>;
}

interface AgentInternals {
  readonly transport: { disconnect(): void };
  sendOptions(target: string, body: undefined, options: object): void;
}

function findDialogId(session: RTCSession): Dialog['id'] | undefined {
  const internals = session as unknown as SessionInternals;
  return (internals._dialog ?? Object.values(internals._earlyDialogs)[0])?.id;
}

/** The header of an INVITE that takes over `session` at the PBX. */
export function buildReplacesHeader(session: RTCSession): string | undefined {
  const id = findDialogId(session);
  return id && `Replaces: ${id.call_id};to-tag=${id.remote_tag};from-tag=${id.local_tag}`;
}

/** The `replaces` option of `refer`. A session that still rings does not have these fields yet. */
export function buildReplacesOption(session: RTCSession): RTCSession {
  const id = findDialogId(session);
  if (!id) throw new Error('The target session has no dialog');

  return {
    _request: { call_id: id.call_id },
    _to_tag: id.remote_tag,
    _from_tag: id.local_tag,
  } as unknown as RTCSession;
}

/** Stops `agent` without sending anything, so that its calls stay up at the PBX. */
export function abandonAgent(agent: UA): void {
  agent.removeAllListeners();
  (agent as unknown as AgentInternals).transport.disconnect();
  agent.stop();
}

/** Sends OPTIONS, and calls `onResponse` for a response of any status. */
export function sendProbe(agent: UA, uri: string, onResponse: () => void): void {
  const eventHandlers = {
    succeeded: onResponse,
    failed: ({ originator }: { originator: string }) => originator === 'remote' && onResponse(),
  };
  (agent as unknown as AgentInternals).sendOptions(uri, undefined, { eventHandlers });
}
