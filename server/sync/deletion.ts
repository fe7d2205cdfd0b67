import { RECORD_KINDS, type RecordSet } from "@/records/kinds";
import type { SyncFields } from "@/records/schemas";
import { toRecordSet, type AnyRecord, type TaggedRecord } from "@/server/store/recordSets";
import type { AccountWriter } from "@/server/store/types";

const KINDS_IN_A_POOL = RECORD_KINDS.filter((kind) => kind !== "pools" && kind !== "planSteps");

/** Dated just after the version that it replaces, so that it wins on every phone. */
export const asDeleted = (record: AnyRecord): AnyRecord =>
  record.deleted
    ? record
    : { ...record, deleted: true, updatedAt: new Date(Date.parse(record.updatedAt) + 1).toISOString() };

const deletedIds = (records: SyncFields[] = []) => records.filter(({ deleted }) => deleted).map(({ id }) => id);

function photoIdsInPools({ photoChecks = [], logEntries = [] }: RecordSet, poolIds: string[]): string[] {
  const named = [...photoChecks.map(({ id, poolId }) => ({ photoId: id, poolId })), ...logEntries];
  return named.flatMap(({ photoId, poolId }) => (photoId && poolIds.includes(poolId) ? photoId : []));
}

/** Deletes what is still in the pools and plans that were just saved as deleted. */
export async function deleteContents(account: AccountWriter, saved: RecordSet): Promise<void> {
  const poolIds = deletedIds(saved.pools);
  const planIds = deletedIds(saved.plans);
  if (poolIds.length + planIds.length === 0) return;

  const contents: TaggedRecord[] = [];
  for (const kind of poolIds.length > 0 ? KINDS_IN_A_POOL : []) {
    for (const record of await account.children(kind, poolIds)) {
      contents.push({ kind, record: asDeleted(record) });
      if (kind === "plans") planIds.push(record.id);
    }
  }
  for (const step of await account.children("planSteps", planIds)) {
    contents.push({ kind: "planSteps", record: asDeleted(step) });
  }

  const deleted = toRecordSet(contents);
  await account.save(deleted);
  await account.deletePhotos([saved, deleted].flatMap((records) => photoIdsInPools(records, poolIds)));
}
