/** In Chromium, NetInfo ignores these two events and so can miss a return to the network. */
export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  const listening = new AbortController();
  const report = (): void => onChange(navigator.onLine);
  window.addEventListener("online", report, { signal: listening.signal });
  window.addEventListener("offline", report, { signal: listening.signal });
  report();
  return () => listening.abort();
}
