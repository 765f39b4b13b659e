type Listener = (response: { notification: { request: unknown } }) => void;

const listeners = new Set<Listener>();

/** The alerts that the system was asked to show. */
export const alerts: unknown[] = [];

export function tapAlert(request: unknown): void {
  for (const listener of listeners) listener({ notification: { request } });
}

export const AndroidImportance = { DEFAULT: 5 };
export const setNotificationChannelAsync = jest.fn();
export const requestPermissionsAsync = jest.fn();
export const getLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn();

export async function scheduleNotificationAsync(request: unknown): Promise<void> {
  alerts.push(request);
}

export function addNotificationResponseReceivedListener(listener: Listener): { remove(): void } {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
