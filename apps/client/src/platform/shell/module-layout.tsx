import { Slot as RouteOutlet, Stack } from 'expo-router';
import { createContext, type ReactNode, use } from 'react';
import { View } from 'react-native';

import { createStyleHook, useTheme } from '#ui/theme.tsx';
import { PANE_WIDTH } from '#ui/tokens.ts';

import { ModuleGate } from './unavailable.tsx';

const STACK_OPTIONS = { headerShown: false };

const FirstScreenContext = createContext<ReactNode>(null);

interface ModuleLayoutProps {
  module: string;
  /** A list at the side, with the current route filling the rest. */
  sidebar?: ReactNode;
  /** The main view, with the current route as a detail pane beside it. */
  main?: ReactNode;
}

/** The layout of a module's routes: a stack of screens on phones, and panes on larger screens. */
export function ModuleLayout({ module, sidebar, main }: ModuleLayoutProps): ReactNode {
  const { isPhone } = useTheme();
  const styles = useStyles();

  return (
    <ModuleGate module={module}>
      {isPhone ? (
        <FirstScreenContext value={sidebar ?? main}>
          <Stack screenOptions={STACK_OPTIONS} />
        </FirstScreenContext>
      ) : (
        <View style={styles.panes}>
          {sidebar ? <View style={styles.sidebar}>{sidebar}</View> : null}
          {main}
          <RouteOutlet />
        </View>
      )}
    </ModuleGate>
  );
}

/** A module's index route. Phones show the layout's `sidebar` or `main` here, and larger screens `placeholder`. */
export function ModuleIndex({ placeholder }: { placeholder?: ReactNode }): ReactNode {
  const firstScreen = use(FirstScreenContext);
  return useTheme().isPhone ? firstScreen : placeholder;
}

const useStyles = createStyleHook(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.surface },
  sidebar: {
    width: PANE_WIDTH.list,
    borderEndWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
}));
