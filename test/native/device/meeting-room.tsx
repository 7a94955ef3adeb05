import { saveConnection } from '@atrium/domain/connections/requests';
import { mediaServerConnection } from '@atrium/domain/meetings/connection';
import { screen, waitFor, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressControl, signIn } from '../support/app.tsx';
import { callSupportModule, pictureInPictureModule } from '../support/call-modules.ts';
import { phoneSystem } from '../support/callkit.ts';
import {
  createWorkspaceWithPbx,
  deliverVoipPush,
  enableVoipPush,
  expectPhase,
  expectSystemCalls,
  openOtherPhone,
} from '../support/calls.ts';
import { mediaDevices } from '../support/webrtc.ts';

let workspace;

beforeEach(async () => {
  workspace = await createWorkspaceWithPbx();
  const { api } = workspace.administrator;
  const settings = { url: 'ws://media.invalid', apiSecret: 'unused' };
  await api.sendRequest(saveConnection, { name: mediaServerConnection.name, settings });

  await signIn(workspace.maya, '/meetings');
  await pressControl('Start now');
  await pressControl('Join now');
  await screen.findByRole('switch', { name: 'Share' });
});

test('a meeting is a video call to the system, until the person leaves', async () => {
  await expectSystemCalls([{ status: 'connected', options: { hasVideo: true } }]);

  await pressControl('Leave');

  await expectSystemCalls([{ status: 'ended' }]);
});

test("the system's mute button mutes the meeting", async () => {
  await expectSystemCalls([{ status: 'connected' }]);

  phoneSystem.setMuted(true);

  expect(await screen.findByRole('switch', { name: 'Mute', checked: true })).toBeOnTheScreen();
});

test('a call rings during a meeting, and answering it leaves the meeting', async () => {
  const voipToken = await enableVoipPush(workspace.maya);
  const jonasPhone = await openOtherPhone(workspace.jonas);
  const call = await jonasPhone.placeCall('201');
  await deliverVoipPush(voipToken);

  await pressControl('Answer');

  await expectPhase(call, 'active');
  await expectSystemCalls([{ status: 'ended' }, { status: 'connected' }]);
  expect(screen.queryByLabelText('Share', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

function defineIosTests() {
  test('a view with the featured video is ready for picture-in-picture', async () => {
    await waitFor(() =>
      expect(screen.UNSAFE_getByType('RTCPIPView').props).toMatchObject({
        streamURL: expect.any(String),
        iosPIP: { startAutomatically: true },
      }),
    );
  });

  test('sharing begins with the broadcast, also after a dismissed picker', async () => {
    await pressControl('Share', 'switch');
    await pressControl('Share', 'switch');
    expect(callSupportModule.showBroadcastPicker).toHaveBeenCalledTimes(2);
    expect(mediaDevices.getDisplayMedia).not.toHaveBeenCalled();

    callSupportModule.emit('onBroadcastStart');

    expect(await screen.findByRole('button', { name: 'Stop sharing' })).toBeOnTheScreen();
    expect(mediaDevices.getDisplayMedia).toHaveBeenCalledTimes(1);
  });
}

function defineAndroidTests() {
  const expectAutoEnter = (autoEnterEnabled) =>
    waitFor(() =>
      expect(pictureInPictureModule.setPictureInPictureParams.mock.lastCall).toMatchObject([
        { autoEnterEnabled },
      ]),
    );

  test('picture-in-picture shows the featured video, and is off after the meeting', async () => {
    await expectAutoEnter(true);

    callSupportModule.emit('onPictureInPictureChange', { isActive: true });
    const pictureWindow = await screen.findByLabelText('Picture-in-picture', { includeHiddenElements: true });
    await waitFor(() => expect(within(pictureWindow).UNSAFE_getAllByType('RTCView')).toHaveLength(1));
    phoneSystem.endCall();

    await expectAutoEnter(false);
  });

  test('sharing begins once the system allows it', async () => {
    await pressControl('Share', 'switch');

    expect(await screen.findByRole('button', { name: 'Stop sharing' })).toBeOnTheScreen();
  });
}

if (Platform.OS === 'ios') defineIosTests();
else defineAndroidTests();
