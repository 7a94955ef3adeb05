import type { VideoQuality } from '@atrium/domain/meetings/protocol';

export const TILE_GAP = 8;

/** Video is cropped to fill its tile, so tiles stay near the shape of a camera's picture. */
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 16 / 9;
const PREFERRED_ASPECT_RATIO = 4 / 3;

/** A layer is enlarged by up to half before the next one is requested. */
const MAX_PIXEL_HEIGHTS = { low: 270, medium: 540 };

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** The size of each of `tileCount` equal tiles, in the number of columns that shows them largest. */
export function computeTileSize(tileCount: number, area: Size): Size {
  const getScore = ({ width, height }: Size): number => Math.min(width, height * PREFERRED_ASPECT_RATIO);
  const divideLength = (length: number, count: number): number =>
    Math.floor((length - TILE_GAP * (count - 1)) / count);
  let cell: Size = { width: 0, height: 0 };

  for (let columnCount = 1; columnCount <= tileCount; columnCount += 1) {
    const rowCount = Math.ceil(tileCount / columnCount);
    const candidate = {
      width: divideLength(area.width, columnCount),
      height: divideLength(area.height, rowCount),
    };
    if (getScore(candidate) > getScore(cell)) cell = candidate;
  }

  const minAspectRatio =
    area.width > area.height * PREFERRED_ASPECT_RATIO ? PREFERRED_ASPECT_RATIO : MIN_ASPECT_RATIO;
  return {
    width: Math.min(cell.width, Math.floor(cell.height * MAX_ASPECT_RATIO)),
    height: Math.min(cell.height, Math.floor(cell.width / minAspectRatio)),
  };
}

export function chooseQuality(pixelHeight: number): VideoQuality {
  if (pixelHeight <= MAX_PIXEL_HEIGHTS.low) return 'low';
  return pixelHeight <= MAX_PIXEL_HEIGHTS.medium ? 'medium' : 'high';
}

interface OrderOptions {
  readonly selfId: string | undefined;
  readonly activeSpeakerId: string | null;
  readonly pageSize: number;
}

/** Keeps the join order, with oneself last. An active speaker from a later page takes the first page's last tile. */
export function orderParticipants<TParticipant extends { id: string }>(
  participants: readonly TParticipant[],
  { selfId, activeSpeakerId, pageSize }: OrderOptions,
): TParticipant[] {
  const others = participants.filter(({ id }) => id !== selfId);
  const speakerIndex = others.findIndex(({ id }) => id === activeSpeakerId);
  if (speakerIndex >= pageSize) others.splice(pageSize - 1, 0, ...others.splice(speakerIndex, 1));

  return [...others, ...participants.filter(({ id }) => id === selfId)];
}
