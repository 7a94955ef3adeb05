import { isActiveAdministrator } from '@atrium/domain/organisation/roles';
import { roleKind, userKind, workspaceKind } from '@atrium/domain/organisation/rows';
import type { SessionUser } from '@atrium/sync/api/api-client';
import { Alert, AppShell, Burger, Button, Group, NavLink, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { ExternalLink } from 'lucide-react';
import { type ReactNode, Suspense } from 'react';
import { Navigate, NavLink as RouterLink, Route, Routes } from 'react-router';

import { api, setSessionUser, useAllRows, useSessionUser } from './api.ts';
import { showError } from './errors.ts';
import logoUrl from './logo.svg';
import { type ConsoleModule, type ConsolePage, ModulesContext } from './module.ts';
import { PublicUrlNotice } from './public-url-notice.tsx';
import { QueryView } from './query-view.tsx';
import { SignInPage } from './sign-in/sign-in-page.tsx';
import { t } from './translations.ts';

function PageRoutes({ pages }: { pages: readonly ConsolePage[] }): ReactNode {
  return (
    <Suspense>
      <Routes>
        {pages.map(({ path, Component }) => (
          <Route key={path} path={`${path}/*`} element={<Component />} />
        ))}
        <Route path="*" element={<Navigate replace to={`/${pages[0]?.path}`} />} />
      </Routes>
    </Suspense>
  );
}

function ConsoleShell({ user, pages }: { user: SessionUser; pages: readonly ConsolePage[] }): ReactNode {
  const [isMenuOpen, menu] = useDisclosure();
  const roles = useAllRows(roleKind);
  const workspace = useAllRows(workspaceKind).data?.[0];
  // The session holds the user as of sign-in, and their roles can change.
  const currentUser = useAllRows(userKind, { id: user.id }).data?.[0] ?? user;
  const isAdministrator = isActiveAdministrator(currentUser, roles.data ?? []);

  return (
    <AppShell
      header={{ height: 48 }}
      navbar={{ width: 220, breakpoint: 'sm', collapsed: { mobile: !isMenuOpen } }}
      padding="lg"
    >
      <AppShell.Header bg="var(--atrium-panel)">
        <Group h="100%" px="md" gap="sm" wrap="nowrap">
          <Burger
            opened={isMenuOpen}
            hiddenFrom="sm"
            size="sm"
            aria-label={t('menu')}
            onClick={menu.toggle}
          />
          <img src={logoUrl} alt={t('consoleName')} width={32} height={32} />
          <Text fw={600} flex={1} truncate>
            {workspace?.name}
          </Text>
          <Text size="sm" c="dimmed" visibleFrom="sm">
            {user.email}
          </Text>
          <Button
            variant="default"
            size="xs"
            onClick={() => void api.signOut().then(() => setSessionUser(null), showError)}
          >
            {t('signOut')}
          </Button>
        </Group>
      </AppShell.Header>

      {/* A collapsed navbar is only moved off the screen, where Tab would still visit it. */}
      <AppShell.Navbar visibleFrom={isMenuOpen ? undefined : 'sm'} p="xs" bg="var(--atrium-panel)">
        {isAdministrator &&
          pages.map(({ path, label, icon: Icon }) => (
            <NavLink
              key={path}
              component={RouterLink}
              to={`/${path}`}
              label={label}
              leftSection={<Icon size={16} />}
              bdrs="md"
              onClick={menu.close}
            />
          ))}
        <NavLink href="/" label={t('openApp')} leftSection={<ExternalLink size={16} />} bdrs="md" mt="auto" />
      </AppShell.Navbar>

      <AppShell.Main>
        {isAdministrator && <PublicUrlNotice />}
        <QueryView query={roles}>
          {() =>
            isAdministrator ? (
              <PageRoutes pages={pages} />
            ) : (
              <Alert title={t('noAccessTitle')}>{t('noAccessMessage')}</Alert>
            )
          }
        </QueryView>
      </AppShell.Main>
    </AppShell>
  );
}

export function ConsoleApp({ modules }: { modules: readonly ConsoleModule[] }): ReactNode {
  const pages = modules.flatMap((module) => module.pages ?? []);

  return (
    <ModulesContext value={modules}>
      <QueryView query={useSessionUser()}>
        {(user) => (user ? <ConsoleShell user={user} pages={pages} /> : <SignInPage />)}
      </QueryView>
    </ModulesContext>
  );
}
