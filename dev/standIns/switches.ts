import type { Clock, DeviceServices } from "@/services/ports";
import { remembered } from "./remembered";

/** What the dev panel can change on the device's side. */
export const switches = remembered("switches", { clockAheadMs: 0, refuseCamera: false, refuseNotifications: false });

export const movableClock: Clock = { now: () => new Date(Date.now() + switches.get().clockAheadMs) };

type Refusable = Pick<DeviceServices, "pickPhoto" | "push">;

/** The same services, answering as if the owner had said no while a switch is on. */
export const refusable = ({ pickPhoto, push }: Refusable): Refusable => ({
  pickPhoto: async (source) =>
    source === "camera" && switches.get().refuseCamera ? { outcome: "refused" } : pickPhoto(source),
  push: { ...push, permission: async () => (switches.get().refuseNotifications ? "refused" : push.permission()) },
});
