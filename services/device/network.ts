import NetInfo from "@react-native-community/netinfo";
import { createObservable } from "../observable";
import type { Network } from "../ports";

export function watchNetwork(apiUrl: string): Network {
  // Left alone, the library polls an address of Google's. Any reply from our server shows that there is a connection.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityTest: async () => true });

  const online = createObservable(true);
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const isOnline = isConnected !== false && isInternetReachable !== false;
    if (isOnline !== online.get()) online.set(isOnline);
  });
  return { isOnline: online.get, subscribe: online.subscribe };
}
