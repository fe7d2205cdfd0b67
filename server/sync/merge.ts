import { RECORD_KINDS } from "@/records/kinds";
import { parentKindOf, parentOf, toTagged, type TaggedRecord } from "@/server/store/recordSets";
import type { AccountReader, PushWrites, RecordIds } from "@/server/store/types";
import { Draft, digestOf } from "./draft";

export interface Merge {
  writes: PushWrites;
  /** Records whose pool or plan the account does not have. */
  orphans: TaggedRecord[];
  hasWarnings: boolean;
}

function idsWithParents(pushed: TaggedRecord[]): RecordIds {
  const ids: RecordIds = {};
  for (const { kind, record } of pushed) {
    const parent = parentOf(record);
    (ids[kind] ??= new Set()).add(record.id);
    if (parent) (ids[parent.kind] ??= new Set()).add(parent.id);
  }
  return ids;
}

/** Works out what a push changes, and writes nothing. */
export async function mergePush(account: AccountReader, pushed: TaggedRecord[], now: Date): Promise<Merge> {
  const stored = await account.versionsAndWarnings(idsWithParents(pushed));
  const draft = new Draft(toTagged(stored));
  const knownIds = pushed.filter(({ kind, record }) => draft.get(kind, record.id)).map(({ record }) => record.id);
  const claims = knownIds.length > 0 ? await account.claims(knownIds) : [];
  const seen = new Set(claims.map(({ digest }) => digest));
  const orphans: TaggedRecord[] = [];

  // Parents come first, so each kind meets its parents as the push leaves them.
  for (const kind of RECORD_KINDS) {
    const deletedParentIds = draft.newlyDeletedIds(parentKindOf(kind));
    if (deletedParentIds.length > 0) {
      for (const child of await account.children(kind, deletedParentIds)) draft.put(kind, child);
    }
    for (const tagged of pushed.filter((it) => it.kind === kind)) {
      if (kind !== "pools" && !draft.parent(tagged.record)) orphans.push(tagged);
      else draft.offer(tagged, seen.size > 0 && seen.has(digestOf(tagged.record)), now);
    }
  }
  return { writes: draft.writes(), orphans, hasWarnings: stored.warnings !== undefined };
}
