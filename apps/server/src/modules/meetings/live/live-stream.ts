import { noop, once } from 'es-toolkit';

import { ThrottledTask } from '#platform/throttled-task';
import type { Broadcast, BroadcastSources } from '#ports/media-server';

import { loadMediaSettings } from '../media-settings.ts';
import { publishNotice } from '../room/notices.ts';
import { type RoomContext, updateRoom } from '../room/store.ts';
import { deleteLiveFiles, writeLiveFile } from './files.ts';

/** Only the host can stop a stream, so it ends if they stay disconnected for this long. */
const HOST_ABSENCE_TIMEOUT_MS = 60_000;
const FAILURE_DETAIL =
  'The live stream stopped. If this happens again, ask your administrator to test the media server.';

interface LiveStreamOptions {
  readonly roomId: string;
  readonly token: string;
  readonly hostId: string;
}

/** Runs one broadcast on this process, and stores its files for the audience. */
export class LiveStream {
  readonly token: string;
  private readonly broadcast: Promise<Broadcast>;
  private readonly sourceUpdate = new ThrottledTask(() => this.applySources());
  private readonly hostAbsenceTimer = setTimeout(() => void this.stop(), HOST_ABSENCE_TIMEOUT_MS);
  private sources: BroadcastSources | undefined;
  private isStopped = false;

  constructor(
    private readonly context: RoomContext,
    private readonly options: LiveStreamOptions,
  ) {
    this.token = options.token;
    this.broadcast = this.startBroadcast();
    this.broadcast.catch((error: unknown) => this.handleFailure(error));
  }

  /** Ends the audience link and deletes the files. It never rejects. */
  readonly stop = once(async (): Promise<void> => {
    const { context, token } = this;
    this.isStopped = true;
    clearTimeout(this.hostAbsenceTimer);

    try {
      await this.sourceUpdate.close();
      await this.broadcast.then((broadcast) => broadcast.stop(), noop);
      await updateRoom(context, (room) => (room?.live?.token === token ? { ...room, live: null } : room));
      await deleteLiveFiles(context, token);
    } catch (error) {
      context.platform.logger.error(
        { err: error, meetingId: context.meetingId },
        'Cannot stop the live stream',
      );
    }
  });

  setSources(sources: BroadcastSources): void {
    this.sources = sources;
    void this.sourceUpdate.requestRun();
  }

  confirmHostPresence(): void {
    if (!this.isStopped) this.hostAbsenceTimer.refresh();
  }

  private async applySources(): Promise<void> {
    try {
      const broadcast = await this.broadcast;
      if (this.sources) await broadcast.setSources(this.sources);
    } catch (error) {
      this.handleFailure(error);
    }
  }

  private async startBroadcast(): Promise<Broadcast> {
    const { context, token } = this;
    const settings = await loadMediaSettings(context.platform, context.workspaceId);

    return context.platform.ports.mediaServer.startBroadcast(
      { settings, roomId: this.options.roomId },
      {
        writeFile: (name, content) => writeLiveFile(context, token, name, content),
        deleteFile: (name) => deleteLiveFiles(context, token, name),
        onFailure: (error) => this.handleFailure(error),
      },
    );
  }

  private handleFailure(error: unknown): void {
    if (this.isStopped) return;

    const { platform, meetingId } = this.context;
    platform.logger.warn({ err: error, meetingId }, 'Live stream failed');
    void this.stop();

    const event = { type: 'problem', detail: FAILURE_DETAIL } as const;
    // If the notice is lost, the host still sees in the room that the stream has ended.
    publishNotice(platform.database, {
      meetingId,
      type: 'event',
      event,
      recipientId: this.options.hostId,
    }).catch(noop);
  }
}
