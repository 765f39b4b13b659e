type Listener = (state: { isConnected: boolean }) => void;

const listeners = new Set<Listener>();
export let isConnected = true;

/** Airplane mode's switch. */
export function setConnected(connected: boolean): void {
  isConnected = connected;
  for (const listener of listeners) listener({ isConnected });
}

export default {
  configure: jest.fn(),
  addEventListener(listener: Listener) {
    listeners.add(listener);
    listener({ isConnected });
    return () => listeners.delete(listener);
  },
};
