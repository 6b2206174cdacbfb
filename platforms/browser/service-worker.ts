function reloadOnScriptError({ target }: Event): void {
  if (target instanceof HTMLScriptElement) location.reload();
}

export function registerServiceWorker(): void {
  addEventListener('load', () => navigator.serviceWorker.register('/sw.js'));
  // Once a new version's service worker takes over, this version's unloaded chunks are gone. Drafts survive a reload.
  navigator.serviceWorker.addEventListener('controllerchange', () => {
    addEventListener('error', reloadOnScriptError, { capture: true });
  });
}
