import { meetingKind } from '@atrium/domain/meetings/rows';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createWorkspace, pressControl, signIn } from '../support/app.tsx';
import { mediaDevices } from '../support/webrtc.ts';

test('a denied microphone prompts to open Settings when a meeting starts @check-12', async () => {
  const { maya } = await createWorkspace();
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  mediaDevices.getUserMedia.mockRejectedValueOnce({ name: 'SecurityError' });
  await signIn(maya, '/meetings');

  await pressControl('Start now');
  await pressControl('Open Settings');

  expect(openSettings).toHaveBeenCalled();
  expect(await maya.api.fetchAllRows(meetingKind)).toEqual([]);
});

test('joining from the preview reports that the workspace has no media server', async () => {
  const { maya } = await createWorkspace();
  await signIn(maya, '/meetings');

  await pressControl('Start now');
  await pressControl('Join now');

  expect(await screen.findByText(/no media server yet/)).toBeOnTheScreen();
});

test('a denied camera only turns the video off', async () => {
  const { maya } = await createWorkspace();
  const microphoneStream = await mediaDevices.getUserMedia({ audio: true });
  mediaDevices.getUserMedia
    .mockResolvedValueOnce(microphoneStream)
    .mockRejectedValueOnce({ name: 'SecurityError' });
  await signIn(maya, '/meetings');

  await pressControl('Start now');

  expect(await screen.findByText(/^Video is off/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Join now' })).toBeEnabled();
});
