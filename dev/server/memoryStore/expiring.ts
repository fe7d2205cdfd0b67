import type { Count, EmailChallenge, Store } from "@/server/store/types";

type ExpiringStore = Pick<Store, "emailChallenges" | "cache" | "counters" | "purgeExpired">;

const unexpired = <Row extends { expiresAt: string }>(row: Row | undefined, now: Date) =>
  row && row.expiresAt > now.toISOString() ? row : undefined;

export function expiringStore(challenges: Map<string, EmailChallenge>): ExpiringStore {
  const cached = new Map<string, { value: unknown; expiresAt: string }>();
  const counts = new Map<string, Count>();

  return {
    emailChallenges: {
      async add(challenge) {
        challenges.set(challenge.tokenHash, { ...challenge });
      },
      countTry: async (email) =>
        [...challenges.values()]
          .filter((challenge) => challenge.email === email)
          .map((challenge) => ({ ...challenge, codeTries: ++challenge.codeTries })),
      async take(tokenHash) {
        const challenge = challenges.get(tokenHash) ?? null;
        challenges.delete(tokenHash);
        return challenge;
      },
    },

    cache: {
      get: async <Value>(key: string, now: Date) => unexpired(cached.get(key), now)?.value as Value | undefined,
      async set(key, value, expiresAt) {
        cached.set(key, { value, expiresAt: expiresAt.toISOString() });
      },
    },

    counters: {
      async hit(key, now, expiresAt) {
        const before = unexpired(counts.get(key), now) ?? { hits: 0, expiresAt: expiresAt.toISOString() };
        const count = { ...before, hits: before.hits + 1 };
        counts.set(key, count);
        return count;
      },
    },

    async purgeExpired(now) {
      for (const table of [challenges, cached, counts]) {
        for (const [key, row] of table) if (!unexpired(row, now)) table.delete(key);
      }
    },
  };
}
