import { Router, json } from "express";
import { MAX_PUSH_BYTES } from "@/records/api";
import { signedInUser } from "@/server/auth/bearer";
import type { Dependencies } from "@/server/dependencies";
import { pull } from "./pull";
import { applyPush } from "./push";

export function syncRoutes(deps: Dependencies): Router {
  const router = Router();

  router.post("/sync/push", json({ limit: MAX_PUSH_BYTES }), async (request, response) => {
    response.json(await applyPush(deps, signedInUser(response), request.body?.records));
  });

  router.get("/sync/pull", async (request, response) => {
    response.json(await pull(deps.store, signedInUser(response), request.query.since));
  });

  return router;
}
