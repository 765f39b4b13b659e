// expo-notifications shows nothing in a browser, which therefore gets the banners alone.

export async function allowAlerts(): Promise<void> {}

export async function showAlert(): Promise<void> {}

export function watchAlertTaps(): () => void {
  return () => {};
}
