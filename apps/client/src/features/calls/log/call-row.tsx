import type { Attachment } from '@atrium/domain/attachments/attachment';
import { markCallHeard } from '@atrium/domain/calls/commands';
import { type Call, callKind, getRemoteNumber } from '@atrium/domain/calls/rows';
import Ellipsis from '@lucide/icons/icons/ellipsis';
import PhoneIncoming from '@lucide/icons/icons/phone-incoming';
import PhoneMissed from '@lucide/icons/icons/phone-missed';
import PhoneOutgoing from '@lucide/icons/icons/phone-outgoing';
import Voicemail from '@lucide/icons/icons/voicemail';
import type { ComponentProps, ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { usePlayback } from '#platform/attachments/use-playback.ts';
import { useDispatch } from '#platform/data/client.ts';
import { Slot } from '#platform/slot.tsx';
import { AudioPlayer } from '#ui/audio-player.tsx';
import { IconButton } from '#ui/button.tsx';
import { formatDuration, formatRecentTime, joinDetails } from '#ui/format.ts';
import type { Glyph } from '#ui/icon.tsx';
import { ListRow } from '#ui/list-row.tsx';
import { Menu } from '#ui/menu.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { GUTTER } from '#ui/tokens.ts';

import { PartyAvatar, useParty } from '../party.tsx';
import { t } from '../translations.ts';
import { usePartyActions } from './use-party-actions.ts';

function getCallIcon({ status, direction }: Call): Glyph {
  if (status === 'voicemail') return Voicemail;
  if (status === 'missed') return PhoneMissed;
  return direction === 'in' ? PhoneIncoming : PhoneOutgoing;
}

function describeOutcome(call: Call): string[] {
  if (call.status === 'voicemail') return [t(call.heard ? 'voicemail' : 'voicemailNew')];
  if (call.status === 'missed') return [t('missed')];
  if (call.forwardedTo) return [];
  if (call.status !== 'ended') return [t(call.direction)];
  return [t(call.direction), call.answeredAt ? formatDuration(call.durationSec) : t('notAnswered')];
}

function CallMenu({
  call,
  renderTrigger,
}: { call: Call } & Pick<ComponentProps<typeof Menu>, 'renderTrigger'>): ReactNode {
  const number = getRemoteNumber(call);
  const party = useParty(number);
  const actions = usePartyActions(number, party);
  const item = {
    link: { kind: callKind.name, id: call.id },
    title: t('itemTitle', { name: party.name }),
    text: describeOutcome(call).join(' · '),
    communication: { channel: 'call' as const, at: call.startedAt, address: number },
  };

  return (
    <Menu
      label={party.name}
      items={actions}
      renderExtraRows={(onClose) => <Slot name="item.actions" item={item} onClose={onClose} />}
      renderTrigger={renderTrigger}
    />
  );
}

function CallSummary({ call, ...props }: { call: Call; ref?: Ref<View>; onPress: () => void }): ReactNode {
  const party = useParty(getRemoteNumber(call));
  const forwardTarget = useParty(call.forwardedTo ?? '');
  const detail = call.forwardedTo ? t('forwardedTo', { name: forwardTarget.name }) : party.details[0];

  return (
    <ListRow
      {...props}
      leading={<PartyAvatar owner={party.owner} />}
      title={party.name}
      preview={joinDetails([...describeOutcome(call), detail])}
      previewIcon={getCallIcon(call)}
      time={formatRecentTime(call.startedAt)}
      tone={call.status === 'missed' ? 'danger' : undefined}
      isUnread={!call.heard}
      hasDivider={!call.voicemail}
    />
  );
}

/** A tap plays it, so its menu has a button of its own. */
function VoicemailRow({ call, voicemail }: { call: Call; voicemail: Attachment }): ReactNode {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { isPlaying, positionSeconds, togglePlayback, seekTo } = usePlayback(voicemail.id);

  function handleToggle(): void {
    if (!call.heard) void dispatch(markCallHeard, { id: call.id });
    togglePlayback();
  }

  return (
    <View>
      <CallSummary call={call} onPress={handleToggle} />
      <Row gap={4} style={styles.player}>
        <Column isFlexible>
          <AudioPlayer
            label={t('voicemail')}
            waveform={voicemail.waveform}
            durationSeconds={voicemail.durationSec ?? 0}
            positionSeconds={positionSeconds}
            isPlaying={isPlaying}
            onToggle={handleToggle}
            onSeek={seekTo}
          />
        </Column>
        <CallMenu
          call={call}
          renderTrigger={(trigger) => <IconButton {...trigger} icon={Ellipsis} label={t('moreActions')} />}
        />
      </Row>
    </View>
  );
}

export function CallRow({ call }: { call: Call }): ReactNode {
  if (call.voicemail) return <VoicemailRow key={call.id} call={call} voicemail={call.voicemail} />;

  return <CallMenu call={call} renderTrigger={(trigger) => <CallSummary {...trigger} call={call} />} />;
}

const useStyles = createStyleHook(({ colors, isPhone }) => ({
  player: {
    marginStart: isPhone ? 72 : GUTTER,
    paddingEnd: GUTTER,
    paddingBottom: isPhone ? 12 : 8,
    borderBottomWidth: isPhone ? 1 : 0,
    borderColor: colors.line,
  },
}));
