/** The worker downloads every file of the app, which must not compete with the first screen. */
const REGISTRATION_DELAY_MS = 2000;

/** Registers the service worker (web/serviceWorker.js), so that every screen opens offline. */
export function enableOfflineSupport(): void {
  // Service workers need HTTPS or localhost.
  if (!("serviceWorker" in navigator)) return;
  // A registration that fails, as it does offline, is repeated at the next start.
  setTimeout(
    () => navigator.serviceWorker.register("/service-worker.js").catch(() => undefined),
    REGISTRATION_DELAY_MS,
  );
}
