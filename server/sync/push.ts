import type { PushReply } from "@/records/api";
import type { Dependencies } from "@/server/dependencies";
import { toRecordSet, type TaggedRecord } from "@/server/store/recordSets";
import type { AccountReader } from "@/server/store/types";
import { refreshWarnings } from "@/server/warnings/job";
import { deleteContents } from "./deletion";
import { mergePush } from "./merge";
import { readPush } from "./readPush";

const asOrphan = ({ kind, record }: TaggedRecord) => ({
  id: record.id,
  kind,
  reason: `Its ${kind === "planSteps" ? "plan" : "pool"} is not on the server`,
});

async function touchesWarnedPool(account: AccountReader, pushed: TaggedRecord[]): Promise<boolean> {
  const poolIds = new Set(pushed.map(({ record }) => ("poolId" in record ? record.poolId : record.id)));
  return (await account.children("warnings", [...poolIds])).length > 0;
}

/** Saves what a phone sent, in one transaction. The tier plays no part: what was logged before a downgrade is kept. */
export async function applyPush(deps: Dependencies, userId: string, records: unknown): Promise<PushReply> {
  const { valid, rejected } = readPush(records);
  if (valid.length === 0) return { rejected };

  const { user, orphans, warned } = await deps.store.transact(userId, async (account) => {
    const [{ toSave, orphans }, warned] = await Promise.all([
      mergePush(account, valid, deps.clock.now()),
      touchesWarnedPool(account, valid),
    ]);
    const saved = toRecordSet(toSave);
    await account.save(saved);
    await deleteContents(account, saved);
    return { user: account.user, orphans, warned };
  });

  // A new test can end a warning. The records are safe by now, so a failure here must not fail the push.
  if (warned) await refreshWarnings(deps, user).catch((err) => deps.logger.error({ err }, "Warnings were not updated"));
  return { rejected: [...rejected, ...orphans.map(asOrphan)] };
}
