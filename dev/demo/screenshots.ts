import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { runProgram } from '@atrium/server/process';
import { type Browser, type BrowserContextOptions, chromium, type Page } from '@playwright/test';
import getPort from 'get-port';
import sharp, { type Sharp } from 'sharp';

import { getLaunchOptions } from '../chromium.ts';
import { DEMO_DOMAIN, getEmail } from './people.ts';
import { type DemoServer, startDemoServer } from './server.ts';

const OUTPUT_DIRECTORY = 'docs/images';
const SCALE = 1.5;
const DESKTOP_VIEWPORT = { width: 1440, height: 886 };
const PHONE_VIEWPORT = { width: 390, height: 780 };
const GAP = 16;
const BACKGROUND_COLOR = '#E1E3E7';
/** For images and fonts, which load after the screen is shown. */
const RENDER_DELAY_MS = 2000;

const PHONE_SCREENS = [
  { links: ['Calls'], colorScheme: 'light' },
  { links: ['Mail'], colorScheme: 'dark' },
  { links: ['More', 'Calendar'], colorScheme: 'light' },
  { links: ['More', 'CRM', 'Depot rollout'], colorScheme: 'dark' },
] as const;

async function signIn(
  browser: Browser,
  { url, password }: DemoServer,
  options: BrowserContextOptions,
): Promise<Page> {
  const page = await browser.newPage({
    ...options,
    deviceScaleFactor: SCALE,
    locale: 'en-US',
    serviceWorkers: 'block',
  });

  await page.goto(url);
  await page.getByRole('textbox', { name: 'Workspace' }).fill(DEMO_DOMAIN);
  await page.getByRole('textbox', { name: 'E-mail' }).fill(getEmail('maya'));
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  return page;
}

/** Follows the links whose names start with `names`, in order. */
async function followLinks(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) {
    await page
      .getByRole('link', { name: new RegExp(`^${name}`) })
      .first()
      .click();
  }
}

async function captureScreen(page: Page): Promise<Buffer> {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(RENDER_DELAY_MS);
  return page.screenshot();
}

async function writeImage(name: string, image: Sharp): Promise<void> {
  await image
    .extend({ top: GAP, right: GAP, bottom: GAP, left: GAP, background: BACKGROUND_COLOR })
    .webp({ quality: 88 })
    .toFile(join(OUTPUT_DIRECTORY, `${name}.webp`));
}

async function captureDesktop(browser: Browser, server: DemoServer): Promise<void> {
  const page = await signIn(browser, server, { viewport: DESKTOP_VIEWPORT });

  await followLinks(page, 'Northwind rollout');
  await page.getByRole('button', { name: '3 replies' }).click();
  await writeImage('desktop', sharp(await captureScreen(page)));
}

async function capturePhone(browser: Browser, server: DemoServer): Promise<void> {
  const page = await signIn(browser, server, { viewport: PHONE_VIEWPORT, isMobile: true, hasTouch: true });
  const screens: Buffer[] = [];

  for (const { links, colorScheme } of PHONE_SCREENS) {
    await page.emulateMedia({ colorScheme });
    await followLinks(page, ...links);
    screens.push(await captureScreen(page));
  }
  await writeImage(
    'phones',
    sharp(screens, { join: { across: screens.length, shim: GAP, background: BACKGROUND_COLOR } }),
  );
}

await runProgram(async () => {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const browser = await chromium.launch(getLaunchOptions('--font-render-hinting=none'));
  const server = await startDemoServer(String(await getPort({ host: '127.0.0.1' })));

  try {
    await capturePhone(browser, server);
    await captureDesktop(browser, server);
  } finally {
    await browser.close();
    await server.close();
  }
});
