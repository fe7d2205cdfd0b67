import type { PullReply } from "@/records/api";
import { ApiError } from "@/server/http/errors";
import { byKind } from "@/server/store/recordSets";
import type { Store, StoredUser } from "@/server/store/types";

export const PULL_PAGE_RECORDS = 1000;

const NO_RECORDS = byKind(() => []);

function revisionOf(cursor: unknown, user: StoredUser): number {
  if (typeof cursor !== "string" || !/^\d*$/.test(cursor)) {
    throw new ApiError("invalid_request", "since must be the cursor of an earlier pull");
  }
  // A cursor that this account never gave out says nothing of what the phone has.
  return Number(cursor) > user.revision ? 0 : Number(cursor);
}

export async function pull(store: Store, user: StoredUser, cursor: unknown = ""): Promise<PullReply> {
  const since = revisionOf(cursor, user);
  if (since === user.revision) return { records: NO_RECORDS, cursor: String(since), more: false };

  const { records, revision, more } = await store.account(user.id).changes(since, PULL_PAGE_RECORDS);
  return { records: { ...NO_RECORDS, ...records }, cursor: String(revision), more };
}
