import NetInfo from '@react-native-community/netinfo';
import type { Unsubscribe } from '../service-adapters';

// By default, netinfo tests reachability on iOS by polling a Google address.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function subscribeToConnectivity(listener: (isConnected: boolean) => void): Unsubscribe {
  // `isConnected` is null while the state is unknown, and a request is then worth trying.
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
