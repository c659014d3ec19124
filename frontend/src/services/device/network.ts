import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from '../services';

// The reachability probe would contact a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

let isConnected = true;

export const deviceNetwork: NetworkService = {
  isOnline: () => isConnected,
  subscribe: (onChange) =>
    NetInfo.addEventListener((state) => {
      isConnected = state.isConnected !== false;
      onChange();
    }),
};
