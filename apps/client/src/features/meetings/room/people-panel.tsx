import type { ParticipantView, RoomView } from '@atrium/domain/meetings/protocol';
import MicOff from '@lucide/icons/icons/mic-off';
import UserMinus from '@lucide/icons/icons/user-minus';
import X from '@lucide/icons/icons/x';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '#ui/avatar.tsx';
import { Button, IconButton } from '#ui/button.tsx';
import { ConfirmDialog } from '#ui/confirm-dialog.tsx';
import { MenuButton, type MenuItem } from '#ui/menu.tsx';
import { ScrollView } from '#ui/scroll-view.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { GUTTER } from '#ui/tokens.ts';

import { selectIsHost } from '../session/state.ts';
import { t } from '../translations.ts';
import { StatusIcon, useAudioStatus, useParticipantLabel } from './participant-status.tsx';
import { useMeetingSession, useMeetingState } from './session-context.ts';

interface ParticipantProps {
  participant: ParticipantView;
}

export function LobbyActions({ participant: { id: participantId, name } }: ParticipantProps): ReactNode {
  const session = useMeetingSession();

  return (
    <Row gap={4}>
      <IconButton
        icon={X}
        label={t('denyPerson', { name })}
        onPress={() => session.runHostAction({ type: 'remove', participantId })}
      />
      <Button
        variant="primary"
        label={t('admit')}
        aria-label={t('admitPerson', { name })}
        onPress={() => session.runHostAction({ type: 'admit', participantId })}
      />
    </Row>
  );
}

function HostMenu({ participant: { id: participantId, name, isMuted } }: ParticipantProps): ReactNode {
  const session = useMeetingSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const muteItem: MenuItem = {
    label: t('mute'),
    icon: MicOff,
    onSelect: () => session.runHostAction({ type: 'mute', participantId }),
  };
  const removeItem: MenuItem = {
    label: t('remove'),
    icon: UserMinus,
    isDestructive: true,
    onSelect: () => setIsConfirming(true),
  };

  return (
    <>
      <MenuButton
        label={name}
        buttonLabel={t('managePerson', { name })}
        items={isMuted ? [removeItem] : [muteItem, removeItem]}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('removeTitle', { name })}
          message={t('removeMessage')}
          confirmLabel={t('remove')}
          onConfirm={() => session.runHostAction({ type: 'remove', participantId })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function PersonRow({
  participant,
  caption,
  children,
}: ParticipantProps & { caption?: string; children: ReactNode }): ReactNode {
  const label = useParticipantLabel(participant);

  return (
    <Row role="listitem" gap={12} style={styles.row}>
      <Avatar id={participant.id} name={participant.name} size={32} />
      <Column isFlexible>
        <Text weight={500} numberOfLines={2}>
          {label}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color="text3">
            {caption}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}

function ParticipantRow({ participant }: ParticipantProps): ReactNode {
  const audioStatus = useAudioStatus(participant);
  const isHost = useMeetingState(selectIsHost);

  return (
    <PersonRow participant={participant}>
      {participant.isHandRaised && <StatusIcon status="handRaised" size={16} />}
      {isHost && participant.role !== 'host' && <HostMenu participant={participant} />}
      <StatusIcon status={audioStatus} size={16} />
    </PersonRow>
  );
}

export function PeoplePanel({ room: { lobby, participants } }: { room: RoomView }): ReactNode {
  const raisedHandsFirst = [...participants].sort(
    (left, right) => Number(right.isHandRaised) - Number(left.isHandRaised),
  );

  return (
    <ScrollView>
      <Column role="list">
        {lobby.map((participant) => (
          <PersonRow key={participant.id} participant={participant} caption={t('inLobby')}>
            <LobbyActions participant={participant} />
          </PersonRow>
        ))}
        {raisedHandsFirst.map((participant) => (
          <ParticipantRow key={participant.id} participant={participant} />
        ))}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 52, paddingHorizontal: GUTTER } });
