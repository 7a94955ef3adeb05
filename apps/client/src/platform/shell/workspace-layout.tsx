import { userKind } from '@atrium/domain/organisation/rows';
import { useIsFocused, Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ServerUrlContext } from '#ui/open-url.ts';
import { Column, Row } from '#ui/stack.tsx';
import { useTheme } from '#ui/theme.tsx';

import { useSessionState } from '../app.ts';
import { ClientContext } from '../data/client.ts';
import { useRow } from '../data/rows.ts';
import { useUserId } from '../data/viewer.ts';
import { useReturnParameters } from '../session/return-address.ts';
import { Slot } from '../slot.tsx';
import { DocumentTitle } from './document-title.tsx';
import { Rail, TabBar } from './navigation.tsx';
import { StatusBanners } from './status-banners.tsx';
import { overrideTabRouter } from './tab-router.ts';
import { TopBar } from './top-bar.tsx';

const SCREEN_OPTIONS = { headerShown: false };

/** A module stays mounted under the current one, where a browser's Tab key would otherwise reach it. */
function ModuleFrame({ children }: { children: ReactNode }): ReactNode {
  const webProps = { inert: !useIsFocused() };

  return (
    <Column isFlexible {...webProps}>
      {children}
    </Column>
  );
}

function renderModuleFrame({ children }: { children: ReactNode }): ReactElement {
  return <ModuleFrame>{children}</ModuleFrame>;
}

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
          <Tabs
            backBehavior="history"
            UNSTABLE_router={overrideTabRouter}
            tabBar={() => null}
            screenOptions={SCREEN_OPTIONS}
            screenLayout={renderModuleFrame}
          />
        </Column>
      </Row>
      <Slot name="shell.footer" />
      {isPhone && <TabBar />}
      <Slot name="shell.overlay" />
      {Platform.OS === 'web' && <DocumentTitle />}
    </SafeAreaView>
  );
}

/** Signing in leads back here, unless the session was ended on purpose. */
function SignInRedirect({ isReturning }: { isReturning: boolean }): ReactNode {
  const [returnParameters] = useState(useReturnParameters());
  return <Redirect href={{ pathname: '/sign-in', params: isReturning ? returnParameters : {} }} />;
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
      <ServerUrlContext value={session.client.api.serverUrl}>
        <AppShell />
      </ServerUrlContext>
    </ClientContext>
  );
}
