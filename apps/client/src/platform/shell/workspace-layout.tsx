import { userKind } from '@atrium/domain/organisation/rows';
import { Redirect, usePathname } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { type ReactNode, useState } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Column, Row } from '#ui/stack.tsx';
import { useTheme } from '#ui/theme.tsx';

import { useSessionState } from '../app.ts';
import { ClientContext } from '../data/client.ts';
import { useRow } from '../data/rows.ts';
import { useUserId } from '../data/viewer.ts';
import { Slot } from '../slot.tsx';
import { Rail, TabBar } from './navigation.tsx';
import { StatusBanners } from './status-banners.tsx';
import { TopBar } from './top-bar.tsx';

const SCREEN_OPTIONS = { headerShown: false };

function AppShell(): ReactNode {
  const { isPhone, colors } = useTheme();
  // Loads the directory, which every screen needs for names.
  useRow(userKind, useUserId());

  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: isPhone ? colors.surface : colors.panel }}>
      {!isPhone && <TopBar />}
      {!isPhone && <StatusBanners />}
      <Row isFlexible align="stretch">
        {!isPhone && <Rail />}
        <Column isFlexible role="main">
          <Tabs backBehavior="history" tabBar={() => null} screenOptions={SCREEN_OPTIONS} />
        </Column>
      </Row>
      <Slot name="shell.footer" />
      {isPhone && <TabBar />}
      <Slot name="shell.overlay" />
    </SafeAreaView>
  );
}

/** Signing in leads back here, unless the session was ended on purpose. */
function SignInRedirect({ isReturning }: { isReturning: boolean }): ReactNode {
  const [next] = useState(usePathname());
  return <Redirect href={{ pathname: '/sign-in', params: isReturning && next !== '/' ? { next } : {} }} />;
}

export function WorkspaceLayout(): ReactNode {
  const session = useSessionState();
  if (session.phase === 'starting') return null;
  if (session.phase === 'signedOut') {
    return (
      <SignInRedirect isReturning={!session.endProblem || session.endProblem.code === 'session_expired'} />
    );
  }

  return (
    <ClientContext value={session.client}>
      <AppShell />
    </ClientContext>
  );
}
