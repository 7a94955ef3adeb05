import { eventCommands, type Scope, SCOPES } from '@atrium/domain/calendar/commands';
import { countEarlierOccurrences, type Occurrence } from '@atrium/domain/calendar/occurrences';
import { createId } from '@atrium/domain/engine/ids';
import { meetingCommands } from '@atrium/domain/meetings/commands';
import { type ReactNode, useState } from 'react';
import type { z } from 'zod';

import { useDispatch } from '#platform/data/client.ts';
import { Button } from '#ui/button.tsx';
import { Dialog } from '#ui/dialog.tsx';
import { Column } from '#ui/stack.tsx';
import { showToast } from '#ui/toast.tsx';

import type { Span } from '../dates.ts';
import { t } from '../translations.ts';

/** `hasMeeting` adds a new meeting, or removes the link. */
type WithMeeting<TInput> = Omit<TInput, 'id' | 'meetingId'> & { hasMeeting?: boolean };
type NewEvent = WithMeeting<z.input<typeof eventCommands.create.input>>;
type Changes = WithMeeting<z.input<typeof eventCommands.update.input>>;

interface ScopePrompt {
  readonly title: string;
  readonly scopes: readonly Scope[];
  readonly resolve: (scope: Scope | undefined) => void;
}

/** Each function resolves to whether its command was queued. For a series it first asks, through `scopeDialog`. */
interface EventChanges {
  readonly createEvent: (event: NewEvent) => Promise<boolean>;
  readonly updateOccurrence: (occurrence: Occurrence, changes: Changes) => Promise<boolean>;
  readonly moveOccurrence: (occurrence: Occurrence, span: Span) => Promise<boolean>;
  readonly deleteOccurrence: (occurrence: Occurrence) => Promise<boolean>;
  readonly scopeDialog: ReactNode;
}

export function useEventChanges(): EventChanges {
  const dispatch = useDispatch();
  const [prompt, setPrompt] = useState<ScopePrompt>();

  async function promptForScope(title: string, scopes: readonly Scope[]): Promise<Scope | undefined> {
    const scope = await new Promise<Scope | undefined>((resolve) => setPrompt({ title, scopes, resolve }));
    setPrompt(undefined);
    return scope;
  }

  async function resolveMeetingId(
    hasMeeting: boolean | undefined,
    title: string,
    span: Span,
  ): Promise<string | null | undefined> {
    if (!hasMeeting) return hasMeeting === false ? null : undefined;

    const id = createId();
    return (await dispatch(meetingCommands.create, { id, title, startsAt: span.start, endsAt: span.end }))
      ? id
      : undefined;
  }

  async function createEvent({ hasMeeting, ...event }: NewEvent): Promise<boolean> {
    const meetingId = await resolveMeetingId(hasMeeting, event.title, event);
    return dispatch(eventCommands.create, { ...event, id: createId(), meetingId });
  }

  async function updateOccurrence(
    occurrence: Occurrence,
    { hasMeeting, ...changes }: Changes,
  ): Promise<boolean> {
    const { event, start: occurrenceStart } = occurrence;
    const scope =
      event.rule === null
        ? 'all'
        : await promptForScope(t('changeScope'), changes.rule === undefined ? SCOPES : ['later', 'all']);
    if (!scope) return false;

    const input = {
      ...changes,
      id: event.id,
      meetingId: await resolveMeetingId(hasMeeting, event.title, occurrence),
    };
    if (event.rule === null) return dispatch(eventCommands.update, input);

    const earlierCount = countEarlierOccurrences(occurrence);
    return dispatch(eventCommands.updateOccurrence, {
      ...input,
      occurrenceStart,
      scope,
      newId: createId(),
      earlierCount,
    });
  }

  async function moveOccurrence(occurrence: Occurrence, span: Span): Promise<boolean> {
    const { event, start, end } = occurrence;
    const isMoved = (span.start !== start || span.end !== end) && (await updateOccurrence(occurrence, span));

    if (isMoved && event.rule === null) {
      showToast({
        message: t('moved'),
        action: { label: t('undo'), onPress: () => void updateOccurrence(occurrence, { start, end }) },
      });
    }
    return isMoved;
  }

  async function deleteOccurrence({ event: { id, rule }, start }: Occurrence): Promise<boolean> {
    if (rule === null) return dispatch(eventCommands.delete, { id });

    const scope = await promptForScope(t('deleteScope'), SCOPES);
    return (
      scope !== undefined && dispatch(eventCommands.deleteOccurrence, { id, occurrenceStart: start, scope })
    );
  }

  const scopeDialog = prompt && (
    <Dialog title={prompt.title} onClose={() => prompt.resolve(undefined)}>
      <Column gap={8}>
        {prompt.scopes.map((scope) => (
          <Button key={scope} label={t(scope)} isLarge onPress={() => prompt.resolve(scope)} />
        ))}
      </Column>
    </Dialog>
  );

  return { createEvent, updateOccurrence, moveOccurrence, deleteOccurrence, scopeDialog };
}
