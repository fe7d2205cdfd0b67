import type { JWTVerifyGetKey } from "jose";
import type { Logger } from "pino";
import type { IdentityProvider } from "@/records/api";
import type { Store } from "./store/types";
import type { Weather } from "./weather/weather";

export interface Clock {
  now(): Date;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

/** Each provider's signing keys, and our client ids with it. A provider that is left out is refused. */
export type IdentityKeys = Partial<Record<IdentityProvider, { keys: JWTVerifyGetKey; clientIds: string[] }>>;

export interface Scheduler {
  /** Runs `job` at the start of each hour, in one of the processes. */
  hourly(name: string, job: () => Promise<unknown>): void;
}

export interface RateLimit {
  limit: number;
  windowMs: number;
}
export type RateLimits = Record<"account" | "coach" | "photos" | "export" | "signIn" | "mail", RateLimit>;

export interface Links {
  /** Where the world reaches this server. Sign-in mails link to it. */
  publicUrl: string;
  /** The app's own sign-in address, which takes `?token=`. */
  appSignInUrl: string;
}

/** All that the server needs from outside. Each entry hands in its own. */
export interface Dependencies {
  store: Store;
  mailer: Mailer;
  identityKeys: IdentityKeys;
  weather: Weather;
  scheduler: Scheduler;
  rateLimits: RateLimits;
  links: Links;
  clock: Clock;
  logger: Logger;
}
