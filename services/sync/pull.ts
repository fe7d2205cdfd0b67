import type { Database } from "@/database/database";
import { localValue, readLocal, storeLocal } from "@/database/localValues";
import { putRecords } from "@/database/records";
import type { PullReply } from "@/records/api";
import { RECORD_KINDS, type RecordKind } from "@/records/kinds";
import type { ApiClient } from "../apiClient";

const CURSOR = localValue<string | null>("sync.cursor", null);

const MOST_PAGES_AHEAD = 10;

/** Takes in what changed on the server. Pages are stored together with their cursor, so a broken pull resumes. */
export async function pullRecords(
  { db, transaction }: Database,
  api: ApiClient,
  onStored: (kind: RecordKind, count: number) => void,
): Promise<void> {
  const arrived: PullReply[] = [];

  async function storeArrived() {
    for (const { records, cursor } of arrived.splice(0)) {
      for (const kind of RECORD_KINDS.filter((each) => records[each].length > 0)) {
        await putRecords(db, kind, records[kind], { dirty: false });
        onStored(kind, records[kind].length);
      }
      await storeLocal(db, CURSOR, cursor);
    }
  }

  // Fetching runs ahead of storing, and the pages that pile up share a commit, which is the slow part.
  // Once a store fails the chain runs no more, so the cursor never passes a page that was not kept.
  let stored = Promise.resolve();
  try {
    for (let since = await readLocal(db, CURSOR), more = true; more;) {
      const { data: page } = await api.get<PullReply>("/sync/pull", { params: { since } });
      ({ cursor: since, more } = page);
      arrived.push(page);
      if (arrived.length === 1) stored = stored.then(() => transaction(storeArrived));
      if (arrived.length === MOST_PAGES_AHEAD) await stored;
      else stored.catch(() => {}); // Thrown below.
    }
  } finally {
    await stored;
  }
}
