import { type Company, companyKind, contactKind } from '@atrium/domain/contacts/rows';
import type { AddressOwner } from '@atrium/domain/engine/addresses';
import { userKind } from '@atrium/domain/organisation/rows';
import User from '@lucide/icons/icons/user';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRow } from '#platform/data/rows.ts';
import { useAddressOwner } from '#platform/people/address-lookup.ts';
import { UserAvatar } from '#platform/people/user-avatar.tsx';
import { Avatar, IconTile } from '#ui/avatar.tsx';
import { RADIUS } from '#ui/tokens.ts';

import { usePhoneNumbers } from './phone-numbers.ts';
import { t } from './translations.ts';

/** The result of looking up a phone number in the directory. */
export interface Party {
  readonly owner: AddressOwner | undefined;
  /** Falls back to the number. */
  readonly name: string;
  readonly company: Company | undefined;
  /** The company and the number. Empty if `name` is the number. */
  readonly details: readonly string[];
}

export function useParty(number: string): Party {
  const { formatNumber } = usePhoneNumbers();
  const owner = useAddressOwner(number);
  const contact = useRow(contactKind, owner?.kind === contactKind.name ? owner.id : null).row;
  const company = useRow(companyKind, contact?.companyId).row;
  if (!owner) return { owner, company, name: formatNumber(number), details: [] };

  const isExtension = owner.kind === userKind.name && !number.startsWith('+');
  const numberLabel = isExtension ? t('extension', { number }) : formatNumber(number);
  return { owner, company, name: owner.name, details: company ? [company.name, numberLabel] : [numberLabel] };
}

export function PartyAvatar({ owner, size }: Pick<Party, 'owner'> & { size?: number }): ReactNode {
  if (owner?.kind === userKind.name) return <UserAvatar userId={owner.id} size={size} />;
  if (owner) return <Avatar id={owner.id} name={owner.name} size={size} />;

  return (
    <View style={styles.round}>
      <IconTile glyph={User} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  round: { borderRadius: RADIUS.full, overflow: 'hidden' },
});
