import TriangleAlert from '@lucide/icons/icons/triangle-exclamation-point';
import {
  DarkTheme,
  DefaultTheme,
  type ErrorBoundaryProps,
  ThemeProvider as NavigationThemeProvider,
  Slot,
} from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode, useMemo } from 'react';
import { useColorScheme, View } from 'react-native';

import { Button } from '#ui/button.tsx';
import { EmptyState } from '#ui/empty-state.tsx';
import { focusManager } from '#ui/focus-manager.ts';
import { useFontsReady } from '#ui/font-loading.ts';
import { KeyboardRoot } from '#ui/keyboard.ts';
import { ThemeProvider } from '#ui/theme.tsx';
import { ToastHost } from '#ui/toast.tsx';
import { COLORS } from '#ui/tokens.ts';

import { useAppServices, useThemePreference } from '../app.ts';
import { MicrophonePrompt } from '../media/microphone-prompt.tsx';
import { t } from '../translations.ts';

function ThemedRoot({ children }: { children: ReactNode }): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const preference = useThemePreference();
  const scheme = preference === 'system' ? systemScheme : preference;
  const { surface } = COLORS[scheme];
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: surface } };
  }, [scheme, surface]);

  return (
    <ThemeProvider scheme={scheme}>
      <NavigationThemeProvider value={navigationTheme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <View style={{ flex: 1, backgroundColor: surface }}>{children}</View>
      </NavigationThemeProvider>
    </ThemeProvider>
  );
}

export function RootLayout(): ReactNode {
  const areFontsReady = useFontsReady();
  useEffect(() => focusManager.enhanceControls(), []);

  if (!areFontsReady) return null;

  return (
    <KeyboardRoot>
      <ThemedRoot>
        <Slot />
        <MicrophonePrompt />
        <ToastHost />
      </ThemedRoot>
    </KeyboardRoot>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { updates } = useAppServices().ports;

  // After an upgrade, the server no longer has the chunks of the running version.
  async function recoverApp(): Promise<void> {
    if (updates && (await updates.checkForUpdate().catch(() => false))) await updates.applyUpdate();
    else await retry();
  }

  return (
    <ThemedRoot>
      <EmptyState
        icon={TriangleAlert}
        title={t('crashTitle')}
        message={t('crashMessage')}
        action={<Button variant="primary" label={t('tryAgain')} onPress={() => void recoverApp()} />}
      />
    </ThemedRoot>
  );
}
