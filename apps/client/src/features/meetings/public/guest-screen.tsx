import { translateMessage } from '@atrium/domain/engine/i18n';
import { type Problem, toProblem } from '@atrium/domain/engine/problem';
import type { RoomAddress } from '@atrium/domain/meetings/protocol';
import VideoOff from '@lucide/icons/icons/video-off';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { useAppServices, useSessionState } from '#platform/app.ts';
import { Button } from '#ui/button.tsx';
import { EmptyState, LoadingState } from '#ui/empty-state.tsx';

import { closeActiveSession, useActiveSession } from '../active-session.ts';
import { SessionView } from '../room/session-view.tsx';
import { fetchMeetingTitle } from '../session/open-session.ts';
import { t } from '../translations.ts';
import { GuestForm } from './guest-form.tsx';

function GuestFlow({ workspaceId, code }: RoomAddress): ReactNode {
  const serverUrl = useAppServices().ports.defaultServerUrl ?? '';
  const { session } = useActiveSession();
  const [lookup, setLookup] = useState<{ title: string } | Problem>();

  useEffect(() => {
    if (lookup) return;

    fetchMeetingTitle(serverUrl, { workspaceId, code }).then(
      (title) => setLookup({ title }),
      (error: unknown) => setLookup(toProblem(error)),
    );
  }, [lookup, serverUrl, workspaceId, code]);

  // No other screen shows a guest's meeting, so it must not outlast this one.
  useEffect(() => closeActiveSession, []);

  if (session) return <SessionView session={session} />;
  if (!lookup) return <LoadingState />;
  if ('title' in lookup) {
    return <GuestForm serverUrl={serverUrl} workspaceId={workspaceId} code={code} title={lookup.title} />;
  }

  const isInvalidLink = lookup.code === 'not_found' || lookup.code === 'invalid_input';
  return (
    <EmptyState
      icon={VideoOff}
      title={t('unavailableTitle')}
      message={isInvalidLink ? t('invalidLink') : translateMessage(lookup.detail)}
      action={!isInvalidLink && <Button isLarge label={t('tryAgain')} onPress={() => setLookup(undefined)} />}
    />
  );
}

/** Where a meeting's link leads. Someone who is signed in to the meeting's workspace joins as themselves. */
export function GuestScreen(): ReactNode {
  const { workspaceId, code } = useLocalSearchParams<RoomAddress>();
  const account = useSessionState();
  if (account.phase === 'starting') return null;

  const isColleague =
    account.phase !== 'signedOut' && account.client.replica.viewer.workspaceId === workspaceId;
  if (isColleague) return <Redirect href={{ pathname: '/meetings/join', params: { code } }} />;
  return <GuestFlow key={code} workspaceId={workspaceId} code={code} />;
}
