import type { Alert } from '@atrium/domain/notifications/alert';
import Bell from '@lucide/icons/icons/bell';
import X from '@lucide/icons/icons/x';
import { usePathname } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppServices } from '#platform/app.ts';
import { useAllLinkTargets } from '#platform/links/use-link-target.ts';
import { IconTile } from '#ui/avatar.tsx';
import { IconButton } from '#ui/button.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook, useTheme } from '#ui/theme.tsx';
import { GUTTER, OVERLAY_SHADOW, PANE_WIDTH, RADIUS } from '#ui/tokens.ts';
import { Touchable } from '#ui/touchable.tsx';

import { hideAlerts, useAlerts } from './alert-store.ts';
import { usePermissionStore } from './permission.ts';
import { t } from './translations.ts';
import { TurnOnButton } from './turn-on-button.tsx';
import { useOpenAlert } from './use-open-alert.ts';

const VISIBLE_MS = 8000;

function AlertCard({ alert }: { alert: Alert }): ReactNode {
  const styles = useStyles();
  const openAlert = useOpenAlert();
  const target = useAllLinkTargets().find((candidate) => candidate.kind.name === alert.link.kind);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${alert.title}. ${alert.text}`);
    const timer = setTimeout(() => hideAlerts([alert.topic]), VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [alert]);

  return (
    <Row style={styles.card}>
      <Touchable role="link" style={styles.content} onPress={() => openAlert(alert)}>
        <IconTile glyph={target?.icon ?? Bell} size={36} />
        <Column isFlexible>
          <Text variant="label" weight={600} numberOfLines={1}>
            {alert.title}
          </Text>
          <Text variant="label" color="text2" numberOfLines={2}>
            {alert.text}
          </Text>
        </Column>
      </Touchable>
      <IconButton icon={X} label={t('dismiss')} onPress={() => hideAlerts([alert.topic])} />
    </Row>
  );
}

/** Shows alerts inside the app, and opens those that were tapped outside it. */
export function AlertStack(): ReactNode {
  const { isPhone } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { alerts } = useAlerts();
  const { notifications } = useAppServices().ports;
  const openAlert = useOpenAlert();
  const canOfferPermission =
    usePermissionStore().permission === 'undetermined' && notifications.requiresGesture;

  // At a cold start, the redirect from `/` would replace the screen that the tap opened.
  const canNavigate = usePathname() !== '/';
  useEffect(
    () => (canNavigate ? notifications.onAlertOpened(openAlert) : undefined),
    [canNavigate, notifications, openAlert],
  );

  return (
    <View
      role="region"
      aria-live="polite"
      aria-label={t('notifications')}
      style={[styles.stack, { marginTop: insets.top }]}
    >
      {(isPhone ? alerts.slice(0, 1) : alerts).map((alert) => (
        <AlertCard key={alert.topic} alert={alert} />
      ))}
      {alerts.length > 0 && canOfferPermission && !isPhone && (
        <Row style={styles.card}>
          <Text variant="label" color="text2" style={styles.offer}>
            {t('backgroundOffer')}
          </Text>
          <TurnOnButton />
        </Row>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ cardStyle, isPhone }) => ({
  // Below the headers, so that it does not cover their buttons.
  stack: {
    position: 'absolute',
    gap: 8,
    pointerEvents: 'box-none',
    ...(isPhone ? { top: 56, start: 8, end: 8 } : { top: 112, end: GUTTER, width: PANE_WIDTH.detail }),
  },
  card: {
    ...cardStyle,
    padding: 4,
    boxShadow: OVERLAY_SHADOW,
  },
  offer: { flex: 1, paddingStart: 8 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 8,
    borderRadius: RADIUS.row,
  },
}));
