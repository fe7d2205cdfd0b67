import type { Database } from "@/database/database";
import { localValue, readLocal, storeLocal } from "@/database/localValues";
import { putRecords } from "@/database/records";
import type { PullReply } from "@/records/api";
import { RECORD_KINDS, type RecordKind } from "@/records/kinds";
import type { ApiClient } from "../apiClient";

const CURSOR = localValue<string | null>("sync.cursor", null);

/** Takes in what changed on the server. Each page is stored together with its cursor, so a broken pull resumes. */
export async function pullRecords(
  { db, transaction }: Database,
  api: ApiClient,
  onStored: (kinds: RecordKind[], count: number) => void,
): Promise<void> {
  const fetchPage = async (since: string | null) =>
    (await api.get<PullReply>("/sync/pull", { params: { since } })).data;

  async function storePage({ records, cursor }: PullReply) {
    const kinds = RECORD_KINDS.filter((kind) => records[kind].length > 0);
    await transaction(async () => {
      for (const kind of kinds) await putRecords(db, kind, records[kind], { dirty: false });
      await storeLocal(db, CURSOR, cursor);
    });
    onStored(kinds, Object.values(records).flat().length);
  }

  let page = await fetchPage(await readLocal(db, CURSOR));
  while (page.more) [page] = await Promise.all([fetchPage(page.cursor), storePage(page)]);
  await storePage(page);
}
