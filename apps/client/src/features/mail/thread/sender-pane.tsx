import { companyKind, contactKind, listCallableNumbers } from '@atrium/domain/contacts/rows';
import { getDisplayName, parseAddress } from '@atrium/domain/mail/addresses';
import { userKind } from '@atrium/domain/organisation/rows';
import X from '@lucide/icons/icons/x';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useRow } from '#platform/data/rows.ts';
import { getLinkHref } from '#platform/links/link-href.ts';
import { useAddressOwner } from '#platform/people/address-lookup.ts';
import { useFormatPhoneNumber } from '#platform/people/use-format-phone-number.ts';
import { Slot } from '#platform/slot.tsx';
import { Button, IconButton } from '#ui/button.tsx';
import { Dialog } from '#ui/dialog.tsx';
import { Header } from '#ui/header.tsx';
import { ScrollView } from '#ui/scroll-view.tsx';
import { PropertyRow, Section } from '#ui/section.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';

import { t } from '../translations.ts';
import { SenderAvatar } from './sender-avatar.tsx';

function SenderProfile({ sender }: { sender: string }): ReactNode {
  const styles = useStyles();
  const { address } = parseAddress(sender);
  const owner = useAddressOwner(address);
  const { row: contact } = useRow(contactKind, owner?.id);
  const { row: company } = useRow(companyKind, contact ? contact.companyId : owner?.id);
  const formatPhoneNumber = useFormatPhoneNumber();
  const party = contact ?? company;
  const phoneNumbers = party ? listCallableNumbers(party) : [];
  const addresses = { phoneNumbers, emails: [address] };

  return (
    <>
      <Section>
        <Row gap={12}>
          <SenderAvatar sender={sender} size={44} />
          <Column isFlexible>
            <Text variant="heading">{owner?.name ?? getDisplayName(sender)}</Text>
            {contact?.jobTitle ? (
              <Text variant="label" color="text3">
                {contact.jobTitle}
              </Text>
            ) : null}
            <Text variant="label" color="text3" selectable>
              {address}
            </Text>
          </Column>
        </Row>
        <Row gap={8} style={styles.actions}>
          <Slot
            name="contact.actions"
            {...addresses}
            userId={owner?.kind === userKind.name ? owner.id : undefined}
          />
        </Row>
        {phoneNumbers[0] && (
          <PropertyRow label={t('phone')}>{formatPhoneNumber(phoneNumbers[0])}</PropertyRow>
        )}
        {company && <PropertyRow label={t('company')}>{company.name}</PropertyRow>}
        {owner && party && (
          <Button label={t('openProfile')} onPress={() => router.navigate(getLinkHref(owner))} />
        )}
      </Section>
      {party && (
        <Slot
          name="contact.summary"
          {...addresses}
          contactId={contact?.id ?? null}
          companyId={company?.id ?? null}
        />
      )}
    </>
  );
}

export function SenderPane({
  sender,
  isDocked,
  onClose,
}: {
  sender: string;
  isDocked: boolean;
  onClose: () => void;
}): ReactNode {
  const styles = useStyles();

  if (!isDocked) {
    return (
      <Dialog title={t('aboutSender')} layout="rows" onClose={onClose}>
        <SenderProfile sender={sender} />
      </Dialog>
    );
  }

  return (
    <Column style={styles.pane}>
      <Header
        title={t('aboutSender')}
        actions={<IconButton icon={X} label={t('close')} onPress={onClose} />}
      />
      <ScrollView>
        <SenderProfile sender={sender} />
      </ScrollView>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  pane: { width: 300, backgroundColor: colors.panel, borderStartWidth: 1, borderColor: colors.line },
  actions: { flexWrap: 'wrap' },
}));
