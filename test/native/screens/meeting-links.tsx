import { createId } from '@atrium/domain/engine/ids';
import { meetingCommands } from '@atrium/domain/meetings/commands';
import { meetingKind } from '@atrium/domain/meetings/rows';
import { screen } from '@testing-library/react-native';

import { createWorkspace, launchApp, pressControl, signIn, typeText } from '../support/app.tsx';
import { testRoute } from '../support/routes.ts';

async function createMeeting() {
  const { maya } = await createWorkspace();
  await maya.createRow(meetingCommands.create, { title: 'Rollout planning' });
  const [meeting] = await maya.api.fetchAllRows(meetingKind);
  return { maya, meeting };
}

testRoute('/meetings', 'starts a meeting', async () => {
  const { maya } = await createWorkspace();
  await signIn(maya, '/meetings');

  await pressControl('Start now');

  expect(await screen.findByText('Join now')).toBeOnTheScreen();
});

testRoute('/meetings/[meetingId]', 'schedules a meeting', async () => {
  const { maya } = await createWorkspace();
  await signIn(maya, '/meetings/new');

  await typeText('Title', 'Rollout planning');
  await pressControl('Schedule');

  expect(await screen.findByText('Copy link')).toBeOnTheScreen();
});

testRoute('/meetings/join', 'opens the preview for a code', async () => {
  const { maya, meeting } = await createMeeting();
  await signIn(maya, '/meetings/join');

  await typeText('Code or link', meeting.code);
  await pressControl('Continue');

  expect(await screen.findByText('Join now')).toBeOnTheScreen();
});

testRoute('/meet/[workspaceId]/[code]', 'opens the preview for a guest', async () => {
  const { maya, meeting } = await createMeeting();
  launchApp(`/meet/${maya.workspaceId}/${meeting.code}`);

  await typeText('Your name', 'Dana Reyes');
  await pressControl('Continue');

  expect(await screen.findByText('Join now')).toBeOnTheScreen();
});

testRoute('/live/[workspaceId]/[token]', 'says that an unknown stream has ended', async () => {
  launchApp(`/live/${createId()}/unknown`);

  expect(await screen.findByText('This live stream has ended')).toBeOnTheScreen();
});
