import { existsSync } from 'node:fs';

import { ConfigurationError } from '@atrium/server/platform/settings';
import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const INSTALL_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  String.raw`C:\Program Files\Google\Chrome\Application\chrome.exe`,
];

/** A synthetic microphone, camera and screen that need no permission, and WebRTC over loopback. */
const FAKE_MEDIA_FLAGS = [
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
  '--allow-loopback-in-peer-connection',
  '--autoplay-policy=no-user-gesture-required',
];

/** Chromium reads only the last `--disable-features`, so this list replaces Playwright's. */
const DISABLED_FEATURES = [
  'WebRtcHideLocalIpsWithMdns',
  // These cost a second of CPU time for each browser context.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  // These contact other hosts.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

function findChromium(): string {
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : [...COMMAND_NAMES.flatMap((name) => which.sync(name, { nothrow: true }) ?? []), ...INSTALL_PATHS];

  const path = candidates.find((candidate) => existsSync(candidate));
  if (!path) {
    throw new ConfigurationError(
      'Cannot find Chromium or Chrome. Install one, or set CHROMIUM_PATH to its executable.',
    );
  }
  return path;
}

export function getLaunchOptions(...extraFlags: string[]): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
      ...FAKE_MEDIA_FLAGS,
      ...extraFlags,
    ],
  };
}
