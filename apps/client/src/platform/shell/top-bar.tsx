import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Logo } from '#ui/logo.tsx';
import { Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { GUTTER, PANE_WIDTH, RADIUS } from '#ui/tokens.ts';
import { Touchable } from '#ui/touchable.tsx';

import { useUserId } from '../data/viewer.ts';
import { useWorkspace } from '../people/directory.ts';
import { UserAvatar } from '../people/user-avatar.tsx';
import { Slot } from '../slot.tsx';
import { t } from '../translations.ts';

export function TopBar(): ReactNode {
  const styles = useStyles();
  const workspace = useWorkspace();
  const userId = useUserId();

  return (
    <Row role="banner" gap={GUTTER} style={styles.bar}>
      <Row isFlexible gap={GUTTER}>
        <View style={styles.logo}>
          <Logo size={32} />
        </View>
        <Text variant="heading" numberOfLines={1} style={styles.name}>
          {workspace?.name}
        </Text>
      </Row>
      <Slot name="topBar.center" />
      <Row isFlexible justify="flex-end">
        <Slot name="topBar.actions" />
        <Slot name="account.status" />
        <Touchable
          aria-label={t('yourAccount')}
          style={styles.account}
          onPress={() => router.navigate('/settings')}
        >
          <UserAvatar userId={userId} size={32} showPresence />
        </Touchable>
      </Row>
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: { minHeight: 48, paddingEnd: 12, borderBottomWidth: 1, borderColor: colors.line },
  logo: { width: PANE_WIDTH.rail, alignItems: 'center' },
  name: { flexShrink: 1 },
  account: { padding: 4, borderRadius: RADIUS.full },
}));
