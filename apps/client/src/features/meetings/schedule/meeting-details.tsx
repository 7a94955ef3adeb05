import { getMeetingUrl } from '@atrium/domain/meetings/codes';
import type { Meeting } from '@atrium/domain/meetings/rows';
import Link from '@lucide/icons/icons/link';
import Radio from '@lucide/icons/icons/radio';
import type { ReactNode } from 'react';

import { useClient } from '#platform/data/client.ts';
import { useUserName, useUserNames } from '#platform/people/directory.ts';
import { Button } from '#ui/button.tsx';
import { ScrollView } from '#ui/scroll-view.tsx';
import { PropertyRow, Section } from '#ui/section.tsx';
import { Column } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';

import { copyLink } from '../copy-link.ts';
import { t } from '../translations.ts';
import { JoinButton } from './join-button.tsx';
import { describeMeetingTime } from './meeting-status.ts';

function InvitationSection({ meeting: { code, liveAudienceUrl } }: { meeting: Meeting }): ReactNode {
  const { api, replica } = useClient();

  return (
    <Section title={t('invitation')}>
      <Column gap={12}>
        <Text variant="label" color="text2">
          {t(code === null ? 'codePending' : 'invitationHint')}
        </Text>
        {code !== null && (
          <>
            <PropertyRow label={t('code')}>{code}</PropertyRow>
            <Button
              icon={Link}
              label={t('copyLink')}
              onPress={() => copyLink(getMeetingUrl(api.serverUrl, replica.viewer.workspaceId, code))}
            />
          </>
        )}
        {liveAudienceUrl !== null && (
          <Button icon={Radio} label={t('copyAudienceLink')} onPress={() => copyLink(liveAudienceUrl)} />
        )}
      </Column>
    </Section>
  );
}

export function MeetingDetails({ meeting }: { meeting: Meeting }): ReactNode {
  const hostName = useUserName(meeting.hostId);
  const attendees = [...useUserNames(meeting.attendeeIds), ...meeting.guestEmails];
  if (meeting.conversationId) attendees.unshift(t('conversationMembers'));

  return (
    <ScrollView>
      <Section>
        <Column gap={4}>
          <Text variant="title" selectable>
            {meeting.title}
          </Text>
          <Text color="text2">{describeMeetingTime(meeting)}</Text>
          {meeting.plannedAt !== null && (
            <Text variant="label" color="text3">
              {t('followsEvent')}
            </Text>
          )}
        </Column>
        <JoinButton meeting={meeting} isLarge />
      </Section>
      <Section title={t('people')}>
        <PropertyRow label={t('host')}>{hostName}</PropertyRow>
        {attendees.length > 0 && <PropertyRow label={t('attendees')}>{attendees.join('\n')}</PropertyRow>}
      </Section>
      <InvitationSection meeting={meeting} />
    </ScrollView>
  );
}
