import type { Database } from "@/database/database";
import { localValue, readLocal, storeLocal } from "@/database/localValues";
import type { Units } from "@/engine";
import type { User } from "@/records/tiers";
import type { ApiClient } from "../apiClient";
import { createObservable, type Observable } from "../observable";

export const CACHED_USER = localValue<User | null>("account.user", null);
const UNSENT_UNITS = localValue<Units | null>("account.unsentUnits", null);

export interface Profile {
  user: Observable<User>;
  /** Takes effect at once, and reaches the server with the next sync. */
  setUnits(units: Units): Promise<void>;
  /** Tells the server of new units or a new time zone, and takes the rest of the user from it. */
  exchange(api: ApiClient, timeZone: string): Promise<void>;
}

export function createProfile({ db, transaction }: Database, cached: User): Profile {
  const user = createObservable(cached);

  async function keep(next: User) {
    if (JSON.stringify(next) === JSON.stringify(user.get())) return;
    await storeLocal(db, CACHED_USER, next);
    user.set(next);
  }

  return {
    user,
    setUnits: (units) =>
      transaction(async () => {
        await storeLocal(db, UNSENT_UNITS, units);
        await keep({ ...user.get(), units });
      }),

    async exchange(api, timeZone) {
      const sentUnits = await readLocal(db, UNSENT_UNITS);
      const { data } = await (sentUnits || timeZone !== user.get().timeZone
        ? api.patch<User>("/account", { units: sentUnits ?? undefined, timeZone })
        : api.get<User>("/account"));
      await transaction(async () => {
        const changedMeanwhile = (await readLocal(db, UNSENT_UNITS)) !== sentUnits;
        if (sentUnits && !changedMeanwhile) await storeLocal(db, UNSENT_UNITS, null);
        await keep(changedMeanwhile ? { ...data, units: user.get().units } : data);
      });
    },
  };
}
