import { expect } from '@playwright/test';

import { getButton, getField, signIn } from './actions.ts';

export const getRoom = (page) => page.getByRole('dialog', { name: 'Meeting', exact: true });
export const getTile = (page, name) => page.getByRole('group', { name });
export const getSwitch = (page, name) => getRoom(page).getByRole('switch', { name, exact: true });

/**
 * Shrinks the fake camera and screen, which are costly to encode, replaces the microphone
 * with a steady tone, and exposes the page's peer connections. Call it before the page loads.
 */
export async function prepareMedia(page, cameraSize = { width: 320, height: 180 }) {
  await page.addInitScript((size) => {
    const { mediaDevices } = navigator;
    const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
    const getDisplayMedia = mediaDevices.getDisplayMedia.bind(mediaDevices);

    mediaDevices.getDisplayMedia = () =>
      getDisplayMedia({ video: { width: 640, height: 360, frameRate: 3 } });
    mediaDevices.getUserMedia = async ({ video }) => {
      if (video) return getUserMedia({ video: { ...size, frameRate: 5 } });

      const context = new AudioContext();
      const tone = new OscillatorNode(context);
      tone.start();
      return tone
        .connect(new GainNode(context, { gain: 0.3 }))
        .connect(context.createMediaStreamDestination()).stream;
    };

    globalThis.peerConnections = [];
    globalThis.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration) {
        super(configuration);
        globalThis.peerConnections.push(this);
      }
    };
  }, cameraSize);
}

export async function openPreview(page, person, meeting, cameraSize) {
  await prepareMedia(page, cameraSize);
  await signIn(page, person, '/meetings');
  await getButton(page, `Join ${meeting.title}`).click();
  await expect(getRoom(page).locator('video')).toBeVisible();
}

export async function joinMeeting(page, person, meeting, cameraSize) {
  await openPreview(page, person, meeting, cameraSize);
  await getButton(page, 'Join now').click();
  await expect(getTile(page, /^You/)).toBeVisible();
  return page;
}

export async function enterLobby(page, meeting, name) {
  await prepareMedia(page);
  await page.goto(meeting.url);
  await getField(page, 'Your name').fill(name);
  await getButton(page, 'Continue').click();
  await getButton(page, 'Join now').click();
  await expect(page.getByText('Waiting for the host')).toBeVisible();
  return page;
}

export async function chooseMenuItem(page, buttonName, itemName) {
  await getButton(page, buttonName).click();
  await page.getByRole('menuitem', { name: itemName }).click();
}

export async function removeParticipant(page, name) {
  await page.getByRole('button', { name: /^People/ }).click();
  await chooseMenuItem(page, `Options for ${name}`, 'Remove');
  await getButton(page, 'Remove').click();
}

/** Returns the audience link, and leaves the dialog open. */
export async function goLive(page) {
  await getButton(page, 'Go live').click();
  await getButton(page.getByRole('dialog', { name: 'Live stream' }), 'Go live').click();
  return getField(page, 'Audience link').inputValue();
}

/** Waits until the video inside `scope` has shown three different pictures. */
export async function expectMovingVideo(scope) {
  const pictures = new Set();

  async function countPictures() {
    const picture = await scope.locator('video').evaluateAll(([video]) => {
      const canvas = Object.assign(document.createElement('canvas'), { width: 64, height: 36 });
      if (video) canvas.getContext('2d').drawImage(video, 0, 0, canvas.width, canvas.height);
      return canvas.toDataURL();
    });
    return pictures.add(picture).size;
  }

  // One more than three, for the empty picture before the first frame.
  await expect.poll(countPictures, { intervals: [250], timeout: 40_000 }).toBeGreaterThan(3);
}

/** The `inbound-rtp` statistics of the page's open peer connections. */
export function readInboundStats(page, kind) {
  return page.evaluate(async (expectedKind) => {
    const peers = globalThis.peerConnections.filter((peer) => peer.connectionState === 'connected');
    const reports = await Promise.all(peers.map((peer) => peer.getStats()));
    return reports
      .flatMap((report) => [...report.values()])
      .filter((entry) => entry.type === 'inbound-rtp' && entry.kind === expectedKind);
  }, kind);
}

/** Waits until the page plays sound from exactly `expectedCount` other people. */
export async function expectAudibleCount(page, expectedCount) {
  const countAudible = async () =>
    (await readInboundStats(page, 'audio')).filter((entry) => entry.audioLevel > 0.05).length;
  await expect.poll(countAudible).toBe(expectedCount);
}

/** Checks picture and sound in every direction among `pagesByName`. */
export async function expectFullMesh(pagesByName) {
  for (const [name, page] of Object.entries(pagesByName)) {
    const otherNames = Object.keys(pagesByName).filter((otherName) => otherName !== name);
    await Promise.all(otherNames.map((otherName) => expectMovingVideo(getTile(page, otherName))));
    await expectAudibleCount(page, otherNames.length);
  }
}
