import { setContactFavourite } from '@atrium/domain/contacts/favourite-commands';
import { companyKind, type Contact } from '@atrium/domain/contacts/rows';
import { teamKind } from '@atrium/domain/organisation/team-rows';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useRow } from '#platform/data/rows.ts';
import { Slot } from '#platform/slot.tsx';
import { Avatar } from '#ui/avatar.tsx';
import { PropertyRow } from '#ui/section.tsx';

import { FavouriteButton } from '../favourites.tsx';
import { PROFILE_PICTURE_SIZE, ProfileSection } from '../profile-section.tsx';
import { RelatedSection } from '../related-section.tsx';
import { t } from '../translations.ts';
import { ContactForm } from './contact-form.tsx';
import { PartyScreen } from './party-screen.tsx';
import { getActionTarget, PartyActivity, PartyAddresses, PartyDetails } from './party-sections.tsx';
import { contactType } from './party-types.ts';

function ContactPage({ party: contact }: { party: Contact }): ReactNode {
  const { row: company } = useRow(companyKind, contact.companyId);
  const { row: team } = useRow(teamKind, contact.teamId);
  const actionTarget = getActionTarget(contact);

  return (
    <>
      <ProfileSection
        picture={<Avatar id={contact.id} name={contact.name} size={PROFILE_PICTURE_SIZE} />}
        name={contact.name}
        subtitle={contact.jobTitle}
        actionTarget={actionTarget}
      >
        <PartyAddresses party={contact} />
      </ProfileSection>
      {company && <RelatedSection title={t('company')} items={[company]} />}
      <Slot name="contact.summary" {...actionTarget} contactId={contact.id} companyId={contact.companyId} />
      <PartyActivity entity="contact" id={contact.id} />
      <PartyDetails entity="contact" party={contact}>
        {team && <PropertyRow label={t('responsibleTeam')}>{team.name}</PropertyRow>}
      </PartyDetails>
    </>
  );
}

export function ContactScreen(): ReactNode {
  const parameters = useLocalSearchParams<{ contactId: string }>();
  const { contactId } = parameters;

  return (
    <PartyScreen
      key={JSON.stringify(parameters)}
      type={contactType}
      id={contactId}
      newTitle={t('newContact')}
      headerAction={<FavouriteButton id={contactId} command={setContactFavourite} />}
      Form={ContactForm}
      Page={ContactPage}
    />
  );
}
