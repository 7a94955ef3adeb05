/** Checks that `npm run dev` comes up, that its printed sign-ins work, and that Ctrl-C leaves nothing running. */
import assert from 'node:assert/strict';

import { chromium, expect, type Page } from '@playwright/test';
import { attempt } from 'es-toolkit';
import { execa } from 'execa';
import getPort from 'get-port';

import { getLaunchOptions } from '../dev/chromium.ts';
import { dropDatabase, findPostgresServer } from '../dev/postgres.ts';

const DATABASE_NAME = 'atrium_dev_check';

/** The first page load waits for Metro to compile the whole app. */
const TIMEOUT = { timeout: 400_000 };

// A failed run leaves its database behind, and this check is of the first start.
await dropDatabase(await findPostgresServer(), DATABASE_NAME);

const options = {
  env: { PORT: String(await getPort()) },
  detached: true,
  reject: false,
  stderr: 'inherit',
} as const;
const development = execa(options)`npm run dev -- --database ${DATABASE_NAME}`;
const processGroup = -Number(development.pid);
let output = '';
development.stdout.on('data', (chunk: Buffer) => (output += chunk.toString()));

function getPrintedValue(label: string): string {
  const value = new RegExp(String.raw`^ +${label} +([^\s,]+)`, 'm').exec(output)?.[1];
  assert(value, `The output of npm run dev has no line for ${label}:\n${output}`);
  return value;
}

async function signIn(page: Page, addressLabel: string, emailLabel: string): Promise<void> {
  await page.goto(getPrintedValue(addressLabel), TIMEOUT);
  await page.getByRole('textbox', { name: 'Workspace' }).fill(getPrintedValue('Workspace'), TIMEOUT);
  await page.getByRole('textbox', { name: 'E-mail' }).fill(getPrintedValue(emailLabel));
  await page.getByRole('textbox', { name: 'Password' }).fill(getPrintedValue('Password'));
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

const browser = await chromium.launch(getLaunchOptions());
try {
  await expect.poll(() => output.includes('Password') || development.exitCode !== null, TIMEOUT).toBe(true);
  const page = await browser.newPage();

  await signIn(page, 'App', 'Colleagues');
  await expect(page.getByText('No conversations yet')).toBeVisible(TIMEOUT);
  await signIn(page, 'Console', 'Administrator');
  await expect(page.getByText(getPrintedValue('Colleagues'))).toBeVisible(TIMEOUT);
} finally {
  await browser.close();
  if (development.exitCode === null) process.kill(processGroup, 'SIGINT');
}

const isAnyProcessRunning = (): boolean => attempt(() => process.kill(processGroup, 0))[0] === null;
await expect.poll(isAnyProcessRunning, { timeout: 30_000 }).toBe(false);
await dropDatabase(await findPostgresServer(), DATABASE_NAME);
console.log('npm run dev signed in a colleague and the administrator, and stopped on Ctrl-C.');
