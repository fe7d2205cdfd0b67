import type { Unsubscribe } from "./system";

/** `askable`: not granted, and the system would still show its prompt. */
export type PushPermission = "granted" | "askable" | "refused";

export interface PushReminder {
  id: string;
  poolId: string;
  title: string;
  body: string;
  /** ISO 8601. A time that has passed shows at once. */
  at: string;
}

/** Notifications that the phone shows by itself. */
export interface Push {
  permission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Replaces whatever is scheduled under the same id. */
  schedule(reminder: PushReminder): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Those still waiting to be shown. */
  scheduled(): Promise<PushReminder[]>;
  /** Calls back when the owner taps a notification, also the one that launched the app. */
  onOpened(listener: (reminder: PushReminder) => void): Unsubscribe;
}
