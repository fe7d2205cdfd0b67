import { assessWater } from "@/engine";
import { localDate } from "@/records/localTime";
import type { Pool, Warning } from "@/records/schemas";
import { loadSituation } from "@/records/situation";
import { hasPlus, tierAt } from "@/records/tiers";
import type { Dependencies } from "@/server/dependencies";
import type { AccountWriter, StoredUser } from "@/server/store/types";
import type { Forecast } from "@/server/weather/weather";
import { warningChanges } from "./reconcile";
import { chlorineThreat, heatThreat, rainThreat, type Threat } from "./threats";

const USERS_PER_PAGE = 200;

type WarningDependencies = Pick<Dependencies, "store" | "weather" | "clock" | "logger">;

const isWatched = (pool: Pool, user: StoredUser, now: Date) => !pool.archived && hasPlus(tierAt(user, now));

async function threatsTo(
  pool: Pool,
  account: AccountWriter,
  { forecast, live, now }: { forecast: Forecast | null; live: Warning[]; now: Date },
): Promise<Threat[]> {
  const { user } = account;
  if (!isWatched(pool, user, now)) return [];
  const today = localDate(now, user.timeZone);
  const weatherThreats = forecast
    ? [rainThreat(pool, forecast, user), heatThreat(pool, forecast, user)]
    : // Silence from the source calls no storm off, so a warning stands until its day is over.
      live.filter(({ kind, forAt }) => kind !== "fc_drop" && localDate(new Date(forAt), user.timeZone) >= today);
  const water = assessWater(await loadSituation(account.history(pool.id), pool, user.units, now));
  return [...weatherThreats, chlorineThreat(water, now, user)].filter((threat) => threat !== null);
}

/** Brings one account's warnings up to date. */
export async function refreshWarnings({ store, weather, clock }: WarningDependencies, user: StoredUser): Promise<void> {
  const now = clock.now();
  const pools = await store.account(user.id).pools();
  if (pools.length === 0) return;

  // Fetched before the lock is taken, so that a slow source never holds up the owner's sync.
  const forecasts = new Map<string, Forecast | null>();
  for (const pool of pools) {
    if (isWatched(pool, user, now)) forecasts.set(pool.id, await weather.forecast(pool, now, user.timeZone));
  }

  await store.transact(user.id, async (account) => {
    const warnings: Warning[] = [];
    for (const pool of await account.pools()) {
      const live = await account.warnings(pool.id);
      const threats = await threatsTo(pool, account, { forecast: forecasts.get(pool.id) ?? null, live, now });
      warnings.push(...warningChanges(pool.id, live, threats, now));
    }
    if (warnings.length > 0) await account.save({ warnings });
  });
}

/** Brings every account's warnings up to date. One account's failure does not stop the rest. */
export async function checkWarnings(deps: WarningDependencies): Promise<void> {
  let users: StoredUser[] = [];
  do {
    users = await deps.store.users.page(users.at(-1)?.id ?? null, USERS_PER_PAGE);
    for (const user of users) {
      await refreshWarnings(deps, user).catch((err: unknown) =>
        deps.logger.error({ err }, "Warnings were not checked"),
      );
    }
  } while (users.length === USERS_PER_PAGE);
}
