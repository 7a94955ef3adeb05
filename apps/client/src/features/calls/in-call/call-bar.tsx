import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Slot } from '#platform/slot.tsx';
import type { PhoneCall } from '#ports/phone.ts';
import { CallControlChip } from '#ui/call-control.tsx';
import { PANE_PROPS } from '#ui/focus/markers.ts';
import { AboveOverlays } from '#ui/overlay.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { ThemeProvider, useTheme } from '#ui/theme.tsx';
import { COLORS, GUTTER } from '#ui/tokens.ts';
import { Touchable } from '#ui/touchable.tsx';

import { minimiseCall, useLineStore } from '../line/line-store.ts';
import { PartyAvatar, useParty } from '../party.tsx';
import { t } from '../translations.ts';
import { CallStatus } from './call-status.tsx';
import { useCallControls } from './use-call-controls.tsx';

const expandCall = (): void => useLineStore.setState({ isMinimised: false });

function CallSummary({ call }: { call: PhoneCall }): ReactNode {
  const state = useStore(call.store);
  const { layout } = useTheme();
  const { owner, name, company, details } = useParty(state.remoteNumber);

  return (
    <Row isFlexible gap={12}>
      <PartyAvatar owner={owner} size={32} />
      <Column style={styles.party}>
        <Text weight={600} numberOfLines={1}>
          {name}
        </Text>
        {details.length > 0 && (
          <Text variant="caption" color="text2" numberOfLines={1}>
            {details.join(' · ')}
          </Text>
        )}
      </Column>
      <CallStatus state={state} variant="body" />
      {company && layout === 'desktop' && (
        <Column style={styles.context}>
          <Slot name="call.context" companyId={company.id} />
        </Column>
      )}
    </Row>
  );
}

function ActiveCallBar({ call }: { call: PhoneCall }): ReactNode {
  const { isPhone, layout } = useTheme();
  const { controls, dialog } = useCallControls(call);

  return (
    <>
      <ThemeProvider scheme="dark">
        <Row {...PANE_PROPS} role="region" aria-label={t('currentCall')} gap={8} style={styles.bar}>
          {isPhone ? (
            <Touchable aria-label={t('returnToCall')} style={styles.expander} onPress={expandCall}>
              <CallSummary call={call} />
            </Touchable>
          ) : (
            <CallSummary call={call} />
          )}
          {controls
            .filter((control) => !isPhone || control.variant)
            .map((control) => (
              <CallControlChip key={control.label} {...control} isIconOnly={layout !== 'desktop'} />
            ))}
        </Row>
      </ThemeProvider>
      {dialog}
    </>
  );
}

function AnswerableCallBar({ call }: { call: PhoneCall }): ReactNode {
  const isRinging = useStore(call.store, ({ phase }) => phase === 'incoming');
  if (!isRinging) return <ActiveCallBar call={call} />;

  return (
    <AboveOverlays label={t('businessLine')} onClose={minimiseCall}>
      <ActiveCallBar call={call} />
    </AboveOverlays>
  );
}

/** Docked under every module. On phones it replaces the minimised call screen. */
export function CallBar(): ReactNode {
  const { isPhone } = useTheme();
  const { call, consultation, isMinimised } = useLineStore();
  if (!call || (isPhone && !isMinimised)) return null;

  const Bar = isMinimised ? ActiveCallBar : AnswerableCallBar;
  return <Bar call={consultation ?? call} />;
}

const styles = StyleSheet.create({
  bar: {
    // Above other features' overlays, so that a call shows during a meeting.
    zIndex: 1,
    minHeight: 56,
    paddingHorizontal: GUTTER,
    borderTopWidth: 1,
    borderColor: COLORS.dark.line,
    backgroundColor: COLORS.dark.surface,
  },
  expander: { flex: 1, flexDirection: 'row', alignSelf: 'stretch' },
  context: { flex: 1, alignItems: 'flex-start', marginStart: 20 },
  party: { flexShrink: 1, marginEnd: 8 },
});
