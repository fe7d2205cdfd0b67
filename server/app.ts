import express, { json, type Express } from "express";
import helmet from "helmet";
import { DAY_MS } from "@/engine";
import { accountRoutes } from "./account/routes";
import { requireSession } from "./auth/bearer";
import { authRoutes } from "./auth/routes";
import { coachRoutes } from "./coach/routes";
import type { Dependencies } from "./dependencies";
import { errorHandler } from "./http/errorHandler";
import { ApiError } from "./http/errors";
import { limitRate } from "./http/rateLimits";
import { photoRoutes } from "./photos/routes";
import { syncRoutes } from "./sync/routes";
import { checkWarnings } from "./warnings/job";

const PRIVATE_PATHS = ["/sync", "/account", "/export", "/coach", "/photos"];

/** A photo can arrive long before the record that names it, if the phone then goes offline. */
const UNUSED_PHOTO_DAYS = 30;

async function purge({ store, clock }: Dependencies) {
  const now = clock.now();
  await store.purgeExpired(now);
  await store.purgeUnusedPhotos(new Date(now.getTime() - UNUSED_PHOTO_DAYS * DAY_MS));
}

export function createApp(deps: Dependencies): Express {
  deps.scheduler.hourly("warnings", () => checkWarnings(deps));
  deps.scheduler.hourly("purge", () => purge(deps));

  const app = express();
  app.set("etag", false);
  app.use(helmet(), (_request, response, next) => {
    response.setHeader("Cache-Control", "no-store");
    next();
  });

  app.get("/health", async (_request, response) => {
    await deps.store.ping().catch(() => Promise.reject(new ApiError("unavailable", "The database does not answer.")));
    response.json({ ok: true });
  });

  app.use(PRIVATE_PATHS, requireSession(deps), limitRate(deps, "account"));
  app.use(syncRoutes(deps), authRoutes(deps));

  const limitUploads = limitRate(deps, "photos");
  app.post("/photos", limitUploads).put("/photos/:id", limitUploads);
  app.post("/coach", limitRate(deps, "coach"));
  app.get("/export", limitRate(deps, "export"));
  app.use(photoRoutes(deps), json(), accountRoutes(deps), coachRoutes(deps));

  app.use((_request, _response, next) => next(new ApiError("not_found", "There is no such route.")));
  app.use(errorHandler(deps.logger));
  return app;
}
