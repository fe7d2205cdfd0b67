import type { SqlConnection } from "@/database/connection";
import type { Billing } from "./billing";
import type { PhotoFiles, PhotoSource, PickedPhoto } from "./photos";
import type { PlatformSignIn } from "./platformSignIn";
import type { Push } from "./push";
import type { Clock, Coordinates, Haptics, Locale, Network, SecretStore, SharedFile } from "./system";

export * from "./billing";
export * from "./photos";
export * from "./platformSignIn";
export * from "./push";
export * from "./system";

/** Everything that the app asks of the device it runs on. An entry point builds it; `services/device` has the real ones. */
export interface DeviceServices {
  /** With no slash at the end. */
  apiUrl: string;
  clock: Clock;
  /** A random UUID. */
  newId(): string;
  locale: Locale;
  openDatabase(name: string): Promise<SqlConnection>;
  /** Its connection must be closed first. */
  deleteDatabase(name: string): Promise<void>;
  secrets: SecretStore;
  network: Network;
  push: Push;
  billing: Billing;
  shareFile(file: SharedFile): Promise<void>;
  pickPhoto(source: PhotoSource): Promise<PickedPhoto>;
  photoFiles: PhotoFiles;
  /** Null when the owner refuses, or the phone cannot tell. */
  locate(): Promise<Coordinates | null>;
  platformSignIn: PlatformSignIn;
  /** Has the system run `job` now and then while the app is closed. Call it once, before the app mounts. */
  runInBackground(job: () => Promise<void>): void;
  haptics: Haptics;
  reportError(error: unknown): void;
}
