import { pbxConnection } from '@atrium/domain/calls/pbx-connection';
import { updateUser } from '@atrium/domain/organisation/commands';
import { saveConnection } from '@atrium/domain/organisation/connections';
import { screen } from '@testing-library/react-native';
import getPort from 'get-port';
import { Linking } from 'react-native';

import { createWorkspace, pressControl, signIn, typeText } from './support/app.tsx';
import { mediaDevices } from './support/webrtc.ts';

test('the line registers, and a call with a denied microphone offers Settings', async () => {
  const { maya, signInByRest } = await createWorkspace();
  const { api } = await signInByRest('admin');
  const webSocketUrl = `ws://127.0.0.1:${await getPort({ host: '127.0.0.1' })}`;
  const settings = { webSocketUrl, ariUrl: 'http://127.0.0.1', password: 'unused' };
  await api.sendCommand(updateUser, { id: maya.id, phoneExtension: '201' });
  await api.sendRequest(saveConnection, { name: pbxConnection.name, settings });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  mediaDevices.getUserMedia.mockRejectedValueOnce({ name: 'SecurityError' });

  await signIn(maya, '/calls/dialer');
  await screen.findByText('Your line Ext. 201');
  await typeText('Number or name', '600');
  await pressControl('Call');
  await pressControl('Open Settings');

  expect(openSettings).toHaveBeenCalled();
});
