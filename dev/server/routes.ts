import { setTimeout as sleep } from "node:timers/promises";
import { Router, json } from "express";
import { array, boolean, date, number, string } from "yup";
import { DAY_MS } from "@/engine";
import { IDENTITY_PROVIDERS } from "@/records/api";
import { oneOf } from "@/records/fields";
import { emailAddress } from "@/records/signIn";
import { TIERS, tierAt, type Tier } from "@/records/tiers";
import { newUser, presentUser } from "@/server/account/users";
import { requireSession, signedInUser } from "@/server/auth/bearer";
import { startSession } from "@/server/auth/sessions";
import type { Dependencies } from "@/server/dependencies";
import { bodyReader } from "@/server/http/body";
import type { UserChanges } from "@/server/store/types";
import { checkWarnings, refreshWarnings } from "@/server/warnings/job";
import { seedDemoSeason } from "./demoSeason";
import type { IdentityIssuer } from "./identityIssuer";
import type { CaughtMail } from "./mailCatcher";
import type { MovableClock } from "./standIns";
import type { ScriptedWeather } from "./weather";

export interface DevDependencies extends Dependencies {
  clock: MovableClock;
  weather: ScriptedWeather;
}

/** With thousands of accounts, the reply goes out while the warnings job carries on. */
const LONGEST_JOB_WAIT_MS = 5000;

const readLogin = bodyReader({ email: emailAddress(), tier: oneOf(TIERS), timeZone: string(), demo: boolean() });
const readIdentity = bodyReader({ provider: oneOf(IDENTITY_PROVIDERS).required(), nonce: string().required() });
const readSubscription = bodyReader({ activeUntil: date().nullable() });
const readWeather = bodyReader({ rainMm: array(number().nullable()), maxTempC: array(number().nullable()) });
const readClock = bodyReader({ now: date().nullable() });

/** The free and the paid have had their trial, so that a lapse leaves the account free. */
function entitlementOf(tier: Tier, now: Date): UserChanges {
  const inDays = (days: number) => new Date(now.getTime() + days * DAY_MS).toISOString();
  return {
    trialEndsAt: tier === "trial" ? newUser(null, now).trialEndsAt : new Date(0).toISOString(),
    subscribedUntil: tier === "paid" ? inDays(3650) : null,
  };
}

/** Mounted at /dev. */
export function devRoutes(deps: DevDependencies, caughtMail: CaughtMail[], issuer: IdentityIssuer): Router {
  const { store, clock, weather } = deps;
  const router = Router().use(json());
  const changeUser = (id: string, changes: UserChanges) => store.transact(id, (account) => account.updateUser(changes));
  const runWarningsJob = () => Promise.race([checkWarnings(deps), sleep(LONGEST_JOB_WAIT_MS, null, { ref: false })]);

  router.post("/login", async (request, response) => {
    const { email, tier, timeZone, demo } = readLogin(request.body);
    const now = clock.now();
    let user = await store.users.findOrAdd(newUser(email, now));
    if (tier && tier !== tierAt(user, now)) user = await changeUser(user.id, entitlementOf(tier, now));
    if (demo) {
      await seedDemoSeason(deps, user);
      await refreshWarnings(deps, user);
    }
    response.json(await startSession(deps, user, timeZone));
  });

  router.post("/identity-token", async (request, response) => {
    const { provider, nonce } = readIdentity(request.body);
    response.json({ idToken: await issuer.issue(provider, nonce, clock.now()) });
  });

  router.post("/subscription", requireSession(deps), async (request, response) => {
    const { activeUntil } = readSubscription(request.body);
    const user = await changeUser(signedInUser(response).id, { subscribedUntil: activeUntil?.toISOString() ?? null });
    await refreshWarnings(deps, user);
    response.json(presentUser(user, clock.now()));
  });

  router.get("/mail", (_request, response) => {
    response.json(caughtMail);
  });

  router.post("/weather", async (request, response) => {
    const script = readWeather(request.body);
    weather.set(script, clock.now());
    await runWarningsJob();
    response.json(script);
  });

  router.post("/clock", async (request, response) => {
    const { now } = readClock(request.body);
    clock.moveTo(now ?? null);
    await runWarningsJob();
    response.json({ now: clock.now() });
  });

  return router;
}
