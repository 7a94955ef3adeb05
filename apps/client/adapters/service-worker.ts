import { preloadComponents } from '#platform/lazy-components.tsx';

/** Leaves the first screen time to load. */
const PRELOAD_DELAY_MS = 1000;

/** The build adds the worker and the link to it. Plain-HTTP origins have no service workers. */
export function registerServiceWorker(): void {
  const script = document.querySelector<HTMLLinkElement>('link[rel="serviceworker"]');
  if (!script || !('serviceWorker' in navigator)) return;

  void navigator.serviceWorker.register(script.href);
  // A worker that controls the page has cached every chunk, so this downloads nothing.
  if (navigator.serviceWorker.controller) setTimeout(() => void preloadComponents(), PRELOAD_DELAY_MS);
}

/** Returns the worker that is to replace the active one, if the server has another and is reachable. */
export async function downloadNewestServiceWorker(): Promise<ServiceWorker | null | undefined> {
  if (!('serviceWorker' in navigator)) return undefined;

  const registration = await navigator.serviceWorker.getRegistration();
  await registration?.update().catch(() => undefined);
  return registration?.installing ?? registration?.waiting;
}

/** A new worker otherwise waits until every tab has closed, and a reload gets the cached version. */
export async function activateNewestServiceWorker(): Promise<void> {
  const worker = await downloadNewestServiceWorker();
  if (!worker) return;

  await new Promise<void>((resolve) => {
    worker.addEventListener('statechange', () => {
      if (worker.state === 'activated' || worker.state === 'redundant') resolve();
    });
    worker.postMessage({ type: 'SKIP_WAITING' });
  });
}
