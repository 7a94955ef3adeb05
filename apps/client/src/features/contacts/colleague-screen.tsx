import { setColleagueFavourite } from '@atrium/domain/contacts/favourite-commands';
import { type User, userKind } from '@atrium/domain/organisation/rows';
import { teamKind, teamMemberKind } from '@atrium/domain/organisation/team-rows';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useRow, useRows } from '#platform/data/rows.ts';
import { useUserId } from '#platform/data/viewer.ts';
import { useFormatPhoneNumber } from '#platform/people/use-format-phone-number.ts';
import { UserAvatar } from '#platform/people/user-avatar.tsx';
import { getPresenceLabel } from '#platform/presence/presence-labels.ts';
import { usePresence } from '#platform/presence/use-presence.ts';
import { Screen } from '#platform/shell/screen.tsx';
import { MissingRow } from '#platform/shell/unavailable.tsx';
import { joinDetails } from '#ui/format.ts';
import { ScrollView } from '#ui/scroll-view.tsx';

import { FavouriteButton } from './favourites.tsx';
import { AddressRow, PROFILE_PICTURE_SIZE, ProfileSection } from './profile-section.tsx';
import { RelatedSection } from './related-section.tsx';
import { t } from './translations.ts';

function ColleaguePage({ user }: { user: User }): ReactNode {
  const { id: userId, email, phoneExtension, businessNumber } = user;
  const { rows: memberships } = useRows(teamMemberKind, { where: { userId } });
  const teams = useRows(teamKind).rows.filter((team) => memberships.some(({ teamId }) => teamId === team.id));
  const presence = usePresence(userId);
  const formatPhoneNumber = useFormatPhoneNumber();
  const isReachable = useUserId() !== userId && !user.isDisabled;
  const phoneNumbers = [phoneExtension, businessNumber].filter((number) => number !== null);

  return (
    <ScrollView>
      <ProfileSection
        picture={<UserAvatar userId={userId} size={PROFILE_PICTURE_SIZE} showPresence={!user.isDisabled} />}
        name={user.name}
        subtitle={
          user.isDisabled
            ? t('disabledAccount')
            : joinDetails([user.title, presence && getPresenceLabel(presence)])
        }
        actionTarget={isReachable ? { userId, phoneNumbers, emails: [email] } : undefined}
      >
        {phoneExtension !== null && <AddressRow label={t('extension')} value={phoneExtension} />}
        {businessNumber !== null && (
          <AddressRow label={t('businessNumber')} value={formatPhoneNumber(businessNumber)} />
        )}
        <AddressRow label={t('emails')} value={email} />
      </ProfileSection>
      <RelatedSection title={t('teams')} items={teams} />
    </ScrollView>
  );
}

export function ColleagueScreen(): ReactNode {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const { row: user, ...result } = useRow(userKind, userId);

  return (
    <Screen
      title={t('colleague')}
      parentHref="/contacts"
      isDetailPane
      actions={user && <FavouriteButton id={userId} command={setColleagueFavourite} />}
    >
      {user ? <ColleaguePage key={userId} user={user} /> : <MissingRow result={result} />}
    </Screen>
  );
}
