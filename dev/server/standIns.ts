import { HOUR_MS, MINUTE_MS } from "@/engine";
import type { Clock, RateLimits, Scheduler } from "@/server/dependencies";

const ROOMY = { limit: 1_000_000_000, windowMs: MINUTE_MS };

/** Requests are counted as in production, but no load test reaches these limits. */
export const LOAD_TEST_LIMITS: RateLimits = {
  account: ROOMY,
  coach: ROOMY,
  photos: ROOMY,
  export: ROOMY,
  signIn: ROOMY,
  mail: ROOMY,
};

export interface MovableClock extends Clock {
  /** The clock runs on from there. Null returns to the real time. */
  moveTo(now: Date | null): void;
}

export function createMovableClock(): MovableClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    moveTo(now) {
      offsetMs = now ? now.getTime() - Date.now() : 0;
    },
  };
}

export function createTimerScheduler(onError: (error: unknown) => void): Scheduler {
  return { hourly: (_name, job) => setInterval(() => job().catch(onError), HOUR_MS).unref() };
}
