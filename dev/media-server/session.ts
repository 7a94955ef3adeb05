import type { VideoSource } from '@atrium/domain/meetings/protocol';
import type { MediaSession, MediaSessionListener, Subscription } from '@atrium/server/ports/media-server';
import { MediaStreamTrack, type RTCRtpTransceiver } from 'werift';

import { createLocalSdp, createPeer } from './peer.ts';
import { openPublisher, type Publisher } from './publisher.ts';
import type { PublishedTrack, RoomTracks } from './tracks.ts';

/** Stays negotiated for the rest of the session. It carries packets only while it has `unsubscribe`. */
interface Output {
  readonly source: PublishedTrack;
  readonly track: MediaStreamTrack;
  readonly transceiver: RTCRtpTransceiver;
  unsubscribe?: () => void;
}

function setForwarding(output: Output, isForwarding: boolean): void {
  if (!isForwarding) {
    output.unsubscribe?.();
    output.unsubscribe = undefined;
  } else if (!output.unsubscribe) {
    // Closes the gap that the pause left in the sequence numbers.
    output.track.notifySourceChanged({ sequenceNumber: 0, timestamp: 0 });
    output.unsubscribe = output.source.subscribe((packet) => output.track.writeRtp(packet.clone()));
    output.source.requestKeyframe();
  }
}

export function openLocalSession(tracks: RoomTracks, listener: MediaSessionListener): MediaSession {
  const publishers = new Map<VideoSource, Publisher>();
  const outputs = new Map<string, Output>();
  const receiverPeer = createPeer();
  let lastUpdate = Promise.resolve();

  function addOutput(trackId: string, source: PublishedTrack): void {
    const track = new MediaStreamTrack({ kind: source.kind });
    const transceiver = receiverPeer.addTransceiver(track, { direction: 'sendonly' });
    transceiver.sender.onPictureLossIndication.subscribe(source.requestKeyframe);
    outputs.set(trackId, { source, track, transceiver });
  }

  async function updateOutputs(subscriptions: readonly Subscription[]): Promise<void> {
    const previousCount = outputs.size;
    for (const { trackId } of subscriptions) {
      const source = tracks.get(trackId);
      if (source && !outputs.has(trackId)) addOutput(trackId, source);
    }

    if (outputs.size > previousCount) {
      const offerSdp = await createLocalSdp(receiverPeer);
      const trackIdsByMid = new Map(
        [...outputs].map(([trackId, { transceiver }]) => [String(transceiver.mid), trackId]),
      );
      await receiverPeer.setRemoteDescription({
        type: 'answer',
        sdp: await listener.onOffer(offerSdp, trackIdsByMid),
      });
    }

    for (const [trackId, output] of outputs) {
      setForwarding(
        output,
        subscriptions.some((subscription) => subscription.trackId === trackId && !subscription.isPaused),
      );
    }
  }

  async function unpublish(source: VideoSource): Promise<void> {
    await publishers.get(source)?.close();
    publishers.delete(source);
  }

  return {
    unpublish,

    async publish(source, offerSdp) {
      const publisher = await openPublisher(tracks, listener, source, offerSdp);
      publishers.set(source, publisher);
      return publisher.answerSdp;
    },

    setSubscriptions(subscriptions) {
      lastUpdate = lastUpdate
        .then(() => updateOutputs(subscriptions))
        .catch((error: unknown) => listener.onFailure(error));
    },

    close() {
      for (const output of outputs.values()) setForwarding(output, false);
      outputs.clear();
      void Promise.allSettled([receiverPeer.close(), ...[...publishers.keys()].map(unpublish)]);
    },
  };
}
