import type { Clock } from "@/services/ports";
import { remembered } from "./remembered";

/** What the dev panel can change on the device's side. */
export const switches = remembered("switches", { clockAheadMs: 0, refuseCamera: false, refuseNotifications: false });

export const movableClock: Clock = { now: () => new Date(Date.now() + switches.get().clockAheadMs) };
