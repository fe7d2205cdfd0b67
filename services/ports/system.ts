export interface Clock {
  now(): Date;
}

export interface Locale {
  /** An IANA name, such as "Europe/London". */
  timeZone(): string;
  /** ISO 3166 alpha-2, or null when the phone names none. */
  region(): string | null;
}

/** Small values kept in the keychain. A key holds only letters, digits, ".", "-" and "_". */
export interface SecretStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export type Unsubscribe = () => void;

export interface Network {
  /** True until the phone knows otherwise. */
  isOnline(): boolean;
  /** Calls back on each change. */
  subscribe(listener: (online: boolean) => void): Unsubscribe;
}

export interface SharedFile {
  name: string;
  mimeType: "text/csv" | "application/json";
  text: string;
}

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface Haptics {
  success(): void;
  tick(): void;
}
