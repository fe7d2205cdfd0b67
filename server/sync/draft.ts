import { hash } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { laterThan, settle, sortedJson } from "@/records/conflict";
import type { RecordKind } from "@/records/kinds";
import type { Pool } from "@/records/schemas";
import { parentOf, toRecordSet, type AnyRecord, type TaggedRecord } from "@/server/store/recordSets";
import type { Claim, PushWrites } from "@/server/store/types";

export const digestOf = (record: AnyRecord) => hash("sha256", sortedJson(record));

const isPool = (record: AnyRecord): record is Pool => parentOf(record) === null;

/** Dated just after the version that it replaces, so that it wins on every phone. */
const asDeleted = (record: AnyRecord): AnyRecord =>
  record.deleted ? record : { ...record, deleted: true, updatedAt: laterThan(record.updatedAt, new Date(0)) };

/** The free tier keeps the first-created pool, so one sent without `createdAt` keeps the time of its first version. */
function withCreationTime(record: AnyRecord, stored: AnyRecord | undefined): AnyRecord {
  if (!isPool(record) || record.createdAt) return record;
  return { ...record, createdAt: stored && isPool(stored) ? stored.createdAt : record.updatedAt };
}

/** The records that a push concerns, as they will stand once it is saved. */
export class Draft {
  private readonly current: Map<string, AnyRecord>;
  private readonly changed = new Map<string, TaggedRecord>();
  private readonly claims: Claim[] = [];
  private readonly deletedPhotoIds: string[] = [];

  constructor(stored: TaggedRecord[]) {
    this.current = new Map(stored.map(({ kind, record }) => [kind + record.id, record]));
  }

  get(kind: RecordKind, id: string) {
    return this.current.get(kind + id);
  }

  parent(record: AnyRecord) {
    const key = parentOf(record);
    return key && this.get(key.kind, key.id);
  }

  /** Whatever is in a deleted pool or plan is deleted too, with its photo. */
  put(kind: RecordKind, version: AnyRecord) {
    let record = version;
    if (this.parent(version)?.deleted) {
      record = asDeleted(version);
      if (kind === "photoChecks") this.deletedPhotoIds.push(record.id);
      if ("photoId" in record && record.photoId) this.deletedPhotoIds.push(record.photoId);
    }
    this.current.set(kind + record.id, record);
    this.changed.set(kind + record.id, { kind, record });
  }

  /**
   * A record that beats a push is saved again, so that the phone that lost pulls it. An edit whose time is capped
   * is remembered: sent again after a lost reply, it would otherwise beat whatever was edited meanwhile.
   */
  offer({ kind, record }: TaggedRecord, isResend: boolean, now: Date) {
    const stored = this.get(kind, record.id);
    const offered = withCreationTime(record, stored);
    if (isDeepStrictEqual(offered, stored)) return;

    const winner = stored && isResend ? stored : settle(offered, stored, now);
    const isCapped = winner !== stored && winner.updatedAt !== offered.updatedAt;
    if (isCapped) this.claims.push({ id: record.id, digest: digestOf(record) });
    this.put(kind, winner);
  }

  newlyDeletedIds(kind: RecordKind | null): string[] {
    return [...this.changed.values()].filter((it) => it.kind === kind && it.record.deleted).map((it) => it.record.id);
  }

  writes(): PushWrites {
    return { records: toRecordSet(this.changed.values()), claims: this.claims, deletedPhotoIds: this.deletedPhotoIds };
  }
}
