import { CONTACTS } from '@atrium/domain/contacts/rows';
import Phone from '@lucide/icons/icons/phone';
import User from '@lucide/icons/icons/user';
import UserPlus from '@lucide/icons/icons/user-plus';
import { router } from 'expo-router';

import { useHasLevel } from '#platform/data/viewer.ts';
import { getLinkHref } from '#platform/links/link-href.ts';
import type { MenuItem } from '#ui/menu.tsx';

import { placeCall } from '../line/call-actions.ts';
import type { Party } from '../party.tsx';
import { usePhoneNumbers } from '../phone-numbers.ts';
import { t } from '../translations.ts';
import { useCallServices } from '../use-call-services.ts';

export function usePartyActions(number: string, { owner, name }: Party): MenuItem[] {
  const services = useCallServices();
  const canAddContact = useHasLevel(CONTACTS, 'write');
  const phone = usePhoneNumbers().parseNumber(number);
  if (!phone) return [];

  const items: MenuItem[] = [
    { label: t('callName', { name }), icon: Phone, onSelect: () => void placeCall(services, phone) },
  ];
  if (owner) {
    items.push({ label: t('showContact'), icon: User, onSelect: () => router.navigate(getLinkHref(owner)) });
  } else if (canAddContact) {
    const href = `/contacts/new?phone=${encodeURIComponent(phone)}`;
    items.push({ label: t('addContact'), icon: UserPlus, onSelect: () => router.navigate(href) });
  }
  return items;
}
