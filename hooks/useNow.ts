import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useDevice } from "@/contexts/DeviceContext";

/** The time, renewed at each interval and when the app comes back to the front. */
export function useNow(intervalMs: number): Date {
  const { clock } = useDevice();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const renew = () => setNow(clock.now());
    const timer = setInterval(renew, intervalMs);
    const appState = AppState.addEventListener("change", renew);
    return () => {
      clearInterval(timer);
      appState.remove();
    };
  }, [clock, intervalMs]);

  return now;
}
