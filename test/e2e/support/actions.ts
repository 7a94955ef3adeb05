import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { PASSWORD } from '../../support/settings.ts';

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });
export const getField = (scope, name) => scope.getByRole('textbox', { name, exact: true });
export const getNavigation = (page) => page.getByRole('navigation', { name: 'Main' });
export const isPhone = (page) => page.viewportSize().width < 768;

/** Works on the sign-in form of the app and of the console. */
export async function submitSignIn(page, { email, password = PASSWORD }) {
  await getField(page, 'Workspace').fill(email.split('@')[1]);
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

/** A `path` under /admin signs in to the console. */
export async function signIn(page, person, path = '/') {
  await page.goto(path);
  await submitSignIn(page, person);
  await expect(getField(page, 'Workspace')).toBeHidden();
}

export async function openModule(page, name) {
  const link = getNavigation(page).getByRole('link', { name });
  await expect(getNavigation(page).getByRole('link', { name: 'Chat' })).toBeVisible();
  if (await link.isVisible()) return link.click();

  await getNavigation(page).getByRole('link', { name: 'More' }).click();
  await page.getByRole('main').getByRole('link', { name }).click();
}

/** For a test with @offline in its title. It waits for the service worker, so that every screen opens offline. */
export async function goOffline(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await expect(page.getByRole('alert').filter({ hasText: 'Offline.' })).toBeVisible();
}

/** `options` are axe's. */
export async function expectAccessible(page, options = {}) {
  // axe would wait forever for a mail's frame, which runs no scripts. The legacy mode saves opening a second page.
  const { violations } = await new AxeBuilder({ page })
    .exclude('iframe')
    .setLegacyMode()
    .options({ resultTypes: ['violations'], ...options })
    .analyze();
  const seriousViolations = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');

  expect(
    seriousViolations.map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.html).join('\n')}`),
  ).toEqual([]);
}

export async function selectMenuItem(page, menuName, name) {
  await getButton(page, menuName).click();
  await page.getByRole('menuitem', { name, exact: true }).click();
}
