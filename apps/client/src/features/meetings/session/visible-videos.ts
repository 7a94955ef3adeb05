import type { TileRequest } from '@atrium/domain/meetings/protocol';
import { AppState } from 'react-native';

import { showError } from '#platform/errors.ts';
import type { PictureInPicture, PictureInPictureWindow } from '#ports/meetings.ts';

import { selectFeaturedTrack, selectFeaturedVideo, type SessionStore } from './state.ts';

/** Tracks which videos are on screen, in tiles or in picture-in-picture, so that only those are received. */
export class VisibleVideos {
  private readonly tiles = new Set<TileRequest>();
  private readonly appStateSubscription = AppState.addEventListener('change', () => this.scheduleUpdate());
  private pictureWindow: PictureInPictureWindow | undefined;
  private isFeaturedVideoNeeded = false;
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

  /** For a phone's picture-in-picture. It applies in the background too, until the returned function is called. */
  receiveFeaturedVideo(): () => void {
    this.isFeaturedVideoNeeded = true;
    this.scheduleUpdate();

    return () => {
      this.isFeaturedVideoNeeded = false;
      this.scheduleUpdate();
    };
  }

  openPictureInPicture(): void {
    const track = selectFeaturedTrack(this.store.getState());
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

  /** A render removes and adds its tiles in one task. Waiting for its end avoids a needless renegotiation. */
  private scheduleUpdate(): void {
    queueMicrotask(() => this.update());
  }

  private update(): void {
    const tiles = AppState.currentState === 'background' ? [] : [...this.tiles];
    const state = this.store.getState();
    const video = selectFeaturedVideo(state);

    if (video && (this.pictureWindow || this.isFeaturedVideoNeeded)) {
      tiles.push({ ...video, quality: 'medium' });
    }
    if (!video) this.pictureWindow?.close();
    this.pictureWindow?.setTrack(selectFeaturedTrack(state));

    const json = JSON.stringify(tiles);
    if (json !== this.reportedJson) this.onChange(tiles);
    this.reportedJson = json;
  }
}
