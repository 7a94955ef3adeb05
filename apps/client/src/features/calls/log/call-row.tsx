import { markCallHeard } from '@atrium/domain/calls/commands';
import { type Call, callKind, getRemoteNumber } from '@atrium/domain/calls/rows';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import PhoneOutgoing from 'lucide-react-native/icons/phone-outgoing';
import Voicemail from 'lucide-react-native/icons/voicemail';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AudioAttachment } from '#platform/attachments/audio-attachment.tsx';
import { useDispatch } from '#platform/data/client.ts';
import { Slot } from '#platform/slot.tsx';
import { formatDuration, formatRecentTime } from '#ui/format.ts';
import type { Glyph } from '#ui/icon.tsx';
import { ListRow } from '#ui/list-row.tsx';
import { Menu } from '#ui/menu.tsx';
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

export function CallRow({ call }: { call: Call }): ReactNode {
  const styles = useStyles();
  const dispatch = useDispatch();
  const number = getRemoteNumber(call);
  const party = useParty(number);
  const actions = usePartyActions(number, party);
  const forwardTarget = useParty(call.forwardedTo ?? '');
  const detail = call.forwardedTo ? t('forwardedTo', { name: forwardTarget.name }) : party.details[0];
  const item = {
    link: { kind: callKind.name, id: call.id },
    title: t('itemTitle', { name: party.name }),
    text: describeOutcome(call).join(' · '),
    communication: { channel: 'call' as const, at: call.startedAt, address: number },
  };

  return (
    <View>
      <Menu
        label={party.name}
        items={actions}
        renderExtraRows={(onClose) => <Slot name="item.actions" item={item} onClose={onClose} />}
        renderTrigger={(trigger) => (
          <ListRow
            {...trigger}
            leading={<PartyAvatar owner={party.owner} />}
            title={party.name}
            preview={[...describeOutcome(call), detail].filter(Boolean).join(' · ')}
            previewIcon={getCallIcon(call)}
            time={formatRecentTime(call.startedAt)}
            tone={call.status === 'missed' ? 'danger' : undefined}
            isUnread={!call.heard}
            hasDivider={!call.voicemail}
            disabled={actions.length === 0}
          />
        )}
      />
      {call.voicemail && (
        <View style={styles.player}>
          <AudioAttachment
            attachment={call.voicemail}
            label={t('voicemail')}
            onPlay={call.heard ? undefined : () => void dispatch(markCallHeard, { id: call.id })}
          />
        </View>
      )}
    </View>
  );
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
