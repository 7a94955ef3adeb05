import { CONTACTS } from '@atrium/domain/contacts/rows';
import { router } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import User from 'lucide-react-native/icons/user';
import UserPlus from 'lucide-react-native/icons/user-plus';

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
