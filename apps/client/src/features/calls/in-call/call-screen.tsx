import { companyKind } from '@atrium/domain/contacts/rows';
import type { Link } from '@atrium/domain/engine/kind';
import Building from '@lucide/icons/icons/building';
import ChevronDown from '@lucide/icons/icons/chevron-down';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import { router, usePathname } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { getLinkHref } from '#platform/links/link-href.ts';
import { useTopOverlay } from '#platform/shell/top-overlay.ts';
import { useBackButton } from '#platform/shell/use-back-button.ts';
import { Slot } from '#platform/slot.tsx';
import type { PhoneCall } from '#ports/phone.ts';
import { IconTile } from '#ui/avatar.tsx';
import { IconButton } from '#ui/button.tsx';
import { CallControl } from '#ui/call-control.tsx';
import { LAYER_PROPS } from '#ui/focus/markers.ts';
import { Icon } from '#ui/icon.tsx';
import { ScrollView } from '#ui/scroll-view.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { GUTTER, RADIUS } from '#ui/tokens.ts';
import { Touchable } from '#ui/touchable.tsx';

import { minimiseCall } from '../line/line-store.ts';
import { PartyAvatar, useParty } from '../party.tsx';
import { t } from '../translations.ts';
import { CallStatus } from './call-status.tsx';
import { CallVideo, hasVideo } from './call-video.tsx';
import { useCallControls } from './use-call-controls.tsx';

function openLink(link: Link): void {
  minimiseCall();
  router.navigate(getLinkHref(link));
}

function useMinimiseOnNavigation(): void {
  const pathname = usePathname();
  const previousPathname = useRef(pathname);

  useEffect(() => {
    // An app that a call started redirects from `/`, and the dialer returns to the log as its call starts.
    const isAutomatic = previousPathname.current === '/' || pathname === '/calls';
    if (pathname !== previousPathname.current && !isAutomatic) minimiseCall();
    previousPathname.current = pathname;
  }, [pathname]);

  useBackButton(minimiseCall);
}

export function CallScreen({ call }: { call: PhoneCall }): ReactNode {
  const styles = useStyles();
  // `SafeAreaView` would find no provider among its native parents in an overlay.
  const { top, right, bottom, left } = useSafeAreaInsets();
  const state = useStore(call.store);
  const { owner, name, company, details } = useParty(state.remoteNumber);
  const { controls, dialog } = useCallControls(call);
  useMinimiseOnNavigation();
  useTopOverlay();
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View
      {...LAYER_PROPS}
      role="region"
      aria-label={t('currentCall')}
      accessibilityViewIsModal
      style={[
        StyleSheet.absoluteFill,
        styles.screen,
        { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
      ]}
    >
      <StatusBar style="light" />
      <Row style={styles.header}>
        <IconButton icon={ChevronDown} label={t('minimise')} onPress={minimiseCall} />
        <Text variant="label" color="text3" style={[styles.centered, styles.title]}>
          {t('businessLine')}
        </Text>
      </Row>
      <ScrollView contentContainerStyle={styles.content}>
        {!hasVideo(state) && <PartyAvatar owner={owner} size={96} />}
        <Column gap={4}>
          <Text variant="display" role="heading" style={styles.centered}>
            {name}
          </Text>
          <Text color="text2" style={styles.centered}>
            {details.join(' · ')}
          </Text>
        </Column>
        <CallStatus state={state} variant="title" />
        {hasVideo(state) && <CallVideo state={state} style={styles.video} />}
        {!hasVideo(state) && company && (
          <View style={styles.card}>
            <Touchable
              role="link"
              style={styles.company}
              onPress={() => openLink({ kind: companyKind.name, id: company.id })}
            >
              <IconTile glyph={Building} size={44} />
              <Text weight={600} style={styles.title}>
                {company.name}
              </Text>
              <Icon glyph={ChevronRight} />
            </Touchable>
            <Slot name="call.context" companyId={company.id} />
          </View>
        )}
      </ScrollView>
      <View style={styles.controls}>
        {controls.map((control) => (
          <CallControl
            key={control.label}
            {...control}
            style={controls.length % 4 === 0 ? styles.quarter : styles.third}
          />
        ))}
      </View>
      {dialog}
    </View>
  );
}

const useStyles = createStyleHook(({ cardStyle, colors }) => ({
  // Above other features' overlays, so that a call shows during a meeting.
  screen: { zIndex: 1, backgroundColor: colors.panel },
  header: { minHeight: 52, paddingStart: 6, paddingEnd: 50 },
  title: { flex: 1 },
  centered: { textAlign: 'center' },
  content: { flexGrow: 1, alignItems: 'center', gap: 12, padding: GUTTER },
  video: { flex: 1, alignSelf: 'stretch', minHeight: 180 },
  card: {
    ...cardStyle,
    alignSelf: 'stretch',
    marginTop: 12,
    gap: 12,
    padding: 12,
  },
  company: { flexDirection: 'row', alignItems: 'center', gap: 12, borderRadius: RADIUS.card },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    rowGap: 20,
    paddingHorizontal: 12,
    paddingTop: 8,
    paddingBottom: 24,
  },
  quarter: { width: '24%' },
  third: { width: '33%' },
}));
