import { contactKind } from '@atrium/domain/contacts/rows';
import { teamKind } from '@atrium/domain/organisation/team-rows';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useRow, useRows } from '#platform/data/rows.ts';
import { Screen } from '#platform/shell/screen.tsx';
import { MissingRow } from '#platform/shell/unavailable.tsx';
import { IconTile } from '#ui/avatar.tsx';
import { ScrollView } from '#ui/scroll-view.tsx';

import { teamLink } from './links.ts';
import { PROFILE_PICTURE_SIZE, ProfileSection } from './profile-section.tsx';
import { RelatedSection } from './related-section.tsx';
import { t } from './translations.ts';
import { useTeamMembers } from './use-team-members.ts';

export function TeamScreen(): ReactNode {
  const { teamId } = useLocalSearchParams<{ teamId: string }>();
  const { row: team, ...result } = useRow(teamKind, teamId);
  const members = useTeamMembers(teamId);
  const { rows: contacts } = useRows(contactKind, { where: { teamId } });

  return (
    <Screen title={t('team')} parentHref="/contacts" isDetailPane>
      {team ? (
        <ScrollView key={teamId}>
          <ProfileSection
            picture={<IconTile glyph={teamLink.icon} size={PROFILE_PICTURE_SIZE} />}
            name={team.name}
            subtitle={t('peopleCount', { count: members.length })}
          />
          <RelatedSection title={t('members')} items={members} emptyMessage={t('noMembers')} />
          <RelatedSection title={t('outsideContacts')} items={contacts} />
        </ScrollView>
      ) : (
        <MissingRow result={result} />
      )}
    </Screen>
  );
}
