import { eventCommands } from '@atrium/domain/calendar/commands';
import type { Occurrence } from '@atrium/domain/calendar/occurrences';
import { CALENDAR, type CalendarEvent, eventKind } from '@atrium/domain/calendar/rows';
import { toTimestamp, toWallClock } from '@atrium/domain/engine/wall-clock';
import { meetingKind, MEETINGS } from '@atrium/domain/meetings/rows';
import Bell from '@lucide/icons/icons/bell';
import Clock from '@lucide/icons/icons/clock';
import Globe from '@lucide/icons/icons/globe';
import MapPin from '@lucide/icons/icons/map-pin';
import Repeat from '@lucide/icons/icons/repeat';
import Video from '@lucide/icons/icons/video';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useDispatch } from '#platform/data/client.ts';
import { useRow } from '#platform/data/rows.ts';
import { useCanEdit, useHasLevel, useUserId } from '#platform/data/viewer.ts';
import { getLinkHref } from '#platform/links/link-href.ts';
import { useUserNames } from '#platform/people/directory.ts';
import { UserAvatar } from '#platform/people/user-avatar.tsx';
import { useShownRow } from '#platform/presence/use-shown-row.ts';
import { Slot } from '#platform/slot.tsx';
import { Avatar } from '#ui/avatar.tsx';
import { Button } from '#ui/button.tsx';
import { formatDate } from '#ui/format.ts';
import { type Glyph, Icon } from '#ui/icon.tsx';
import { ScrollView } from '#ui/scroll-view.tsx';
import { Section } from '#ui/section.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { useClock } from '#ui/use-clock.ts';

import { describeSpan } from '../dates.ts';
import { ResponseButtons } from '../response-buttons.tsx';
import { describeSeries } from '../rule-text.ts';
import { t } from '../translations.ts';
import { describeReminder } from './reminder-field.tsx';
import { useEventChanges } from './use-event-changes.tsx';

const STATUS_COLORS = {
  organiser: 'text3',
  unanswered: 'text3',
  accepted: 'success',
  tentative: 'warning',
  declined: 'danger',
} as const;

function DetailRow({ icon, text }: { icon: Glyph; text: string }): ReactNode {
  if (!text) return null;

  return (
    <Row gap={10}>
      <Icon glyph={icon} size={16} />
      <Column isFlexible>
        <Text selectable>{text}</Text>
      </Column>
    </Row>
  );
}

function Participants({ event }: { event: CalendarEvent }): ReactNode {
  const userIds = [event.organiserId, ...event.attendeeIds];
  const names = useUserNames(userIds);
  const namesById = new Map(userIds.map((userId, index) => [userId, names[index]]));
  const organiserKey = event.organiserEmail ?? event.organiserId;
  const keys = [...new Set([organiserKey, ...userIds, ...event.guestEmails])];
  if (keys.length === 1) return null;

  return (
    <Section title={t('attendees')}>
      {keys.map((key) => {
        const status = key === organiserKey ? 'organiser' : (event.responses[key] ?? 'unanswered');
        return (
          <Row key={key} gap={10}>
            {namesById.has(key) ? (
              <UserAvatar userId={key} size={28} />
            ) : (
              <Avatar id={key} name={key} size={28} />
            )}
            <Column isFlexible>
              <Text numberOfLines={1}>{namesById.get(key) ?? key}</Text>
            </Column>
            <Text variant="caption" color={STATUS_COLORS[status]}>
              {t(status)}
            </Text>
          </Row>
        );
      })}
    </Section>
  );
}

function MeetingButton({ occurrence }: { occurrence: Occurrence }): ReactNode {
  const { row: meeting } = useRow(meetingKind, occurrence.event.meetingId);
  const canEdit = useCanEdit(eventKind, occurrence.event.id);
  const canHost = useHasLevel(MEETINGS, 'write');
  const { updateOccurrence, scopeDialog } = useEventChanges();

  if (meeting) {
    const href = getLinkHref({ kind: meetingKind.name, id: meeting.id });
    return <Button icon={Video} label={t('openMeeting')} onPress={() => router.navigate(href)} />;
  }
  if (!canEdit || !canHost) return null;

  return (
    <>
      <Button
        icon={Video}
        label={t('addMeetingLink')}
        onPress={() => void updateOccurrence(occurrence, { hasMeeting: true })}
      />
      {scopeDialog}
    </>
  );
}

export function EventDetails({ occurrence }: { occurrence: Occurrence }): ReactNode {
  const { event, start } = occurrence;
  const dispatch = useDispatch();
  const userId = useUserId();
  const timeZone = useClock('timeZone');
  const canRespond =
    useHasLevel(CALENDAR, 'write') && (event.organiserId !== userId || event.organiserEmail !== null);
  const wallClock = toWallClock(start, event.timeZone);
  const isInOtherZone =
    !event.isAllDay && event.timeZone !== 'UTC' && wallClock !== toWallClock(start, timeZone);
  useShownRow(eventKind, event.id);

  return (
    <ScrollView>
      <Section>
        <Text variant="title" selectable>
          {event.title}
        </Text>
        <DetailRow icon={Clock} text={describeSpan(occurrence, event.isAllDay)} />
        {isInOtherZone && (
          <DetailRow
            icon={Globe}
            text={t('otherZone', {
              time: formatDate(toTimestamp(wallClock), { timeStyle: 'short', timeZone: 'UTC' }),
              zone: event.timeZone.replaceAll('_', ' '),
            })}
          />
        )}
        <DetailRow icon={Repeat} text={describeSeries(event)} />
        <DetailRow icon={MapPin} text={event.location} />
        {event.reminderMin !== null && <DetailRow icon={Bell} text={describeReminder(event.reminderMin)} />}
        <MeetingButton occurrence={occurrence} />
        {canRespond && (
          <ResponseButtons
            response={event.responses[userId]}
            onRespond={(response) => void dispatch(eventCommands.respond, { id: event.id, response })}
          />
        )}
      </Section>
      <Participants event={event} />
      {event.description ? (
        <Section title={t('description')}>
          <Text selectable>{event.description}</Text>
          <Slot name="message.cards" body={event.description} />
        </Section>
      ) : null}
    </ScrollView>
  );
}
