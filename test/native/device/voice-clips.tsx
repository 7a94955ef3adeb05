import { messageKind } from '@atrium/domain/chat/rows';
import { fireEvent, screen } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync } from 'expo-audio';

import { expectRows, pressControl } from '../support/app.tsx';
import { recorderStatus } from '../support/audio.ts';
import { openConversation } from '../support/chat.ts';

test("releasing the button sends the clip, with the recorder's duration and not the time that passed", async () => {
  const { jonas } = await openConversation();
  const recordButton = await screen.findByLabelText('Record a voice clip');
  fireEvent(recordButton, 'pressIn', {});
  await screen.findByText('Release to send');
  recorderStatus.durationMillis = 90_000;
  await screen.findByText(/1:30$/);

  fireEvent(recordButton, 'pressOut', {});

  await expectRows(jonas, messageKind, [
    { attachments: [{ kind: 'voice', mime: 'audio/mp4', durationSec: 90 }] },
  ]);
});

test('a denied microphone is explained', async () => {
  await openConversation();
  requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });

  await pressControl('Record a voice clip');

  expect(await screen.findByText(/^Can't use the microphone/)).toBeOnTheScreen();
});
