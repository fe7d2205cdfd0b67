import type { Database } from "@/database/database";
import { localValue, readLocal, storeLocal } from "@/database/localValues";
import type { RecordKind } from "@/records/kinds";
import type { Profile } from "../account/profile";
import { isApiError, type ApiClient } from "../apiClient";
import type { Change, Logbook } from "../logbook";
import { createObservable, type Observable } from "../observable";
import { sendQueuedPhotos } from "../photos/transfer";
import { reconcilePlans } from "../plan/replan";
import type { DeviceServices } from "../ports";
import { oneAtATime } from "./oneAtATime";
import { pullRecords } from "./pull";
import { pushRecords, type Refusal } from "./push";

interface LastSync {
  /** Null until this phone has had the whole account once. */
  syncedAt: string | null;
  refusals: Refusal[];
}

const LAST_SYNC = localValue<LastSync>("sync.last", { syncedAt: null, refusals: [] });

export interface SyncStatus extends LastSync {
  running: boolean;
  /** Records taken in since the app started. */
  received: number;
  /** Why the last try failed. */
  problem: "offline" | "server" | "phone" | null;
}

export interface Sync {
  status: Observable<SyncStatus>;
  /** Pushes, refreshes the user and pulls. Once it resolves, the server has seen all that was written before. */
  records(): Promise<void>;
  /** The records, and then the photos that are waiting. */
  everything(): Promise<void>;
}

interface SyncParts {
  device: DeviceServices;
  database: Database;
  logbook: Logbook;
  api: ApiClient;
  profile: Profile;
  onChange(change: Change): void;
}

function problemOf(error: unknown): SyncStatus["problem"] {
  if (!isApiError(error)) return "phone";
  return error.code === "offline" ? "offline" : "server";
}

export async function createSync({ device, database, logbook, api, profile, onChange }: SyncParts): Promise<Sync> {
  const lastSync = await readLocal(database.db, LAST_SYNC);
  const status = createObservable<SyncStatus>({ ...lastSync, running: false, received: 0, problem: null });
  const report = (news: Partial<SyncStatus>) => status.set({ ...status.get(), ...news });

  async function pull() {
    const pulled = new Set<RecordKind>();
    try {
      await pullRecords(database, api, (kind, count) => {
        pulled.add(kind);
        report({ received: status.get().received + count });
      });
    } finally {
      if (pulled.size > 0) onChange({ kinds: pulled, needsSync: false });
    }
  }

  const records = oneAtATime(async () => {
    report({ running: true });
    try {
      const refusals = await pushRecords(database, api);
      await profile.exchange(api, device.locale.timeZone());
      await pull();
      // The records are safe by now, so a plan that cannot be worked out must not fail the sync.
      await reconcilePlans(logbook).catch(device.reportError);
      const finished = { syncedAt: device.clock.now().toISOString(), refusals };
      await database.transaction(() => storeLocal(database.db, LAST_SYNC, finished));
      report({ ...finished, running: false, problem: null });
    } catch (error) {
      report({ running: false, problem: problemOf(error) });
      throw error;
    }
  });

  const photos = oneAtATime(() => sendQueuedPhotos({ logbook, api, photoFiles: device.photoFiles }));
  return { status, records, everything: () => records().then(photos) };
}
