import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";
import type { Coordinates } from "../ports";

/** About a kilometer: close enough for weather, and not an address. */
const blur = (degrees: number) => Number(degrees.toFixed(2));

export async function locate(): Promise<Coordinates | null> {
  if (!(await requestForegroundPermissionsAsync()).granted) return null;
  // This rejects when location is switched off, or there is no fix.
  const position = await getCurrentPositionAsync({ accuracy: Accuracy.Low }).catch(() => null);
  return position && { lat: blur(position.coords.latitude), lon: blur(position.coords.longitude) };
}
