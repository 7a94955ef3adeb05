import type { Updates } from '#ports/updates.ts';

import { activateNewestServiceWorker, downloadNewestServiceWorker } from './service-worker.ts';

/** The build writes its id into the page and into `/build.json`, which the service worker does not cache. */
export const browserUpdates: Updates = {
  async checkForUpdate() {
    const pageBuildId = document.querySelector<HTMLMetaElement>('meta[name="build-id"]')?.content;
    if (pageBuildId === undefined) return false;

    const { buildId } = (await (await fetch('/build.json')).json()) as { buildId: string };
    if (buildId === pageBuildId) return false;

    void downloadNewestServiceWorker();
    return true;
  },

  async applyUpdate() {
    await activateNewestServiceWorker();
    location.reload();
  },
};
