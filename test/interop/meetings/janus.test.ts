import { testConnection } from '@atrium/domain/connections/requests';
import { mediaServerConnection } from '@atrium/domain/meetings/connection';
import { expect } from '@playwright/test';
import { execa } from 'execa';

import { getButton } from '../../e2e/support/actions.ts';
import {
  enterLobby,
  expectAudibleCount,
  expectFullMesh,
  expectMovingVideo,
  getSwitch,
  getTile,
  goLive,
  joinMeeting,
  openPreview,
  removeParticipant,
} from '../../e2e/support/meetings.ts';
import { getPlaylistUrl } from '../../support/meetings.ts';
import { test } from './fixtures.ts';

const SLOW_POLL = { timeout: 60_000 };

const getVideoWidth = (tile) => tile.locator('video').evaluate((video) => video.videoWidth);

/** A busy machine would otherwise shrink every layer. */
function disableResolutionScaling(page) {
  return page.evaluate(() => {
    const sender = globalThis.peerConnections[0].getSenders().find(({ track }) => track.kind === 'video');
    return sender.setParameters({ ...sender.getParameters(), degradationPreference: 'maintain-resolution' });
  });
}

/** Decodes the stream's newest segment. `volume` is the mean in dB, where digital silence is -91. */
async function analyseLastSegment(playlistUrl) {
  const segmentName = (await (await fetch(playlistUrl)).text()).match(/^\w+\.ts$/gm)?.at(-1);
  if (!segmentName) return undefined;

  const { stdout, stderr } = await execa`ffmpeg -i ${new URL(segmentName, playlistUrl).href}
    -map 0:a -af volumedetect -f null -
    -map 0:v -vf scale=160:90,signalstats,metadata=print:file=- -f null -`;
  const readPeak = (name) =>
    Math.max(...[...stdout.matchAll(new RegExp(`${name}=(.*)`, 'g'))].map((match) => Number(match[1])));
  const volume = Number(/mean_volume: (\S+)/.exec(stderr)[1]);

  return { isAudible: volume > -35, isMoving: readPeak('YDIF') > 0.1, isBlank: readPeak('YMAX') < 30 };
}

test('the connection test passes only with the right secret', async ({ janus, workspace }) => {
  const runTest = (settings) =>
    workspace.administrator.sendRequest(testConnection, { name: mediaServerConnection.name, settings });

  expect(await runTest(janus.settings)).toMatchObject({
    isWorking: true,
    detail: expect.stringMatching(/Janus 1\.\d.*ffmpeg/),
  });
  expect(await runTest({ ...janus.settings, apiSecret: 'mistyped' })).toMatchObject({
    isWorking: false,
    detail: expect.stringContaining('Unauthorized'),
  });
});

test('two colleagues and a guest hold a meeting', async ({ meeting, page, openBrowser, workspace }) => {
  await joinMeeting(page, workspace.maya, meeting);
  const jonasPage = await joinMeeting(await openBrowser(), workspace.jonas, meeting);
  const guestPage = await enterLobby(await openBrowser(), meeting, 'Dana Reyes');

  await test.step('frames and sound flow in all six directions', async () => {
    await getButton(page, 'Admit Dana Reyes').click();
    await expectFullMesh({ 'Maya Okafor': page, 'Jonas Lind': jonasPage, 'Dana Reyes': guestPage });
    await expect(getTile(page, 'Dana Reyes').getByRole('img', { name: 'Speaking' })).toBeVisible();
  });

  await test.step('a shared screen arrives at its full size', async () => {
    await getSwitch(jonasPage, 'Share').click();
    await expectMovingVideo(getTile(guestPage, 'Jonas is sharing'));
    const capturedWidth = await jonasPage.evaluate(
      () => globalThis.peerConnections.at(-1).getSenders()[0].track.getSettings().width,
    );
    await expect.poll(() => getVideoWidth(getTile(guestPage, 'Jonas is sharing'))).toBe(capturedWidth);
  });

  await test.step('a microphone can be unmuted after another track has ended', async () => {
    await getSwitch(jonasPage, 'Mute').click();
    await expectAudibleCount(guestPage, 1);
    await getButton(jonasPage, 'Stop sharing').click();
    await expect(getTile(guestPage, 'Jonas is sharing')).toBeHidden();

    await getSwitch(jonasPage, 'Mute').click();
    await expectAudibleCount(guestPage, 2);
  });

  await test.step('the meeting goes on without a removed guest', async () => {
    await removeParticipant(page, 'Dana Reyes');
    await expect(guestPage.getByText('You were removed from the meeting')).toBeVisible();
    await expectAudibleCount(guestPage, 0);
    await expectFullMesh({ 'Maya Okafor': page, 'Jonas Lind': jonasPage });
  });
});

test('the received layer follows the size of the tile', async ({ meeting, page, openBrowser, workspace }) => {
  // All pages share the fake camera, and the first to open it sets its largest size.
  const jonasPage = await joinMeeting(await openBrowser(), workspace.jonas, meeting, {
    width: 960,
    height: 540,
  });
  await joinMeeting(page, workspace.maya, meeting);
  await disableResolutionScaling(jonasPage);
  const readWidth = () => getVideoWidth(getTile(page, 'Jonas Lind'));
  await expect.poll(readWidth, SLOW_POLL).toBeGreaterThan(400);

  await getButton(page, 'Minimise').click();
  await expectMovingVideo(getTile(page, 'Jonas Lind'));
  await expect.poll(readWidth, SLOW_POLL).toBeLessThan(400);

  await getButton(page, 'Return to the meeting').click();
  await expect.poll(readWidth, SLOW_POLL).toBeGreaterThan(400);
});

test('a meeting recovers from failures, with no ghost left', async ({
  janus,
  meeting,
  page,
  openBrowser,
  workspace,
}) => {
  await joinMeeting(page, workspace.maya, meeting);
  const guestPage = await enterLobby(await openBrowser(), meeting, 'Dana Reyes');
  await getButton(page, 'Admit Dana Reyes').click();
  const pagesByName = { 'Maya Okafor': page, 'Dana Reyes': guestPage };
  await expectFullMesh(pagesByName);

  async function verifyRecovery(startFailure, endFailure) {
    await startFailure();
    try {
      await expect(page.getByText('Reconnecting…')).toBeVisible(SLOW_POLL);
      await expect(guestPage.getByText('Reconnecting…')).toBeVisible(SLOW_POLL);
    } finally {
      await endFailure();
    }

    await expectFullMesh(pagesByName);
    await expect(getButton(page, 'People (2)')).toBeVisible();
    await expect(page.getByText('Reconnecting…')).toBeHidden();
  }

  await test.step('a Janus restart', () => verifyRecovery(janus.killProcess, janus.startProcess));

  // The `janus` fixture has checked that this network namespace is private.
  await test.step('a network outage', () =>
    verifyRecovery(
      () => execa`ip link set lo down`,
      () => execa`ip link set lo up`,
    ));
});

test('a stopped Janus shows "Meeting unavailable"', async ({ janus, meeting, page, workspace }) => {
  await janus.killProcess();
  await openPreview(page, workspace.maya, meeting);

  await getButton(page, 'Join now').click();

  await expect(page.getByText('Meeting unavailable')).toBeVisible();
});

test('a live stream carries the picture and the sound of the room', async ({
  meeting,
  page,
  openBrowser,
  workspace,
}) => {
  await joinMeeting(page, workspace.maya, meeting);
  const audienceUrl = await goLive(page);
  const playlistUrl = getPlaylistUrl(audienceUrl);
  const expectStream = (expected) =>
    expect.poll(() => analyseLastSegment(playlistUrl), { ...SLOW_POLL, intervals: [2000] }).toEqual(expected);
  await page.keyboard.press('Escape');

  await test.step('the camera moves and the microphone is audible', async () => {
    await expectStream({ isAudible: true, isMoving: true, isBlank: false });
  });

  await test.step('a browser without an account plays it', async () => {
    const audiencePage = await openBrowser();
    await audiencePage.goto(audienceUrl);
    await expectMovingVideo(audiencePage);
    await audiencePage.close();
  });

  await test.step('it goes on, blank and silent, with camera and microphone off', async () => {
    await getSwitch(page, 'Mute').click();
    await getSwitch(page, 'Camera off').click();
    await expectStream({ isAudible: false, isMoving: false, isBlank: true });
  });

  await test.step('it carries the sound and the screen of a later participant', async () => {
    const jonasPage = await openBrowser();
    await openPreview(jonasPage, workspace.jonas, meeting);
    await getSwitch(jonasPage, 'Camera off').click();
    await getButton(jonasPage, 'Join now').click();
    await expect(jonasPage.getByText('This meeting is live.')).toBeVisible();
    await getSwitch(jonasPage, 'Share').click();
    await expectStream({ isAudible: true, isMoving: true, isBlank: false });
  });

  await test.step('stopping ends the link', async () => {
    await getButton(page, 'Live').click();
    await getButton(page, 'Stop the stream').click();
    await expect.poll(async () => (await fetch(playlistUrl)).status).toBe(404);
  });
});
