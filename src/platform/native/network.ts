import NetInfo from '@react-native-community/netinfo';
import type {Unsubscribe} from '..';

// By default NetInfo probes a Google host. `configure` drops listeners, so it runs before any exists.
NetInfo.configure({reachabilityShouldRun: () => false});

export function subscribeToConnectivity(listener: (isConnected: boolean) => void): Unsubscribe {
  // An unknown state (null) counts as connected, so that a request is attempted.
  return NetInfo.addEventListener(state => listener(state.isConnected !== false));
}
