import { meetingKind } from '@atrium/domain/meetings/rows';

import { configureMediaServer } from '../../dev/media-server/media-server.ts';
import { createGroup } from '../support/chat.ts';
import { createMeeting } from '../support/meetings.ts';
import { expectAccessible, getButton, getField, goOffline, openModule, signIn } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';
import {
  chooseMenuItem,
  enterLobby,
  expectAudibleCount,
  expectFullMesh,
  expectMovingVideo,
  getRoom,
  getSwitch,
  getTile,
  goLive,
  joinMeeting,
  openPreview,
  prepareMedia,
} from './support/meetings.ts';

function denyCapture(page, deniedKind) {
  return page.evaluate((kind) => {
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = (constraints) =>
      constraints[kind]
        ? Promise.reject(new DOMException('Permission denied', 'NotAllowedError'))
        : getUserMedia(constraints);
  }, deniedKind);
}

test('a denied microphone prompts to open the settings, and starts no meeting @check-12 @phone', async ({
  page,
  workspace: { maya },
}) => {
  await signIn(page, maya, '/meetings');
  await denyCapture(page, 'audio');

  await getButton(page, 'Start now').click();

  await expect(page.getByRole('dialog', { name: 'Allow the microphone' })).toContainText(/open.*settings/i);
  await getButton(page, 'Not now').click();
  await expect(getButton(page, 'Start now')).toBeEnabled();
  expect(await maya.listRows(meetingKind)).toEqual([]);
});

test('a denied camera only turns video off @phone', async ({ page, server, workspace }) => {
  await configureMediaServer(server.platform, workspace.id);
  await signIn(page, workspace.maya, '/meetings');
  await denyCapture(page, 'video');

  await getButton(page, 'Start now').click();
  await expect(page.getByText('Your camera is off')).toBeVisible();
  await getButton(page, 'Join now').click();

  await expect(getTile(page, 'You (host)')).toBeVisible();
  await expect(getSwitch(page, 'Camera off')).toBeChecked();
  await expect(getSwitch(page, 'Mute')).not.toBeChecked();
  await expectAccessible(page);
});

test('a scheduled meeting is joined by its code', async ({ page, workspace: { maya, jonas } }) => {
  await prepareMedia(page);
  await signIn(page, maya, '/meetings/new');
  await getField(page, 'Title').fill('Depot review');
  await page.getByRole('button', { name: 'Attendees' }).click();
  await page.getByRole('dialog').getByText('Jonas Lind').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Schedule').click();
  await expect(getButton(page, 'Copy link')).toBeVisible();
  const [{ code }] = await jonas.listRows(meetingKind);

  await getButton(page, 'Join by code').click();
  await getField(page, 'Code or link').fill(code.toUpperCase().replaceAll('-', ' '));
  await getButton(page, 'Continue').click();

  await expect(getRoom(page).getByRole('heading', { name: 'Depot review' })).toBeVisible();
});

test('joining is disabled while offline @offline', async ({ page, server, workspace }) => {
  await createMeeting(server, workspace);
  await signIn(page, workspace.maya, '/meetings');
  await expect(getButton(page, 'Join Rollout planning')).toBeEnabled();

  await goOffline(page);

  for (const name of ['Start now', 'Join by code', 'Join Rollout planning']) {
    await expect(getButton(page, name)).toBeDisabled();
  }
});

test('a workspace without a media server shows "Meeting unavailable"', async ({
  page,
  server,
  workspace,
}) => {
  await openPreview(page, workspace.maya, await createMeeting(server, workspace));

  await getButton(page, 'Join now').click();

  await expect(page.getByText('Meeting unavailable')).toBeVisible();
});

test.describe('with a media server', () => {
  let meeting;

  test.beforeEach(async ({ server, workspace }) => {
    await configureMediaServer(server.platform, workspace.id);
    meeting = await createMeeting(server, workspace, { attendeeIds: [workspace.jonas.id] });
  });

  test('three people see and hear each other', async ({ page, openBrowser, workspace: { maya, jonas } }) => {
    await joinMeeting(page, maya, meeting);
    const jonasPage = await joinMeeting(await openBrowser(), jonas, meeting);
    const guestPage = await enterLobby(await openBrowser(), meeting, 'Dana Reyes');

    await getButton(page, 'Admit Dana Reyes').click();
    await expectFullMesh({ 'Maya Okafor': page, 'Jonas Lind': jonasPage, 'Dana Reyes': guestPage });

    await test.step('a raised hand shows to the others', async () => {
      await getSwitch(guestPage, 'Raise hand').click();
      await expect(getTile(page, 'Dana Reyes').getByRole('img', { name: 'Hand raised' })).toBeVisible();
    });

    await test.step('room chat reaches the others', async () => {
      await getButton(guestPage, 'Chat').click();
      await getField(guestPage, 'Message everyone').fill('Can you share the plan?');
      await guestPage.keyboard.press('Enter');
      await getButton(page, 'Chat (1)').click();
      await expect(page.getByText('Can you share the plan?')).toBeVisible();
    });

    await test.step('the host mutes a participant', async () => {
      await getButton(page, 'People (3)').click();
      await chooseMenuItem(page, 'Options for Jonas Lind', 'Mute');
      await expect(getSwitch(jonasPage, 'Mute')).toBeChecked();
    });

    await test.step('the host ends the meeting for everyone', async () => {
      await chooseMenuItem(page, 'Leave', 'End for everyone');
      await expect(guestPage.getByText('The meeting has ended')).toBeVisible();
      await expect(jonasPage.getByText('The meeting has ended')).toBeVisible();
    });
  });

  test('a meeting from a conversation is joined by its card, and goes on in a small window', async ({
    page,
    openBrowser,
    workspace: { maya, jonas },
  }) => {
    const conversationId = await createGroup(maya, [jonas], 'Depots');
    const jonasPage = await openBrowser();
    for (const [personPage, person, buttonName] of [
      [page, maya, 'Start a meeting'],
      [jonasPage, jonas, 'Join Depots'],
    ]) {
      await prepareMedia(personPage);
      await signIn(personPage, person, `/chat/${conversationId}`);
      await getButton(personPage, buttonName).click();
      await getButton(personPage, 'Join now').click();
    }

    await getButton(page, 'Minimise').click();
    await openModule(page, 'Tasks');

    await expectMovingVideo(getTile(page, 'Jonas Lind'));
    await expectAudibleCount(page, 1);
  });

  test('the meeting link takes a signed-in colleague to the preview', async ({ page, workspace }) => {
    await prepareMedia(page);
    await signIn(page, workspace.jonas);

    await page.goto(meeting.url);

    await expect(getRoom(page).getByRole('heading', { name: meeting.title })).toBeVisible();
  });

  test('the audience link plays until the host stops the stream', async ({
    page,
    openBrowser,
    workspace,
  }) => {
    await joinMeeting(page, workspace.maya, meeting);
    const audiencePage = await openBrowser();

    await audiencePage.goto(await goLive(page));
    await expectMovingVideo(audiencePage);

    await getButton(page, 'Stop the stream').click();
    await expect(audiencePage.getByText('This live stream has ended')).toBeVisible();
  });
});
