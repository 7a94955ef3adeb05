import { type Company, contactKind, CONTACTS } from '@atrium/domain/contacts/rows';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useRows } from '#platform/data/rows.ts';
import { useHasLevel } from '#platform/data/viewer.ts';
import { Slot } from '#platform/slot.tsx';
import { IconTile } from '#ui/avatar.tsx';
import { Button } from '#ui/button.tsx';

import { companyLink } from '../links.ts';
import { PROFILE_PICTURE_SIZE, ProfileSection } from '../profile-section.tsx';
import { RelatedSection } from '../related-section.tsx';
import { t } from '../translations.ts';
import { CompanyForm } from './company-form.tsx';
import { PartyScreen } from './party-screen.tsx';
import { getActionTarget, PartyActivity, PartyAddresses, PartyDetails } from './party-sections.tsx';
import { companyType } from './party-types.ts';

function CompanyPage({ party: company }: { party: Company }): ReactNode {
  const { rows: contacts, isComplete } = useRows(contactKind, { where: { companyId: company.id } });
  const canWrite = useHasLevel(CONTACTS, 'write');
  const actionTarget = getActionTarget(company);
  const addContact = (): void => router.navigate(`/contacts/new?companyId=${company.id}`);

  return (
    <>
      <ProfileSection
        picture={<IconTile glyph={companyLink.icon} size={PROFILE_PICTURE_SIZE} />}
        name={company.name}
        subtitle={company.website}
        actionTarget={actionTarget}
      >
        <PartyAddresses party={company} />
      </ProfileSection>
      <RelatedSection
        title={t('people')}
        items={contacts}
        emptyMessage={isComplete ? t('noPeople') : undefined}
        action={canWrite && <Button variant="link" label={t('addContact')} onPress={addContact} />}
      />
      <Slot name="contact.summary" {...actionTarget} contactId={null} companyId={company.id} />
      <PartyActivity entity="company" id={company.id} />
      <PartyDetails entity="company" party={company} />
    </>
  );
}

export function CompanyScreen(): ReactNode {
  const { companyId } = useLocalSearchParams<{ companyId: string }>();

  return (
    <PartyScreen
      key={companyId}
      type={companyType}
      id={companyId}
      newTitle={t('newCompany')}
      Form={CompanyForm}
      Page={CompanyPage}
    />
  );
}
