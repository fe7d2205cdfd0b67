import type { Database } from "@/database/database";
import { localValue, readLocal, storeLocal } from "@/database/localValues";
import type { Units } from "@/engine";
import type { User } from "@/records/tiers";
import { isApiError, type ApiClient } from "../apiClient";
import { createObservable, type Observable } from "../observable";

const CACHED_USER = localValue<User | null>("account.user", null);
const UNSENT_UNITS = localValue<Units | null>("account.unsentUnits", null);

export interface Profile {
  user: Observable<User>;
  /** Takes effect at once, and reaches the server with the next sync. */
  setUnits(units: Units): Promise<void>;
  /** Tells the server of new units or a new time zone, and takes the rest of the user from it. */
  exchange(api: ApiClient, timeZone: string): Promise<void>;
}

/** A zone that is newer than the server's tables must not stop the sync. */
function ignoreUnknownZone(error: unknown) {
  if (!isApiError(error, "invalid_request")) throw error;
}

/** Starts from the user that sign-in just gave or else the one that the phone remembers. Null with neither. */
export async function loadProfile({ db, transaction }: Database, signedIn?: User): Promise<Profile | null> {
  if (signedIn) {
    const units = (await readLocal(db, UNSENT_UNITS)) ?? signedIn.units;
    await transaction(() => storeLocal(db, CACHED_USER, { ...signedIn, units }));
  }
  const cached = await readLocal(db, CACHED_USER);
  if (!cached) return null;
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
      if (sentUnits) await api.patch("/account", { units: sentUnits });
      if (timeZone !== user.get().timeZone) await api.patch("/account", { timeZone }).catch(ignoreUnknownZone);
      const { data } = await api.get<User>("/account");
      await transaction(async () => {
        const changedMeanwhile = (await readLocal(db, UNSENT_UNITS)) !== sentUnits;
        if (sentUnits && !changedMeanwhile) await storeLocal(db, UNSENT_UNITS, null);
        await keep(changedMeanwhile ? { ...data, units: user.get().units } : data);
      });
    },
  };
}
