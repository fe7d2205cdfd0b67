import { RECORD_KINDS, type RecordKind, type RecordOfKind, type RecordSet } from "@/records/kinds";

export type AnyRecord = RecordOfKind[RecordKind];

/** A record beside its kind, for code that treats all kinds alike. */
export interface TaggedRecord {
  kind: RecordKind;
  record: AnyRecord;
}

interface RecordKey {
  kind: RecordKind;
  id: string;
}

export const byKind = <Value>(valueOf: (kind: RecordKind) => Value) =>
  Object.fromEntries(RECORD_KINDS.map((kind) => [kind, valueOf(kind)])) as Record<RecordKind, Value>;

/** Parents come before their children. */
export function toTagged(records: RecordSet): TaggedRecord[] {
  const tagged: TaggedRecord[] = [];
  for (const kind of RECORD_KINDS) for (const record of records[kind] ?? []) tagged.push({ kind, record });
  return tagged;
}

export function toRecordSet(tagged: Iterable<TaggedRecord>): RecordSet {
  const records: Partial<Record<RecordKind, AnyRecord[]>> = {};
  for (const { kind, record } of tagged) (records[kind] ??= []).push(record);
  return records as RecordSet;
}

/** A step is in a plan, and everything else but a pool is in a pool. */
export function parentKindOf(kind: RecordKind) {
  if (kind === "pools") return null;
  return kind === "planSteps" ? "plans" : "pools";
}

export function parentOf(record: AnyRecord): RecordKey | null {
  if ("poolId" in record) return { kind: "pools", id: record.poolId };
  return "planId" in record ? { kind: "plans", id: record.planId } : null;
}
