/** Has the browser keep the app's files, which it does only over HTTPS or on localhost. */
export function prepareOfflineStart(): void {
  if (__DEV__) return;
  // The app works without it, and the next load tries again.
  navigator.serviceWorker
    ?.register(`${process.env.EXPO_BASE_URL}/service-worker.js`)
    .catch(() => null);
}
