import { createContext, use, type ComponentType } from "react";
import type { DeviceServices } from "@/services/ports";

export interface DateTimeFieldProps {
  /** Shown above the field, and its accessible name. */
  label: string;
  mode: "datetime" | "time";
  value: Date;
  onChange(value: Date): void;
  minimum?: Date;
  maximum?: Date;
  error?: string;
}

/** The device's services, and the pieces of screen that an entry point hands in with them. */
export interface Device extends DeviceServices {
  DateTimeField: ComponentType<DateTimeFieldProps>;
  /** Shown at the end of the screen that each is named for. */
  WelcomeExtra?: ComponentType;
  SettingsExtra?: ComponentType;
}

const DeviceContext = createContext<Device | null>(null);

export const DeviceProvider = DeviceContext.Provider;

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (!device) throw new Error("useDevice needs a DeviceProvider above it");
  return device;
}
