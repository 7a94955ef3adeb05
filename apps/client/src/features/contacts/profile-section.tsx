import Copy from '@lucide/icons/icons/copy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { SlotProps } from '#platform/slot-props.ts';
import { Slot } from '#platform/slot.tsx';
import { copyText } from '#ui/clipboard.ts';
import { Icon } from '#ui/icon.tsx';
import { Section } from '#ui/section.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { RADIUS } from '#ui/tokens.ts';
import { Touchable } from '#ui/touchable.tsx';

import { t } from './translations.ts';

export const PROFILE_PICTURE_SIZE = 56;

interface ProfileSectionProps {
  picture: ReactNode;
  name: string;
  subtitle: string;
  /** What the buttons of chat, calls and mail act on. */
  actionTarget?: SlotProps['contact.actions'];
  children?: ReactNode;
}

/** The first section of a page in the directory. */
export function ProfileSection({
  picture,
  name,
  subtitle,
  actionTarget,
  children,
}: ProfileSectionProps): ReactNode {
  return (
    <Section>
      <Row gap={12}>
        {picture}
        <Column isFlexible>
          <Text variant="title" role="heading" aria-level={2} selectable>
            {name}
          </Text>
          {subtitle !== '' && (
            <Text variant="label" color="text3" selectable>
              {subtitle}
            </Text>
          )}
        </Column>
      </Row>
      {actionTarget && actionTarget.emails.length + actionTarget.phoneNumbers.length > 0 && (
        <Row gap={8}>
          <Slot name="contact.actions" {...actionTarget} />
        </Row>
      )}
      {children ? <Column>{children}</Column> : null}
    </Section>
  );
}

/** A number or address, which is copied when pressed. */
export function AddressRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Touchable
      aria-label={t('copy', { label, value })}
      style={styles.address}
      onPress={() => void copyText(value)}
    >
      <Column isFlexible>
        <Text variant="caption" color="text3">
          {label}
        </Text>
        <Text>{value}</Text>
      </Column>
      <Icon glyph={Copy} size={16} color="text3" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  address: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: -8,
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderRadius: RADIUS.row,
  },
});
