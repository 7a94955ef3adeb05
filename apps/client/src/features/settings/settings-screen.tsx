import { ORGANISATION } from '@atrium/domain/organisation/rows';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useHasLevel } from '#platform/data/viewer.ts';
import { Screen } from '#platform/shell/screen.tsx';
import { Slot } from '#platform/slot.tsx';
import { FormScrollView } from '#ui/keyboard.ts';
import { Section } from '#ui/section.tsx';
import { Row } from '#ui/stack.tsx';
import { GUTTER } from '#ui/tokens.ts';

import { DevicesSection } from './devices-section.tsx';
import { ModuleVisibilitySection } from './module-visibility-section.tsx';
import { PasswordSetting } from './password-setting.tsx';
import { ProfileSection } from './profile-section.tsx';
import { SignOutButton } from './sign-out-button.tsx';
import { ThemeSection } from './theme-section.tsx';
import { t } from './translations.ts';
import { TwoStepSetting } from './two-step-setting.tsx';

export function SettingsScreen(): ReactNode {
  const isAdministrator = useHasLevel(ORGANISATION, 'admin');

  return (
    <Screen title={t('settings')} isLarge parentHref="/more">
      <FormScrollView contentContainerStyle={styles.content}>
        <ProfileSection />
        <Slot name="settings.section" />
        <ThemeSection />
        <Section title={t('security')}>
          <PasswordSetting />
          <TwoStepSetting />
        </Section>
        <DevicesSection />
        {isAdministrator && <ModuleVisibilitySection />}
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
