import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";

import type { Connectivity } from "../connectivity";

// Null means "not known yet", which must not block requests.
function isOnline({ isConnected, isInternetReachable }: NetInfoState): boolean {
  return isConnected !== false && isInternetReachable !== false;
}

export function createConnectivity(apiUrl: string): Connectivity {
  // The default reachabilityUrl, which iOS polls, belongs to Google.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health` });
  return {
    fetchIsOnline: async () => isOnline(await NetInfo.refresh()),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(isOnline(state))),
  };
}
