import NetInfo from "@react-native-community/netinfo";

// NetInfo's own reachability test would ask a Google host.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports whether the device has a network: now, and at each change. */
export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
