import type { TileRequest } from '@atrium/domain/meetings/protocol';
import { AppState } from 'react-native';

import { showError } from '#platform/errors.ts';
import type { PictureInPicture, PictureInPictureWindow } from '#ports/meetings.ts';

import { selectFeaturedVideo, selectTrack, type SessionStore } from './state.ts';

/** Tracks which videos are on screen, in tiles or in picture-in-picture, so that only those are received. */
export class VisibleVideos {
  private readonly tiles = new Set<TileRequest>();
  private readonly appStateSubscription = AppState.addEventListener('change', () => this.scheduleUpdate());
  private pictureWindow: PictureInPictureWindow | undefined;
  private reportedJson = '[]';

  constructor(
    private readonly store: SessionStore,
    private readonly pictureInPicture: PictureInPicture | undefined,
    private readonly onChange: (tiles: TileRequest[]) => void,
  ) {
    store.subscribe(() => this.scheduleUpdate());
    pictureInPicture?.setAutoOpenHandler(() => this.openPictureInPicture());
  }

  /** Returns the function that removes the tile. */
  addTile(tile: TileRequest): () => void {
    this.tiles.add(tile);
    this.scheduleUpdate();

    return () => {
      this.tiles.delete(tile);
      this.scheduleUpdate();
    };
  }

  openPictureInPicture(): void {
    const track = this.getFeaturedTrack();
    if (!track || this.pictureWindow) return;

    this.pictureInPicture
      ?.open(track, () => this.setPictureWindow(undefined))
      .then((pictureWindow) => this.setPictureWindow(pictureWindow), showError);
  }

  close(): void {
    this.appStateSubscription.remove();
    this.pictureInPicture?.setAutoOpenHandler(null);
    this.pictureWindow?.close();
  }

  private setPictureWindow(pictureWindow: PictureInPictureWindow | undefined): void {
    this.pictureWindow = pictureWindow;
    this.scheduleUpdate();
  }

  private getFeaturedTrack(): MediaStreamTrack | undefined {
    const state = this.store.getState();
    const video = selectFeaturedVideo(state);
    return video && selectTrack(state, video.participantId, video.source);
  }

  /** A render removes and adds its tiles in one task. Waiting for its end avoids a needless renegotiation. */
  private scheduleUpdate(): void {
    queueMicrotask(() => this.update());
  }

  private update(): void {
    const tiles = AppState.currentState === 'background' ? [] : [...this.tiles];

    if (this.pictureWindow) {
      const video = selectFeaturedVideo(this.store.getState());
      if (video) tiles.push({ ...video, quality: 'medium' });
      else this.pictureWindow.close();
      this.pictureWindow.setTrack(this.getFeaturedTrack());
    }

    const json = JSON.stringify(tiles);
    if (json !== this.reportedJson) this.onChange(tiles);
    this.reportedJson = json;
  }
}
