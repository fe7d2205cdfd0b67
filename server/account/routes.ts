import { Router } from "express";
import { string } from "yup";
import { UNIT_SYSTEMS } from "@/engine";
import { oneOf } from "@/records/fields";
import { signedInUser } from "@/server/auth/bearer";
import type { Dependencies } from "@/server/dependencies";
import { bodyReader } from "@/server/http/body";
import { deleteAccount } from "./deletion";
import { sendExport } from "./exportRoute";
import { isTimeZone, presentUser } from "./users";

const readPreferences = bodyReader({
  units: oneOf(UNIT_SYSTEMS),
  timeZone: string().test({
    message: "timeZone must be an IANA time zone, such as America/Chicago",
    test: (zone) => zone === undefined || isTimeZone(zone),
  }),
});

export function accountRoutes(deps: Dependencies): Router {
  const { store, clock } = deps;
  const router = Router();

  router.get("/account", (_request, response) => {
    response.json(presentUser(signedInUser(response), clock.now()));
  });

  router.patch("/account", async (request, response) => {
    const preferences = readPreferences(request.body);
    const user = await store.transact(signedInUser(response).id, (account) => account.updateUser(preferences));
    response.json(presentUser(user, clock.now()));
  });

  router.delete("/account", async (_request, response) => {
    await deleteAccount(deps, signedInUser(response).id);
    response.status(204).end();
  });

  router.get("/export", sendExport(deps));

  return router;
}
