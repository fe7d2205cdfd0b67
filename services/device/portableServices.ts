import { getRandomValues } from "expo-crypto";
import { NotificationFeedbackType, notificationAsync, selectionAsync } from "expo-haptics";
import { getCalendars, getLocales } from "expo-localization";
import { deleteDatabaseAsync } from "expo-sqlite";
import { v4 as uuid } from "uuid";
import type { DeviceServices } from "../ports";
import { locate } from "./locate";
import { watchNetwork } from "./network";
import { pickPhoto } from "./pickPhoto";
import { openDatabase } from "./sqlite";

/** The real services whose libraries work in a browser as well as on a phone. */
export function portableServices(apiAddress: string) {
  const apiUrl = apiAddress.trim().replace(/\/+$/, "");
  return {
    apiUrl,
    clock: { now: () => new Date() },
    // Hermes has no global `crypto` for uuid to draw from.
    newId: () => uuid({ random: getRandomValues(new Uint8Array(16)) }),
    locale: {
      timeZone: () => getCalendars()[0].timeZone ?? "UTC",
      region: () => getLocales()[0].regionCode?.match(/^[A-Z]{2}$/)?.[0] ?? null,
    },
    openDatabase,
    deleteDatabase: (name) => deleteDatabaseAsync(name),
    network: watchNetwork(apiUrl),
    pickPhoto,
    locate,
    haptics: {
      success: () => void notificationAsync(NotificationFeedbackType.Success),
      tick: () => void selectionAsync(),
    },
  } satisfies Partial<DeviceServices>;
}
