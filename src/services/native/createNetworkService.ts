import NetInfo from '@react-native-community/netinfo';
import type { NetworkService } from '../types';

export function createNetworkService(): NetworkService {
  // The default reachability check polls a Google address from the device.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe: listener =>
      // isConnected is null while the state is unknown.
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
