import Copy from '@lucide/icons/icons/copy';
import { setStringAsync } from 'expo-clipboard';
import { type ReactNode, useMemo, useState } from 'react';

import { showError } from '#platform/errors.ts';
import type { SlotProps } from '#platform/slot-props.ts';
import { Slot } from '#platform/slot.tsx';
import { Button } from '#ui/button.tsx';
import { compareText } from '#ui/format.ts';
import { Icon } from '#ui/icon.tsx';
import { Section } from '#ui/section.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { showToast } from '#ui/toast.tsx';
import { GUTTER, RADIUS } from '#ui/tokens.ts';
import { Touchable } from '#ui/touchable.tsx';

import { type DirectoryItem, DirectoryRow } from './directory/directory-row.tsx';
import { t } from './translations.ts';

export const PROFILE_PICTURE_SIZE = 56;

const INITIAL_ITEM_COUNT = 10;
const ITEMS_PER_EXPANSION = 50;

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
  const styles = useStyles();

  async function copyValue(): Promise<void> {
    if (await setStringAsync(value)) showToast({ message: t('copied') });
  }

  return (
    <Touchable
      aria-label={t('copy', { label, value })}
      style={styles.address}
      onPress={() => void copyValue().catch(showError)}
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

/** Renders the first few of `items` inside a scrolling page, with a button for more. */
export function ExpandableItems<TItem>({
  items,
  renderItem,
}: {
  items: readonly TItem[];
  renderItem: (item: TItem) => ReactNode;
}): ReactNode {
  const [shownCount, setShownCount] = useState(INITIAL_ITEM_COUNT);

  return (
    <>
      {items.slice(0, shownCount).map(renderItem)}
      {items.length > shownCount && (
        <Button
          variant="link"
          label={t('showMore', { count: items.length - shownCount })}
          onPress={() => setShownCount(shownCount + ITEMS_PER_EXPANSION)}
        />
      )}
    </>
  );
}

interface RelatedSectionProps {
  title: string;
  items: readonly DirectoryItem[];
  /** Without it, an empty section is left out. */
  emptyMessage?: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function RelatedSection({
  items,
  emptyMessage,
  children,
  ...sectionProps
}: RelatedSectionProps): ReactNode {
  const styles = useStyles();
  const sortedItems = useMemo(
    () => [...items].sort((left, right) => compareText(left.name, right.name)),
    [items],
  );
  if (items.length === 0 && emptyMessage === undefined) return null;

  return (
    <Section {...sectionProps}>
      {items.length === 0 ? (
        <Text variant="label" color="text3">
          {emptyMessage}
        </Text>
      ) : (
        <Column style={styles.rows}>
          <ExpandableItems
            items={sortedItems}
            renderItem={(item) => <DirectoryRow key={item.id} item={item} />}
          />
        </Column>
      )}
      {children}
    </Section>
  );
}

const useStyles = createStyleHook(() => ({
  address: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: -8,
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderRadius: RADIUS.row,
  },
  // List rows bring their own padding.
  rows: { marginHorizontal: -GUTTER, marginVertical: -6 },
}));
