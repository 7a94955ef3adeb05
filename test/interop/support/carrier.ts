import { once } from 'node:events';
import { mkdtemp, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { join } from 'node:path';

import { retry } from 'es-toolkit';
import { execa } from 'execa';

import { getTestRun } from '../../support/settings.ts';
import { PBX_ADDRESS } from './asterisk.ts';

export const OUTSIDE_NUMBER = '+12025550142';

const CONTROL_PORT = 4444;
const NETSTRING_PAYLOADS = /(?<=\d:)\{.*?\}(?=,(\d+:|$))/g;

/** The player feeds the source, so a caller who hears their own pitch has audio in both directions. */
const CONFIGURATION = `
sip_listen ${PBX_ADDRESS}:5070
net_interface pbx0
rtp_ports 41400-41499
audio_player aubridge,echo
audio_source aubridge,echo
audio_alert aubridge,alert
ctrl_tcp_listen 127.0.0.1:${CONTROL_PORT}
module_path /usr/lib/baresip/modules
module g711.so
module aubridge.so
module_tmp account.so
module_app menu.so
module_app ctrl_tcp.so
`;

async function connectToControlPort() {
  const socket = connect(CONTROL_PORT, '127.0.0.1');
  await once(socket, 'connect');
  return socket;
}

/** baresip as the trunk. It answers `OUTSIDE_NUMBER` and 911, and calls from the former. */
export async function startCarrier() {
  const directory = await mkdtemp(join(getTestRun().scratchDirectory, 'baresip-'));
  const accounts = [OUTSIDE_NUMBER, '911'].map(
    (number) => `<sip:${number}@${PBX_ADDRESS}>;regint=0;answermode=auto\n`,
  );
  // The directory has no tones. A ringback tone would take over the echo device.
  await writeFile(join(directory, 'config'), `${CONFIGURATION}audio_path ${directory}\n`);
  await writeFile(join(directory, 'accounts'), accounts);

  const output = { file: 'test-results/baresip.log', append: true };
  const subprocess = execa({ stdout: output, stderr: output, reject: false })`baresip -4 -f ${directory}`;
  const socket = await retry(connectToControlPort, { retries: 100, delay: 100 });
  let receivedText = '';
  socket.on('data', (data) => (receivedText += String(data)));

  return {
    listEvents: (type) =>
      (receivedText.match(NETSTRING_PAYLOADS) ?? [])
        .map((json) => JSON.parse(json))
        .filter((event) => event.type === type),

    dialNumber(number) {
      const json = JSON.stringify({ command: 'dial', params: `sip:${number}@${PBX_ADDRESS}:5060` });
      socket.write(`${json.length}:${json},`);
    },

    async close() {
      socket.destroy();
      subprocess.kill();
      await subprocess;
    },
  };
}
