import { type Company, companyKind, type Contact, contactKind } from '@atrium/domain/contacts/rows';
import type { User } from '@atrium/domain/organisation/rows';
import type { Team } from '@atrium/domain/organisation/team-rows';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRow } from '#platform/data/rows.ts';
import { useFormatPhoneNumber } from '#platform/people/use-format-phone-number.ts';
import { UserAvatar } from '#platform/people/user-avatar.tsx';
import { Avatar, IconTile } from '#ui/avatar.tsx';
import { joinDetails } from '#ui/format.ts';
import { Icon } from '#ui/icon.tsx';
import { ListRow } from '#ui/list-row.tsx';
import { Text } from '#ui/text.tsx';

import { FilledStar } from '../favourites.tsx';
import { colleagueLink, companyLink, contactLink, teamLink } from '../links.ts';
import { t } from '../translations.ts';
import { useTeamMembers } from '../use-team-members.ts';

export type DirectoryItem = Contact | Company | User | Team;

interface RowOptions {
  isSelected?: boolean;
  isFavourite?: boolean;
  hasDivider?: boolean;
  /** Adds the e-mail address and the phone number, for a wide list. */
  hasColumns?: boolean;
}

interface LinkRowProps extends RowOptions {
  href: string;
  leading: ReactNode;
  title: string;
  preview: string;
  email?: string | null;
  phone?: string | null;
}

function PhoneCell({ phone }: Pick<LinkRowProps, 'phone'>): ReactNode {
  const formatPhoneNumber = useFormatPhoneNumber();

  return (
    <Text variant="label" color="text2" numberOfLines={1} style={styles.phone}>
      {phone && formatPhoneNumber(phone)}
    </Text>
  );
}

function LinkRow({
  href,
  preview,
  email,
  phone,
  isFavourite,
  hasColumns,
  ...props
}: LinkRowProps): ReactNode {
  return (
    <ListRow
      {...props}
      role="link"
      preview={preview || (hasColumns ? undefined : (email ?? phone ?? undefined))}
      trailing={
        <>
          {hasColumns && (
            <>
              <Text variant="label" color="text2" numberOfLines={1} style={styles.email}>
                {email}
              </Text>
              <PhoneCell phone={phone} />
            </>
          )}
          {isFavourite && (
            <View role="img" aria-label={t('favourite')}>
              <Icon glyph={FilledStar} size={16} color="accent" />
            </View>
          )}
          {hasColumns && !isFavourite && <View style={styles.starSpace} />}
        </>
      }
      onPress={() => router.navigate(href)}
    />
  );
}

function ContactRow({ contact: listedContact, ...options }: RowOptions & { contact: Contact }): ReactNode {
  // An edit shows here before the list has been filtered again.
  const { row: contact = listedContact } = useRow(contactKind, listedContact.id);
  const { row: company } = useRow(companyKind, contact.companyId);

  return (
    <LinkRow
      {...options}
      href={contactLink.getHref(contact)}
      leading={<Avatar id={contact.id} name={contact.name} />}
      title={contact.name}
      preview={joinDetails([contact.jobTitle, company?.name])}
      email={contact.email}
      phone={contact.phone}
    />
  );
}

function CompanyRow({ company, ...options }: RowOptions & { company: Company }): ReactNode {
  return (
    <LinkRow
      {...options}
      href={companyLink.getHref(company)}
      leading={<IconTile glyph={companyLink.icon} isSelected={options.isSelected} />}
      title={company.name}
      preview={company.website}
      email={company.email}
      phone={company.phone}
    />
  );
}

function ColleagueRow({ user, ...options }: RowOptions & { user: User }): ReactNode {
  return (
    <LinkRow
      {...options}
      href={colleagueLink.getHref(user)}
      leading={<UserAvatar userId={user.id} showPresence />}
      title={user.name}
      preview={joinDetails([user.title, t('colleague')])}
      email={user.email}
      phone={user.businessNumber ?? user.phoneExtension}
    />
  );
}

function TeamRow({ team, ...options }: RowOptions & { team: Team }): ReactNode {
  const members = useTeamMembers(team.id);

  return (
    <LinkRow
      {...options}
      href={teamLink.getHref(team)}
      leading={<IconTile glyph={teamLink.icon} isSelected={options.isSelected} />}
      title={team.name}
      preview={t('peopleCount', { count: members.length })}
    />
  );
}

export function DirectoryRow({ item, ...options }: RowOptions & { item: DirectoryItem }): ReactNode {
  if ('companyId' in item) return <ContactRow {...options} contact={item} />;
  if ('website' in item) return <CompanyRow {...options} company={item} />;
  if ('roleIds' in item) return <ColleagueRow {...options} user={item} />;
  return <TeamRow {...options} team={item} />;
}

const styles = StyleSheet.create({
  email: { width: '34%' },
  phone: { width: '20%' },
  starSpace: { width: 16 },
});
