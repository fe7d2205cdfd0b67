import { useSyncExternalStore } from "react";
import { useDevice } from "@/contexts/DeviceContext";

export function useOnline(): boolean {
  const { network } = useDevice();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}
