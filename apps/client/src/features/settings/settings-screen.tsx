import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useUserId } from '#platform/data/viewer.ts';
import { useUser } from '#platform/people/directory.ts';
import { UserAvatar } from '#platform/people/user-avatar.tsx';
import { Screen } from '#platform/shell/screen.tsx';
import { Slot } from '#platform/slot.tsx';
import { FormScrollView } from '#ui/keyboard.ts';
import { Section } from '#ui/section.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { GUTTER } from '#ui/tokens.ts';

import { SignOutButton } from './sign-out-button.tsx';
import { t } from './translations.ts';

export function SettingsScreen(): ReactNode {
  const userId = useUserId();
  const user = useUser(userId);

  return (
    <Screen title={t('settings')} isLarge parentHref="/more">
      <FormScrollView contentContainerStyle={styles.content}>
        <Section>
          <Row gap={12}>
            <UserAvatar userId={userId} size={56} />
            <Column isFlexible>
              <Text variant="heading">{user?.name}</Text>
              <Text variant="label" color="text3">
                {user?.email}
              </Text>
            </Column>
          </Row>
        </Section>
        <Slot name="settings.section" />
        <Row padding={GUTTER}>
          <SignOutButton />
        </Row>
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignSelf: 'center', width: '100%', maxWidth: 640 },
});
