import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { FormScrollView } from '#ui/keyboard.ts';
import { Logo } from '#ui/logo.tsx';
import { Column } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';

interface EntryLayoutProps {
  title: string;
  subtitle: string;
  footnote?: string;
  children: ReactNode;
}

/** The frame of the screens that come before a session. */
export function EntryLayout({ title, subtitle, footnote, children }: EntryLayoutProps): ReactNode {
  const styles = useStyles();

  return (
    <SafeAreaView role="main" style={styles.screen}>
      <FormScrollView contentContainerStyle={styles.content}>
        <Column gap={24}>
          <Logo size={48} />
          <Column gap={6}>
            <Text variant="display" role="heading">
              {title}
            </Text>
            <Text color="text2">{subtitle}</Text>
          </Column>
          <Column gap={16}>{children}</Column>
        </Column>
        <Text variant="label" color="text3" style={styles.footnote}>
          {footnote}
        </Text>
      </FormScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyleHook(({ colors, isPhone }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: isPhone ? 'space-between' : 'center',
    gap: 32,
    width: '100%',
    maxWidth: 420,
    padding: 24,
    paddingTop: 48,
  },
  footnote: { textAlign: 'center' },
}));
