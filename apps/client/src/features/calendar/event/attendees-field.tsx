import { getMinuteOfDay, MINUTES_PER_DAY } from '@atrium/domain/calendar/day-layout';
import { listBusyTimes, MAX_BUSY_USER_COUNT } from '@atrium/domain/calendar/requests';
import { joinTimestamp, shiftDate, splitTimestamp } from '@atrium/domain/engine/wall-clock';
import UserPlus from '@lucide/icons/icons/user-plus';
import X from '@lucide/icons/icons/x';
import { type ReactNode, useState } from 'react';
import { View, type ViewStyle } from 'react-native';

import { useIsOffline } from '#platform/data/client.ts';
import { useRequestResult } from '#platform/data/request-result.ts';
import { useUserNames } from '#platform/people/directory.ts';
import { ColleaguesDialog } from '#platform/people/people-dialogs.tsx';
import { UserAvatar } from '#platform/people/user-avatar.tsx';
import { Button, IconButton } from '#ui/button.tsx';
import { Field } from '#ui/field.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { useClock } from '#ui/use-clock.ts';

import { formatTimeRange, type Span } from '../dates.ts';
import { t } from '../translations.ts';
import type { Timing } from './time-fields.tsx';

interface AttendeesFieldProps {
  userIds: string[];
  timing: Timing;
  /** The event that is being edited, which does not make its attendees busy. */
  eventId: string | undefined;
  onChange: (userIds: string[]) => void;
}

/** One day from midnight to midnight, with the busy times filled and the event outlined. */
function BusyBar({
  busySpans,
  eventSpan,
  timeZone,
}: {
  busySpans: Span[];
  eventSpan: Span;
  timeZone: string;
}): ReactNode {
  const styles = useStyles();
  const { date } = splitTimestamp(eventSpan.start, timeZone);
  const getPercentage = (time: string): number =>
    (100 * getMinuteOfDay(time, date, timeZone)) / MINUTES_PER_DAY;
  const getFrame = ({ start, end }: Span): ViewStyle => ({
    left: `${getPercentage(start)}%`,
    right: `${100 - getPercentage(end)}%`,
  });

  return (
    <>
      <View style={styles.bar}>
        {busySpans.map((span) => (
          <View key={span.start} style={[styles.busy, getFrame(span)]} />
        ))}
        <View style={[styles.event, getFrame(eventSpan)]} />
      </View>
      {busySpans.length > 0 && (
        <Text variant="caption" color="text3" numberOfLines={2}>
          {busySpans.map(formatTimeRange).join(', ')}
        </Text>
      )}
    </>
  );
}

function AttendeeRows({ userIds, timing, eventId, onChange }: AttendeesFieldProps): ReactNode {
  const timeZone = useClock('timeZone');
  const names = useUserNames(userIds);
  const getMidnight = (date: string): string => joinTimestamp(date.slice(0, 10), '00:00', timeZone);
  const eventSpan = timing.isAllDay
    ? { start: getMidnight(timing.start), end: getMidnight(timing.end) }
    : timing;
  const { data, problem } = useRequestResult(listBusyTimes, {
    userIds: userIds.slice(0, MAX_BUSY_USER_COUNT),
    from: getMidnight(splitTimestamp(eventSpan.start, timeZone).date),
    to: timing.isAllDay
      ? eventSpan.end
      : getMidnight(shiftDate(splitTimestamp(eventSpan.end, timeZone).date, 1)),
    ignoredEventId: eventId,
  });

  return userIds.map((userId, index) => {
    const name = names[index] ?? '';
    const busySpans =
      problem || index >= MAX_BUSY_USER_COUNT
        ? undefined
        : data?.items.filter((item) => item.userId === userId);
    const isBusy = busySpans?.some(({ start, end }) => start < eventSpan.end && end > eventSpan.start);

    return (
      <Row key={userId} role="group" aria-label={name} gap={10}>
        <UserAvatar userId={userId} size={28} />
        <Column gap={4} isFlexible>
          <Row gap={8}>
            <Column isFlexible>
              <Text numberOfLines={1}>{name}</Text>
            </Column>
            {busySpans && (
              <Text variant="caption" color={isBusy ? 'danger' : 'success'}>
                {t(isBusy ? 'busy' : 'free')}
              </Text>
            )}
          </Row>
          {busySpans && <BusyBar busySpans={busySpans} eventSpan={eventSpan} timeZone={timeZone} />}
        </Column>
        <IconButton
          icon={X}
          label={t('remove', { name })}
          onPress={() => onChange(userIds.filter((id) => id !== userId))}
        />
      </Row>
    );
  });
}

export function AttendeesField(props: AttendeesFieldProps): ReactNode {
  const { userIds, onChange } = props;
  const isOffline = useIsOffline();
  const [isPicking, setIsPicking] = useState(false);

  return (
    <Field label={t('attendees')} hint={isOffline && userIds.length > 0 ? t('busyUnknown') : undefined}>
      <Column gap={12}>
        {userIds.length > 0 && <AttendeeRows {...props} />}
        <Button icon={UserPlus} label={t('addColleagues')} onPress={() => setIsPicking(true)} />
      </Column>
      {isPicking && (
        <ColleaguesDialog
          title={t('attendees')}
          selectedIds={userIds}
          onChange={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: { height: 6, borderRadius: 2, backgroundColor: colors.fill },
  busy: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.control },
  event: {
    position: 'absolute',
    top: -2,
    bottom: -2,
    borderWidth: 2,
    borderRadius: 2,
    borderColor: colors.accent,
  },
}));
