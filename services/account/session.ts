import { prepareDatabase } from "@/database/database";
import type { Units } from "@/engine";
import type { User } from "@/records/tiers";
import { createApiClient, type ApiClient, type ApiError } from "../apiClient";
import { createLogbook, type Change, type Logbook } from "../logbook";
import { createEvents, type Events, type Observable } from "../observable";
import { reconcilePlans } from "../plan/replan";
import type { DeviceServices } from "../ports";
import { createSync, type Sync } from "../sync/sync";
import { loadProfile } from "./profile";

/** One signed-in account on this phone. */
export interface Session {
  user: Observable<User>;
  logbook: Logbook;
  /** Sends the bearer token, and ends the session on a 401. */
  api: ApiClient;
  sync: Sync;
  /** After each write, pull or change to the user. */
  changes: Events<Change>;
  setUnits(units: Units): Promise<void>;
  isClosed(): boolean;
  close(): Promise<void>;
}

export interface Credentials {
  userId: string;
  sessionToken: string;
}

interface SessionOptions {
  /** As sign-in gave it. Without one, the user that this phone remembers. */
  freshUser?: User;
  onUnauthorized(session: Session, refusal: ApiError): void;
}

/** Each account has a database to itself, so none can see or push another's records. */
export const databaseName = (userId: string) => `halfjug-${userId}.db`;

/** Null when the phone has forgotten the account: the keychain outlives a reinstall, and the database does not. */
export async function openSession(
  device: DeviceServices,
  { userId, sessionToken }: Credentials,
  { freshUser, onUnauthorized }: SessionOptions,
): Promise<Session | null> {
  const database = await prepareDatabase(await device.openDatabase(databaseName(userId)));
  const profile = await loadProfile(database, freshUser);
  if (!profile) {
    await database.close();
    return null;
  }

  const changes = createEvents<Change>();
  profile.user.subscribe(() => changes.emit({ kinds: new Set(), needsSync: false }));

  const closing = new AbortController();
  const api = createApiClient(device.apiUrl, {
    sessionToken,
    signal: closing.signal,
    onUnauthorized: (refusal) => onUnauthorized(session, refusal),
  });
  const logbook = createLogbook({
    database,
    now: () => device.clock.now(),
    newId: device.newId,
    units: () => profile.user.get().units,
    onChange: changes.emit,
  });

  const session: Session = {
    user: profile.user,
    logbook,
    api,
    sync: await createSync({ device, database, logbook, api, profile, onChange: changes.emit }),
    changes,
    async setUnits(units) {
      await profile.setUnits(units);
      changes.emit({ kinds: new Set(), needsSync: true });
      await reconcilePlans(logbook);
    },
    isClosed: () => closing.signal.aborted,
    close() {
      closing.abort();
      return database.close();
    },
  };
  return session;
}
