import ChevronRight from '@lucide/icons/icons/chevron-right';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconTile } from '#ui/avatar.tsx';
import { Divider } from '#ui/divider.tsx';
import { Icon } from '#ui/icon.tsx';
import { ListRow } from '#ui/list-row.tsx';
import { ScrollView } from '#ui/scroll-view.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { GUTTER } from '#ui/tokens.ts';

import { useDestinations, useUserId } from '../data/viewer.ts';
import type { Destination } from '../feature.ts';
import { useUserName, useWorkspace } from '../people/directory.ts';
import { UserAvatar } from '../people/user-avatar.tsx';
import { Slot } from '../slot.tsx';
import { t } from '../translations.ts';
import { Screen } from './screen.tsx';

function DestinationGroup({ placement }: Pick<Destination, 'placement'>): ReactNode {
  const destinations = useDestinations().filter((destination) => destination.placement === placement);
  if (destinations.length === 0) return null;

  return (
    <Column gap={6} style={{ paddingBottom: 6 }}>
      <Divider />
      <Column>
        {destinations.map(({ href, label, icon, Summary }) => (
          <ListRow
            key={href}
            role="link"
            leading={<IconTile glyph={icon} size={36} />}
            title={label}
            trailing={
              <>
                {Summary && <Summary />}
                <Icon glyph={ChevronRight} size={16} color="text3" />
              </>
            }
            onPress={() => router.navigate(href)}
          />
        ))}
      </Column>
    </Column>
  );
}

export function MoreScreen(): ReactNode {
  const userId = useUserId();
  const name = useUserName(userId);
  const workspace = useWorkspace();

  return (
    <Screen title={t('more')} isLarge>
      <ScrollView>
        <Row gap={12} padding={GUTTER}>
          <UserAvatar userId={userId} size={56} showPresence />
          <Column isFlexible>
            <Text variant="heading" numberOfLines={1}>
              {name}
            </Text>
            <Text variant="label" color="text3" numberOfLines={1}>
              {workspace?.name}
            </Text>
          </Column>
          <Slot name="account.status" />
        </Row>
        <DestinationGroup placement="more" />
        <DestinationGroup placement="footer" />
      </ScrollView>
    </Screen>
  );
}
