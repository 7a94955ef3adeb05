/** The build adds the worker and the link to it. Plain-HTTP origins have no service workers. */
export function registerServiceWorker(): void {
  const script = document.querySelector<HTMLLinkElement>('link[rel="serviceworker"]');
  if (script && 'serviceWorker' in navigator) void navigator.serviceWorker.register(script.href);
}
