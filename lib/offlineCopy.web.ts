/**
 * Has the browser keep the app and its storage. An update that an earlier visit downloaded is taken now, at
 * launch, and then the page reloads instead of this resolving. Call it only in the tab that holds the database,
 * and fetch nothing meanwhile: a busy service worker is not replaced.
 */
export async function keepOfflineCopy(): Promise<void> {
  if (__DEV__) return;
  void navigator.storage.persist();
  const waiting = (await navigator.serviceWorker.getRegistration())?.waiting;
  if (waiting) {
    waiting.postMessage({ type: 'SKIP_WAITING' });
    await new Promise(() =>
      navigator.serviceWorker.addEventListener('controllerchange', () => location.reload()),
    );
  }
  navigator.serviceWorker.register('/sw.js').catch(() => undefined);
}
