import { answerInvitation } from '@atrium/domain/calendar/invitation-commands';
import { CALENDAR, eventKind, invitationKind } from '@atrium/domain/calendar/rows';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useDispatch } from '#platform/data/client.ts';
import { NO_ROWS, useRows } from '#platform/data/rows.ts';
import { useHasLevel, useUserId } from '#platform/data/viewer.ts';
import { Button } from '#ui/button.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { RADIUS } from '#ui/tokens.ts';

import { describeSpan } from './dates.ts';
import { ResponseButtons } from './response-buttons.tsx';
import { describeSeries } from './rule-text.ts';
import { t } from './translations.ts';

const HEADINGS = { REQUEST: t('invitation'), CANCEL: t('cancellation'), REPLY: t('reply') };

export function InvitationCard({ messageId }: { messageId: string }): ReactNode {
  const styles = useStyles();
  const dispatch = useDispatch();
  const userId = useUserId();
  const canAnswer = useHasLevel(CALENDAR, 'write');
  const [invitation] = useRows(invitationKind, { where: { messageId } }).rows;
  const event = invitation?.events[0];
  const [storedEvent] = useRows(
    eventKind,
    event ? { where: { uid: event.uid, originalStart: event.originalStart } } : NO_ROWS,
  ).rows;
  if (!invitation || !event) return null;

  const { id, method } = invitation;
  const details =
    method === 'REQUEST' ? [describeSpan(event, event.isAllDay), describeSeries(event), event.location] : [];
  if (method === 'REPLY') {
    details.push(...Object.entries(event.responses).map(([email, response]) => `${email}: ${t(response)}`));
  }

  return (
    <Column role="group" aria-label={HEADINGS[method]} gap={10} padding={12} style={styles.card}>
      <Column gap={2}>
        <Text variant="caption" color={method === 'CANCEL' ? 'danger' : 'text3'}>
          {HEADINGS[method]}
        </Text>
        <Text variant="heading">{event.title}</Text>
        {details.filter(Boolean).map((detail) => (
          <Text key={detail} variant="label" color="text2">
            {detail}
          </Text>
        ))}
      </Column>
      {method === 'REQUEST' && canAnswer && (
        <ResponseButtons
          response={storedEvent?.responses[userId]}
          onRespond={(response) => void dispatch(answerInvitation, { id, response })}
        />
      )}
      {storedEvent && (
        <Row>
          <Button
            variant="link"
            label={t('showInCalendar')}
            onPress={() => router.navigate(`/calendar/${storedEvent.id}`)}
          />
        </Row>
      )}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.card,
    backgroundColor: colors.panel,
  },
}));
