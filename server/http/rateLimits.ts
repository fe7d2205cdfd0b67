import type { Request, RequestHandler, Response } from "express";
import { ipKeyGenerator, rateLimit } from "express-rate-limit";
import { HOUR_MS, MINUTE_MS } from "@/engine";
import { signedInUser } from "@/server/auth/bearer";
import type { Dependencies, RateLimits } from "@/server/dependencies";
import { ApiError } from "./errors";

export const RATE_LIMITS: RateLimits = {
  account: { limit: 600, windowMs: MINUTE_MS },
  coach: { limit: 30, windowMs: MINUTE_MS },
  photos: { limit: 120, windowMs: HOUR_MS },
  export: { limit: 20, windowMs: HOUR_MS },
  signIn: { limit: 60, windowMs: 15 * MINUTE_MS },
  mail: { limit: 5, windowMs: HOUR_MS },
};

type KeyOf = (request: Request, response: Response) => string;

const perUser: KeyOf = (_request, response) => signedInUser(response).id;
export const perNetworkAddress: KeyOf = (request) => ipKeyGenerator(request.ip ?? "");

/** Counts in the store, so that a limit holds however many processes there are. */
export function limitRate(deps: Dependencies, name: keyof RateLimits, keyOf = perUser): RequestHandler {
  const { limit, windowMs } = deps.rateLimits[name];
  return rateLimit({
    limit,
    windowMs,
    keyGenerator: (request, response) => `${name} ${keyOf(request, response)}`,
    standardHeaders: "draft-7",
    legacyHeaders: false,
    handler: (_request, _response, next) => next(new ApiError("rate_limited", "Too many requests. Try again later.")),
    store: {
      async increment(key) {
        const now = deps.clock.now();
        const { hits, expiresAt } = await deps.store.counters.hit(key, now, new Date(now.getTime() + windowMs));
        return { totalHits: hits, resetTime: new Date(expiresAt) };
      },
      // Every request counts, so the library never calls these two.
      decrement() {},
      resetKey() {},
    },
  });
}
