import { DAY_MS } from "@/engine";
import type { Dependencies } from "@/server/dependencies";

const REMEMBERED_DAYS = 30;

const markOf = (tokenHash: string) => `deleted-session:${tokenHash}`;

/**
 * Marks the account's sessions first, so that each of its phones is told to erase its copy. A phone never concludes
 * that from a missing account, which a server restored from a backup also shows.
 */
export async function deleteAccount({ store, clock }: Dependencies, userId: string): Promise<void> {
  const until = new Date(clock.now().getTime() + REMEMBERED_DAYS * DAY_MS);
  for (const tokenHash of await store.sessions.tokenHashesOf(userId)) {
    await store.cache.set(markOf(tokenHash), true, until);
  }
  await store.users.remove(userId);
}

export const endedByDeletion = async ({ store, clock }: Dependencies, tokenHash: string) =>
  (await store.cache.get(markOf(tokenHash), clock.now())) === true;
