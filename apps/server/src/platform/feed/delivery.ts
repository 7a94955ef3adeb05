import { canRead, hasLevel, type Viewer } from '@atrium/domain/engine/access';
import { getOrCreate } from '@atrium/domain/engine/collections';
import type { Acknowledgement } from '@atrium/domain/engine/protocol';

import type { FeedChange, Delta } from './delta.ts';

/** A socket whose device is at the cursor before the delta. */
export interface Recipient {
  readonly viewer: Viewer;
  sendText(text: string): void;
}

export type RecipientFinder = (key: string) => Iterable<Recipient>;

/** A frame under construction. Rows are JSON text, so that each is serialised once for all its recipients. */
interface FrameParts {
  readonly records: string[];
  readonly removals: string[];
  staleKinds?: string[];
  acknowledgement?: Acknowledgement;
  lastChange?: FeedChange;
}

/** Addresses a device in the same index as audience keys. No row has it in its audience. */
export function getDeviceKey(deviceId: string): string {
  return `device:${deviceId}`;
}

function addChange(
  change: FeedChange,
  findRecipients: RecipientFinder,
  getParts: (recipient: Recipient) => FrameParts,
): void {
  const { kind, id, record } = change;
  let recordJson: string | undefined;

  for (const key of change.keys) {
    for (const recipient of findRecipients(key)) {
      if (!hasLevel(recipient.viewer, kind.module, 'read')) continue;

      // A recipient who holds several of the keys is found several times.
      const parts = getParts(recipient);
      if (parts.lastChange === change) continue;
      parts.lastChange = change;

      if (record && canRead(recipient.viewer, kind.module, record)) {
        parts.records.push((recordJson ??= JSON.stringify(record)));
      } else {
        parts.removals.push(JSON.stringify({ kind: kind.name, id }));
      }
    }
  }
}

function serializeFrame(
  cursorJson: string,
  { records, removals, staleKinds, acknowledgement }: FrameParts,
): string {
  let text = `{"type":"frame","cursor":${cursorJson},"records":[${records.join(',')}],"removals":[${removals.join(',')}]`;
  if (staleKinds) text += `,"staleKinds":${JSON.stringify(staleKinds)}`;
  if (acknowledgement) text += `,"acknowledgement":${JSON.stringify(acknowledgement)}`;
  return `${text}}`;
}

/** Sends each affected recipient one frame with the part of `delta` that they may read. */
export function deliverDelta(delta: Delta, findRecipients: RecipientFinder): void {
  const frames = new Map<Recipient, FrameParts>();
  const getParts = (recipient: Recipient): FrameParts =>
    getOrCreate(frames, recipient, () => ({ records: [], removals: [] }));

  for (const change of delta.changes) addChange(change, findRecipients, getParts);

  for (const { kind, keys } of delta.bulkChanges) {
    for (const recipient of new Set(keys.flatMap((key) => [...findRecipients(key)]))) {
      (getParts(recipient).staleKinds ??= []).push(kind.name);
    }
  }

  for (const { deviceId, number, refusals } of delta.acknowledgements) {
    for (const recipient of findRecipients(getDeviceKey(deviceId))) {
      const parts = getParts(recipient);
      parts.acknowledgement = { number, refusals: [...(parts.acknowledgement?.refusals ?? []), ...refusals] };
    }
  }

  const cursorJson = JSON.stringify(delta.cursor);
  for (const [recipient, parts] of frames) recipient.sendText(serializeFrame(cursorJson, parts));
}
