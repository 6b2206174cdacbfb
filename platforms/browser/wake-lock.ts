async function holdWakeLock(signal: AbortSignal): Promise<void> {
  const sentinel = await navigator.wakeLock.request('screen');
  if (signal.aborted) await sentinel.release();
  else signal.addEventListener('abort', () => sentinel.release());
}

export function keepScreenAwake(): () => void {
  const controller = new AbortController();
  // The request rejects on a hidden page and in power saving mode. The screen then sleeps as usual.
  const requestWakeLock = () => holdWakeLock(controller.signal).catch(() => undefined);
  // The browser releases the lock each time the page is hidden.
  document.addEventListener('visibilitychange', requestWakeLock, { signal: controller.signal });
  void requestWakeLock();
  return () => controller.abort();
}
