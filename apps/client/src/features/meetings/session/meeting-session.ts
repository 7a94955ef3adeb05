import { translateMessage } from '@atrium/domain/engine/i18n';
import type { ChatMessage, CloseReason, HostAction } from '@atrium/domain/meetings/protocol';

import type { JoinedRoom, RoomListener, RoomTarget } from '#ports/meetings.ts';
import type { NativeCalls } from '#ports/native-calls.ts';
import type { Ports } from '#ports/ports.ts';
import { showToast } from '#ui/toast.tsx';

import { t } from '../translations.ts';
import { LocalMediaController } from './local-media.ts';
import { linkNativeCall } from './native-call.ts';
import { playRemoteAudio } from './remote-audio.ts';
import { createSessionStore, type Panel, type SessionStore } from './state.ts';
import { VisibleVideos } from './visible-videos.ts';

const MAX_KEPT_MESSAGE_COUNT = 1000;

export interface MeetingTarget extends RoomTarget {
  readonly title: string;
  readonly isGuest: boolean;
}

/** This device's session of one meeting, from the preview until it leaves. */
export class MeetingSession {
  readonly store: SessionStore;
  readonly localMedia: LocalMediaController;
  readonly visibleVideos: VisibleVideos;
  private room: JoinedRoom | undefined;

  constructor(
    readonly ports: Ports,
    readonly target: MeetingTarget,
    microphone: MediaStreamTrack | undefined,
  ) {
    this.store = createSessionStore(microphone);
    this.localMedia = new LocalMediaController(ports, this.store);
    this.visibleVideos = new VisibleVideos(this.store, ports.meetings.pictureInPicture, (tiles) =>
      this.room?.setVisibleTiles(tiles),
    );

    playRemoteAudio(ports.media, this.store);
    this.store.subscribe(({ media }, previous) => {
      if (media !== previous.media) this.room?.setLocalMedia(media);
    });
  }

  async join(): Promise<void> {
    const { store, ports } = this;
    if (!store.getState().isPreview) return;
    if (ports.nativeCalls?.hasCall()) return showToast({ message: t('callInProgress') });
    store.setState({ isPreview: false });

    if (ports.nativeCalls) await this.startNativeCall(ports.nativeCalls);
    if (store.getState().outcome) return;

    try {
      this.room = await ports.meetings.joinRoom(this.target, store.getState().media, this.createListener());
    } catch {
      return this.finish('unavailable');
    }

    if (store.getState().outcome) this.room.leave();
  }

  leave(): void {
    if (this.room) this.room.leave();
    else this.finish('left');
  }

  runHostAction(action: HostAction): void {
    this.room?.runHostAction(action);
  }

  setChatDraft(chatDraft: string): void {
    this.store.setState({ chatDraft });
  }

  sendChatDraft(): void {
    this.room?.sendChat(this.store.getState().chatDraft);
    this.setChatDraft('');
  }

  setPanel(panel: Panel | undefined): void {
    this.store.setState({ panel, ...(panel === 'chat' && { unreadCount: 0 }) });
  }

  setMinimised(isMinimised: boolean): void {
    this.store.setState({ isMinimised, panel: undefined });
  }

  /** A phone starts the audio session, and keeps it in the background, only for a native call. */
  private async startNativeCall(nativeCalls: NativeCalls): Promise<void> {
    const party = { id: 'meeting', displayName: this.target.title };

    try {
      linkNativeCall(this.store, await nativeCalls.startCall(party, { hasVideo: true }), {
        setMuted: (isMuted) => void this.localMedia.setMuted(isMuted),
        leave: () => this.leave(),
      });
    } catch {
      this.finish('unavailable', t('refusedBySystem'));
    }
  }

  private createListener(): RoomListener {
    return {
      onChange: (changes) => this.store.setState(changes),
      onChat: (message) => this.addMessage(message),
      onProblem: (detail) => showToast({ message: translateMessage(detail) }),
      onClose: (reason, detail) => this.finish(reason, detail),
      onMutedByHost: () => {
        void this.localMedia.setMuted(true);
        showToast({ message: t('mutedByHost') });
      },
    };
  }

  private addMessage(message: ChatMessage): void {
    this.store.setState(({ messages, panel, unreadCount }) => ({
      messages: [...messages, message].slice(-MAX_KEPT_MESSAGE_COUNT),
      unreadCount: panel === 'chat' ? 0 : unreadCount + 1,
    }));
  }

  private finish(reason: CloseReason, detail?: string): void {
    if (this.store.getState().outcome) return;

    this.room = undefined;
    this.store.setState({ outcome: { reason, detail }, remoteTracks: [], isMinimised: false });
    this.localMedia.close();
    this.visibleVideos.close();
  }
}
