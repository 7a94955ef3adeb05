import { CONTACTS, listCallableNumbers, type Party } from '@atrium/domain/contacts/rows';
import type { ReactNode } from 'react';

import { ContactLogSection } from '#platform/contact-log/lazy.ts';
import { CustomFieldValues } from '#platform/custom-fields/custom-field-values.tsx';
import { useHasLevel } from '#platform/data/viewer.ts';
import { useUserName } from '#platform/people/directory.ts';
import { useFormatPhoneNumber } from '#platform/people/use-format-phone-number.ts';
import type { SlotProps } from '#platform/slot-props.ts';
import { Slot } from '#platform/slot.tsx';
import { formatDay } from '#ui/format.ts';
import { PropertyRow, Section } from '#ui/section.tsx';
import { Text } from '#ui/text.tsx';

import { partyLogType } from '../log-type.ts';
import { AddressRow } from '../profile-section.tsx';
import { t } from '../translations.ts';
import type { PartyType } from './party-types.ts';

export function getActionTarget(party: Party): SlotProps['contact.actions'] {
  return {
    phoneNumbers: listCallableNumbers(party),
    emails: party.emails.map((entry) => entry.value),
  };
}

export function PartyAddresses({ party }: { party: Party }): ReactNode {
  const formatPhoneNumber = useFormatPhoneNumber();

  return (['phones', 'emails', 'postalAddresses'] as const).flatMap((field) =>
    party[field].map(({ label, value }, index) => (
      <AddressRow
        key={`${field}${index}`}
        label={t('labelledEntry', { name: t(field), label: t(label) })}
        value={field === 'phones' ? formatPhoneNumber(value) : value}
      />
    )),
  );
}

export function PartyActivity({ entity, id }: { entity: PartyType['entity']; id: string }): ReactNode {
  const canWrite = useHasLevel(CONTACTS, 'write');

  return (
    <>
      <ContactLogSection type={partyLogType} recordId={id} canEdit={canWrite} />
      <Slot name="timeline" link={{ kind: entity, id }} />
    </>
  );
}

/** `children` are further `PropertyRow`s. */
export function PartyDetails({
  entity,
  party,
  children,
}: {
  entity: PartyType['entity'];
  party: Party;
  children?: ReactNode;
}): ReactNode {
  const ownerName = useUserName(party.ownerId);
  const { lastContactAt } = party;

  return (
    <>
      <Section title={t('details')}>
        <PropertyRow label={t('lastContact')}>
          {lastContactAt === null ? t('never') : formatDay(lastContactAt)}
        </PropertyRow>
        <PropertyRow label={t('owner')}>{ownerName}</PropertyRow>
        {children}
        <CustomFieldValues entity={entity} values={party.custom} />
      </Section>
      {party.notes !== '' && (
        <Section title={t('notes')}>
          <Text selectable>{party.notes}</Text>
        </Section>
      )}
    </>
  );
}
