import { expect } from '@playwright/test';

import { listCalls } from '../../support/calls.ts';
import { getButton, getField, signIn } from './actions.ts';

/** In Hz. None is a harmonic of another. */
const PITCHES = { Maya: 440, Jonas: 700, Priya: 1100 };

/** Runs in the page. The microphone gives a sine wave, and `readLevel` measures what the app plays. */
function installToneMicrophone(pitch) {
  const context = new AudioContext();
  const analysers = new Map();
  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);

  navigator.mediaDevices.getUserMedia = async (constraints) => {
    const stream = await getUserMedia(constraints);
    if (!constraints.audio) return stream;

    stream.getTracks()[0].stop();
    const oscillator = new OscillatorNode(context, { frequency: pitch });
    const destination = context.createMediaStreamDestination();
    oscillator.connect(new GainNode(context, { gain: 0.3 })).connect(destination);
    oscillator.start();
    return destination.stream;
  };

  globalThis.Audio = new Proxy(Audio, {
    construct(Player, parameters) {
      const player = new Player(...parameters);
      player.addEventListener('playing', () => {
        if (!player.srcObject) return;

        const source = context.createMediaStreamSource(player.srcObject);
        analysers.set(
          player,
          source.connect(new AnalyserNode(context, { fftSize: 8192, smoothingTimeConstant: 0 })),
        );
      });
      return player;
    },
  });

  globalThis.readLevel = (frequency) => {
    const levels = [...analysers]
      .filter(([player]) => player.srcObject)
      .map(([, analyser]) => {
        const bins = new Float32Array(analyser.frequencyBinCount);
        analyser.getFloatFrequencyData(bins);
        return bins[Math.round((frequency * analyser.fftSize) / context.sampleRate)];
      });
    return Math.max(-200, ...levels);
  };
}

const AUDIBLE_DECIBELS = -45;

export const getCall = (page) => page.getByRole('region', { name: 'Current call' });
export const getTimer = (page) => getCall(page).getByRole('timer');
export const pressCallButton = (page, name) => getCall(page).getByLabel(name, { exact: true }).click();

/** Opens a browser for each person, and waits until its line is registered. */
export function openPhones(openBrowser, ...people) {
  return Promise.all(
    people.map(async (person) => {
      const page = await openBrowser();
      // Without the permission, Chromium offers only the address of the default route.
      await page.context().grantPermissions(['microphone', 'camera']);
      await page.addInitScript(installToneMicrophone, PITCHES[person.name.split(' ')[0]]);
      await signIn(page, person, '/calls');
      await expect(page.getByText('Your line')).toHaveText(/^Your line/);
      return page;
    }),
  );
}

/** Waits until `page` plays the pitches of exactly the people with these first names. */
export async function expectToHear(page, ...expectedNames) {
  async function listAudibleNames() {
    const levels = await page.evaluate(
      (pitches) => pitches.map(globalThis.readLevel),
      Object.values(PITCHES),
    );
    return new Set(Object.keys(PITCHES).filter((_name, index) => levels[index] > AUDIBLE_DECIBELS));
  }
  await expect.poll(listAudibleNames, { intervals: [100] }).toEqual(new Set(expectedNames));
}

export async function expectCallLog(person, expectedCalls) {
  await expect.poll(() => listCalls(person)).toMatchObject(expectedCalls);
}

export async function dialNumber(page, number) {
  await getField(page, 'Number or name').fill(number);
  await getButton(page, 'Call').click();
}

export async function connectCall(callerPage, number, calleePage) {
  await dialNumber(callerPage, number);
  await pressCallButton(calleePage, 'Answer');
  for (const page of [callerPage, calleePage]) await expect(getTimer(page)).toHaveText(/^\d\d:\d\d$/);
}

export async function chooseTarget(page, name) {
  await page.getByRole('dialog').getByRole('button', { name }).click();
}
