import NetInfo from '@react-native-community/netinfo';
import type { NetworkStatus } from '../NetworkStatus';

export function createNetworkStatus(): NetworkStatus {
  // The reachability check polls a Google URL, and fails on a LAN that reaches only the shop's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the state is unknown.
    addListener: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
