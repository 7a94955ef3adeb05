import { ROOM_LOOKUP_PATH, type RoomAddress } from '@atrium/domain/meetings/protocol';
import { fetchJson } from '@atrium/sync/api/http';
import type { SyncClient } from '@atrium/sync/client';
import { Keyboard } from 'react-native';

import { showError } from '#platform/errors.ts';
import { requestTrack, useMicrophonePrompt } from '#platform/media/capture.ts';
import type { Ports } from '#ports/ports.ts';
import { showToast } from '#ui/toast.tsx';

import { setActiveSession, useActiveSession } from '../active-session.ts';
import { t } from '../translations.ts';
import { MeetingSession, type MeetingTarget } from './meeting-session.ts';

export async function fetchMeetingTitle(serverUrl: string, address: RoomAddress): Promise<string> {
  const { title } = (await fetchJson(`${serverUrl}${ROOM_LOOKUP_PATH}`, { body: address })) as {
    title: string;
  };
  return title;
}

export function createMemberTarget({ api, replica }: SyncClient, title: string, code: string): MeetingTarget {
  return {
    title,
    code,
    isGuest: false,
    serverUrl: api.serverUrl,
    workspaceId: replica.viewer.workspaceId,
    getCredentials: async () => ({ accessToken: await api.getAccessToken() }),
  };
}

/**
 * Opens a meeting's preview, or returns to the meeting in progress. A function as `target`
 * runs once the microphone is allowed, so that a denial creates no meeting.
 */
export async function openSession(
  ports: Ports,
  target: MeetingTarget | (() => Promise<MeetingTarget>),
): Promise<void> {
  Keyboard.dismiss();

  const currentSession = useActiveSession.getState().session;
  if (currentSession && !currentSession.store.getState().outcome) {
    const isSameMeeting = 'code' in target && target.code === currentSession.target.code;
    if (!isSameMeeting) showToast({ message: t('alreadyInMeeting') });
    return currentSession.setMinimised(false);
  }

  const microphone = await requestTrack(ports, 'microphone');
  // Someone who has no microphone at all can still listen.
  if (!microphone && useMicrophonePrompt.getState().isOpen) return;

  try {
    const session = new MeetingSession(ports, 'code' in target ? target : await target(), microphone);
    setActiveSession(session);
    void session.localMedia.startCapture('camera');
  } catch (error) {
    if (microphone) ports.media.releaseTrack(microphone);
    showError(error);
  }
}
