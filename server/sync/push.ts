import assert from "node:assert";
import type { PushReply } from "@/records/api";
import type { Dependencies } from "@/server/dependencies";
import type { TaggedRecord } from "@/server/store/recordSets";
import type { StoredUser } from "@/server/store/types";
import { refreshWarnings } from "@/server/warnings/job";
import { mergePush, type Merge } from "./merge";
import { readPush } from "./readPush";

const asOrphan = ({ kind, record }: TaggedRecord) => ({
  id: record.id,
  kind,
  reason: `Its ${kind === "planSteps" ? "plan" : "pool"} is not on the server`,
});

/** An account rarely has two writers at once, so a push takes the lock only after a try without it has lost. */
async function mergeAndSave({ store, clock }: Dependencies, user: StoredUser, pushed: TaggedRecord[]): Promise<Merge> {
  const account = store.account(user.id);
  const firstTry = await mergePush(account, pushed, clock.now());
  if (await account.saveIfAt(user.revision, firstTry.writes)) return firstTry;

  return store.transact(user.id, async (locked) => {
    const merge = await mergePush(locked, pushed, clock.now());
    assert(await locked.saveIfAt(locked.user.revision, merge.writes));
    return merge;
  });
}

/** Saves what a phone sent, all at once. The tier plays no part: what was logged before a downgrade is kept. */
export async function applyPush(deps: Dependencies, user: StoredUser, records: unknown): Promise<PushReply> {
  const { valid, rejected } = readPush(records);
  if (valid.length === 0) return { rejected };
  const { writes, orphans, hasWarnings } = await mergeAndSave(deps, user, valid);

  // A new test can end a warning, and a new place can bring one. A failure here must not fail a push that is saved.
  if (hasWarnings || writes.records.pools?.some(({ lat, postcode }) => lat !== null || postcode)) {
    await refreshWarnings(deps, user).catch((err) => deps.logger.error({ err }, "Warnings were not updated"));
  }
  return { rejected: [...rejected, ...orphans.map(asOrphan)] };
}
