import X from '@lucide/icons/icons/x';
import { router, useNavigation } from 'expo-router';
import type { ReactNode } from 'react';

import { IconButton } from '#ui/button.tsx';
import { focusManager } from '#ui/focus-manager.ts';
import { PANE_PROPS } from '#ui/focus/markers.ts';
import { Header, type HeaderProps } from '#ui/header.tsx';
import { Column } from '#ui/stack.tsx';
import { createStyleHook, useTheme } from '#ui/theme.tsx';
import { OVERLAY_SHADOW, PANE_WIDTH } from '#ui/tokens.ts';

import { useHotkeys } from '../hotkeys/use-hotkeys.ts';
import { Slot } from '../slot.tsx';
import { t } from '../translations.ts';
import { StatusBanners } from './status-banners.tsx';
import { useBackButton } from './use-back-button.ts';

/** Leaves the current screen for its parent, also when the screen was opened by a link and has no history. */
export function returnTo(href: string): void {
  if (href === '/more') router.navigate(href);
  else router.dismissTo(href);
}

/** Android's back button would close the app on a screen that a link opened, since it has no history. */
export function useBackToParent(leaveScreen: (() => void) | undefined): void {
  useBackButton(useNavigation().canGoBack() ? undefined : leaveScreen);
}

interface ScreenProps extends Omit<HeaderProps, 'onBack'> {
  /** Where Back leads on phones. */
  parentHref?: string;
  /** In place of `parentHref`, for a pane that has no route of its own. */
  onLeave?: () => void;
  /** Docks beside the main view on desktops and floats over it on tablets, with a Close button. */
  isDetailPane?: boolean;
  /** Shows Back on larger screens too, for a screen that replaces its parent there. */
  hasBackButton?: boolean;
  children: ReactNode;
}

/** A header and its content: a whole screen on phones, and one pane on larger screens. */
export function Screen({
  parentHref,
  onLeave,
  isDetailPane,
  hasBackButton,
  actions,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const { isPhone, layout } = useTheme();
  const styles = useStyles();
  const leaveScreen = parentHref === undefined ? onLeave : (): void => returnTo(parentHref);
  useHotkeys([isDetailPane && leaveScreen && { keys: ['Escape'], label: t('close'), run: leaveScreen }]);
  // From More, the back button would lead here again.
  useBackToParent(parentHref === '/more' ? undefined : leaveScreen);

  return (
    <Column
      {...PANE_PROPS}
      ref={isDetailPane ? focusManager.moveKeyboardFocus : undefined}
      isFlexible={isPhone || !isDetailPane}
      style={isDetailPane && !isPhone && [styles.detail, layout === 'tablet' && styles.floating]}
    >
      <Header
        {...headerProps}
        onBack={isPhone || hasBackButton ? leaveScreen : undefined}
        actions={
          <>
            {isPhone && !isDetailPane && <Slot name="header.actions" />}
            {actions}
            {!isPhone && isDetailPane && <IconButton icon={X} label={t('close')} onPress={leaveScreen} />}
          </>
        }
      />
      {isPhone && <StatusBanners />}
      {children}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  detail: {
    width: PANE_WIDTH.detail,
    borderStartWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  floating: { position: 'absolute', top: 0, bottom: 0, end: 0, boxShadow: OVERLAY_SHADOW },
}));
