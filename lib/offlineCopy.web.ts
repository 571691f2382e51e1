/**
 * Has the browser keep the app and its storage. An update that an earlier visit downloaded is taken now, at
 * launch, so that it never interrupts a quiz. Call this only in the tab that holds the database.
 */
export async function keepOfflineCopy(): Promise<void> {
  if (__DEV__) return;
  void navigator.storage.persist();
  const waiting = (await navigator.serviceWorker.getRegistration())?.waiting;
  if (waiting) {
    navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
    waiting.postMessage({ type: 'SKIP_WAITING' });
  }
  await navigator.serviceWorker.register('/sw.js');
}
