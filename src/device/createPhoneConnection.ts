import NetInfo from '@react-native-community/netinfo';
import type { ConnectionAdapter } from './Device';

/** Call once: `NetInfo.configure` drops every existing listener. */
export function createPhoneConnection(): ConnectionAdapter {
  // By default iOS probes a Google server every minute. Without the probe, `isInternetReachable`
  // stays false, so only `isConnected` is read.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
