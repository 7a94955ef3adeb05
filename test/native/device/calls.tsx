import { callKind } from '@atrium/domain/calls/rows';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { expectRows, launchApp, pressControl, quitApp, signIn, typeText } from '../support/app.tsx';
import { callKitModule, phoneSystem } from '../support/callkit.ts';
import {
  createWorkspaceWithPbx,
  deliverVoipPush,
  enableVoipPush,
  expectPhase,
  expectSystemCalls,
  openOtherPhone,
} from '../support/calls.ts';
import { IS_ANDROID, setAppState } from '../support/device.ts';
import { mediaDevices } from '../support/webrtc.ts';

const JONAS = [{ id: '202', displayName: 'Jonas Lind' }];

let maya;
let jonasPhone;

beforeEach(async () => {
  const workspace = await createWorkspaceWithPbx();
  maya = workspace.maya;
  await signIn(maya, '/calls/dialer');
  await screen.findByText('Your line Ext. 201');
  jonasPhone = await openOtherPhone(workspace.jonas);
});

async function expectInCallScreen() {
  const callScreen = within(await screen.findByLabelText('Current call'));
  expect(await callScreen.findByText('Jonas Lind')).toBeOnTheScreen();
  expect(await callScreen.findByText(/^\d\d:\d\d$/)).toBeOnTheScreen();
}

function expectCallScreenClosed() {
  return waitFor(() => expect(screen.queryByLabelText('Current call')).not.toBeOnTheScreen());
}

async function dialNumber(number) {
  await typeText('Number or name', number);
  await pressControl('Call');
}

describe('a pushed call', () => {
  let voipToken;

  beforeEach(async () => {
    voipToken = await enableVoipPush(maya);
  });

  async function callMaya() {
    const call = await jonasPhone.placeCall('201');
    await deliverVoipPush(voipToken);
    return call;
  }

  test('rings the system screen in the background, and answering opens In-call @check-06', async () => {
    setAppState('background');
    const call = await callMaya();
    await expectSystemCalls([{ status: 'ringing', remoteParticipants: JONAS }]);

    phoneSystem.answerCall();
    setAppState('active');

    await expectInCallScreen();
    await expectPhase(call, 'active');
    await expectSystemCalls([{ status: 'connected' }]);
  });

  test('connects when it was answered before JavaScript started @check-06', async () => {
    await quitApp();
    await callMaya();
    phoneSystem.answerCall();

    launchApp();

    await expectInCallScreen();
    await expectSystemCalls([{ status: 'connected' }]);
  });

  test('goes to voicemail when it is declined before its INVITE arrives', async () => {
    const call = await callMaya();

    phoneSystem.endCall();

    await expectPhase(call, 'active');
    call.hangUp();
    await expectRows(maya, callKind, [{ status: 'missed' }], { userId: maya.id });
  });

  test('stops ringing when the caller gave up before the app started', async () => {
    await quitApp();
    const call = await callMaya();
    await expectPhase(call, 'ringing');
    call.hangUp();

    launchApp();

    await expectSystemCalls([{ endReason: 'unanswered' }]);
  });

  test('is not listed as missed when another device answers', async () => {
    const deskPhone = await openOtherPhone(maya);
    await callMaya();
    await screen.findByText('Incoming call');

    await deskPhone.answerCall();

    await expectSystemCalls([{ endReason: 'answeredElsewhere' }]);
  });
});

test('a call without a push rings the system screen, and can be answered in the app', async () => {
  await jonasPhone.placeCall('201');
  await expectSystemCalls([{ status: 'ringing', remoteParticipants: JONAS }]);

  await pressControl('Answer');

  await expectInCallScreen();
  await expectSystemCalls([{ status: 'connected' }]);
});

describe('a call while a sheet holds typed text', () => {
  beforeEach(async () => {
    act(() => router.navigate('/files'));
    await pressControl('Add');
    await pressControl('New folder', 'menuitem');
    await typeText('Name', 'Contracts');
    await jonasPhone.placeCall('201');
    await screen.findByLabelText('Current call');
  });

  test('rings in a native layer above the sheet', () => {
    const topLayer = IS_ANDROID
      ? screen.getAllByTestId('modal')[1]
      : screen.UNSAFE_getByType(FullWindowOverlay);

    expect(within(topLayer).getByRole('button', { name: 'Answer' })).toBeOnTheScreen();
  });

  test('leaves the text in the sheet', async () => {
    await pressControl('Answer');
    await expectSystemCalls([{ status: 'connected' }]);

    phoneSystem.endCall();

    await expectCallScreenClosed();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Contracts');
  });
});

test("a tap in the system's history places a call, which ends there when the other side hangs up", async () => {
  phoneSystem.callFromHistory('202');
  await expectSystemCalls([{ status: 'connecting', remoteParticipants: JONAS }]);
  const call = await jonasPhone.answerCall();
  await expectSystemCalls([{ status: 'connected' }]);

  call.hangUp();

  await expectSystemCalls([{ endReason: 'remoteEnded' }]);
});

describe('during a call', () => {
  const findCheckedSwitch = (name) => screen.findByRole('switch', { name, checked: true });

  beforeEach(async () => {
    await dialNumber('600');
    await expectSystemCalls([{ status: 'connected' }]);
  });

  test('mute is the same in the system and in the app', async () => {
    phoneSystem.setMuted(true);
    await findCheckedSwitch('Mute');

    await pressControl('Mute', 'switch');

    await expectSystemCalls([{ isMuted: false }]);
  });

  test('a hold by the system can be resumed in the app', async () => {
    phoneSystem.setHeld(true);
    await screen.findByText(/^On hold/);

    await pressControl('Hold', 'switch');

    await expectSystemCalls([{ isOnHold: false }]);
  });

  test('the speaker button follows the audio route', async () => {
    phoneSystem.setAudioPort('bluetoothHFP');

    await pressControl('Bluetooth', 'switch');

    expect(await findCheckedSwitch('Speaker')).toBeOnTheScreen();
  });

  test('hanging up in the system closes In-call', async () => {
    await screen.findByLabelText('Current call');

    phoneSystem.endCall();

    await expectCallScreenClosed();
  });
});

test('a call that the system refuses is ended with the reason', async () => {
  callKitModule.startOutgoingCall.mockRejectedValueOnce(new Error('Too many call groups'));

  await dialNumber('600');

  expect(await screen.findByText(/^Your phone couldn't start the call/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Current call')).not.toBeOnTheScreen();
});

test('a call with a denied microphone offers Settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  mediaDevices.getUserMedia.mockRejectedValueOnce({ name: 'SecurityError' });

  await dialNumber('600');
  await pressControl('Open Settings');

  expect(openSettings).toHaveBeenCalled();
});
