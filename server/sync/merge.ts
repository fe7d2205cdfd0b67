import { isDeepStrictEqual } from "node:util";
import { settle } from "@/records/conflict";
import type { Pool } from "@/records/schemas";
import { parentOf, toTagged, type AnyRecord, type TaggedRecord } from "@/server/store/recordSets";
import type { AccountWriter, Claim, RecordIds } from "@/server/store/types";
import { asDeleted } from "./deletion";

export interface Merge {
  toSave: TaggedRecord[];
  /** Records whose pool or plan the account does not have. */
  orphans: TaggedRecord[];
}

const isPool = (record: AnyRecord): record is Pool => parentOf(record) === null;

/** The stored versions of the pushed records and of their parents, by kind and id. */
async function loadStored(account: AccountWriter, pushed: TaggedRecord[]): Promise<Map<string, AnyRecord>> {
  const ids: RecordIds = {};
  for (const { kind, record } of pushed) {
    const parent = parentOf(record);
    (ids[kind] ??= []).push(record.id);
    if (parent) (ids[parent.kind] ??= []).push(parent.id);
  }
  return new Map(toTagged(await account.versions(ids)).map(({ kind, record }) => [kind + record.id, record]));
}

/**
 * An edit dated in the future is stored with its time capped. Sent again after a lost reply,
 * it would beat whatever was edited meanwhile, so such edits are remembered.
 */
async function findReplays(account: AccountWriter, pushed: TaggedRecord[], now: Date): Promise<Set<AnyRecord>> {
  const early = pushed.map(({ record }) => record).filter(({ updatedAt }) => new Date(updatedAt) > now);
  if (early.length === 0) return new Set();
  const keyOf = ({ id, updatedAt }: Claim) => id + updatedAt;
  const unseen = new Set((await account.addClaims(early)).map(keyOf));
  return new Set(early.filter((record) => !unseen.has(keyOf(record))));
}

/** The free tier keeps the first-created pool, so one sent without `createdAt` keeps the time of its first version. */
function withCreationTime(record: AnyRecord, stored: AnyRecord | undefined): AnyRecord {
  if (!isPool(record) || record.createdAt) return record;
  return { ...record, createdAt: stored && isPool(stored) ? stored.createdAt : record.updatedAt };
}

/** Takes parents before their children. A record that beats a push is saved again, so that the loser pulls it. */
export async function mergePush(account: AccountWriter, pushed: TaggedRecord[], now: Date): Promise<Merge> {
  const [current, replays] = await Promise.all([loadStored(account, pushed), findReplays(account, pushed, now)]);
  const toSave = new Map<string, TaggedRecord>();
  const orphans: TaggedRecord[] = [];

  function currentParent(record: AnyRecord) {
    const parent = parentOf(record);
    return parent && current.get(parent.kind + parent.id);
  }

  for (const tagged of pushed) {
    if (!isPool(tagged.record) && !currentParent(tagged.record)) {
      orphans.push(tagged);
      continue;
    }

    const key = tagged.kind + tagged.record.id;
    const stored = current.get(key);
    const offered = withCreationTime(tagged.record, stored);
    if (isDeepStrictEqual(offered, stored)) continue;

    const winner = stored && replays.has(tagged.record) ? stored : settle(offered, stored, now);
    const record = currentParent(winner)?.deleted ? asDeleted(winner) : winner;
    current.set(key, record);
    toSave.set(key, { kind: tagged.kind, record });
  }
  return { toSave: [...toSave.values()], orphans };
}
