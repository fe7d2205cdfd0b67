import type { Database, Db } from "@/database/database";
import { markSent, unsentRecords } from "@/database/unsent";
import { MAX_PUSH_BYTES, MAX_PUSH_RECORDS, type PushReply } from "@/records/api";
import { PUSHED_KINDS, type PushedKind } from "@/records/kinds";
import type { SyncFields } from "@/records/schemas";
import type { ApiClient } from "../apiClient";

// Well inside the server's limits, so that a page also gets through on a weak signal.
const PAGE_RECORDS = MAX_PUSH_RECORDS / 2;
const PAGE_CHARACTERS = MAX_PUSH_BYTES / 20;

export type Refusal = PushReply["rejected"][number] & { kind: PushedKind };

type Page = Map<PushedKind, SyncFields[]>;
/** The records that were sent and are dirty still, being refused or edited since. They wait for the next sync. */
type HeldOver = Partial<Record<PushedKind, string[]>>;

/** The next dirty records, parents first. */
async function readPage(db: Db, heldOver: HeldOver): Promise<Page> {
  const page: Page = new Map();
  let records = 0;
  let characters = 0;
  for (const kind of PUSHED_KINDS) {
    const taken: SyncFields[] = [];
    for (const record of await unsentRecords(db, kind, heldOver[kind] ?? [], PAGE_RECORDS - records)) {
      taken.push(record);
      page.set(kind, taken);
      characters += JSON.stringify(record).length;
      if (++records === PAGE_RECORDS || characters > PAGE_CHARACTERS) return page;
    }
  }
  return page;
}

/** Sends every dirty record. Those that the server refuses stay dirty, and are returned. */
export async function pushRecords({ db, transaction }: Database, api: ApiClient): Promise<Refusal[]> {
  const heldOver: HeldOver = {};
  const refusals: Refusal[] = [];
  for (;;) {
    // Read in a transaction of its own, so that half of someone else's is never sent.
    const page = await transaction(() => readPage(db, heldOver));
    if (page.size === 0) return refusals;

    const request = { records: Object.fromEntries(page) };
    const { rejected } = (await api.post<{ rejected: Refusal[] }>("/sync/push", request)).data;
    refusals.push(...rejected);
    await transaction(async () => {
      for (const [kind, records] of page) {
        const accepted = records.filter(({ id }) => !rejected.some((one) => one.id === id && one.kind === kind));
        const clean = await markSent(db, kind, accepted);
        for (const { id } of records) if (!clean.has(id)) (heldOver[kind] ??= []).push(id);
      }
    });
  }
}
