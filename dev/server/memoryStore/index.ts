import { MissingAccountError, type EmailChallenge, type Identity, type Store } from "@/server/store/types";
import { accountReader, accountWriter, type AccountRows } from "./account";
import { expiringStore } from "./expiring";

const identityKey = ({ provider, subject }: Identity) => `${provider} ${subject}`;

const copyOf = ({ user, records, photos, claims }: Pick<AccountRows, "user"> & Partial<AccountRows>): AccountRows => ({
  user,
  records: new Map(records),
  photos: new Map(photos),
  claims: [...(claims ?? [])],
});

function purgeUnusedPhotos({ records, photos }: AccountRows, since: Date) {
  const used = [...records.values()]
    .map(({ record }) => record)
    .filter(({ deleted, updatedAt }) => !deleted || new Date(updatedAt) >= since);
  const named = new Set(used.map((record) => ("photoId" in record ? record.photoId : record.id)));
  for (const { id, savedAt } of photos.values()) if (savedAt < since && !named.has(id)) photos.delete(id);
}

/** A store that needs no database, and forgets everything when the process ends. */
export function createMemoryStore(): Store {
  const accounts = new Map<string, AccountRows>();
  const userIdByIdentity = new Map<string, string>();
  const userIdBySession = new Map<string, string>();
  const challenges = new Map<string, EmailChallenge>();
  let lastTransaction: Promise<unknown> = Promise.resolve();

  const userWithId = (id = "") => accounts.get(id)?.user ?? null;
  const allUsers = () => [...accounts.values()].map(({ user }) => user);

  // Transactions take turns. Each works on a copy, which replaces the account when it succeeds.
  const transact: Store["transact"] = (userId, work) => {
    const transaction = lastTransaction.then(async () => {
      const rows = accounts.get(userId);
      if (!rows) throw new MissingAccountError();
      const draft = copyOf(rows);
      const result = await work(accountWriter(draft));
      if (accounts.has(userId)) accounts.set(userId, draft);
      return result;
    });
    lastTransaction = transaction.catch(() => {});
    return transaction;
  };

  return {
    ...expiringStore(challenges),
    transact,

    users: {
      async findOrAdd(user) {
        const known = allUsers().find(({ email }) => email !== null && email === user.email);
        if (!known) accounts.set(user.id, copyOf({ user }));
        return known ?? user;
      },
      byIdentity: async (identity) => userWithId(userIdByIdentity.get(identityKey(identity))),
      async addIdentity(identity, userId) {
        const isFree = userWithId(userIdByIdentity.get(identityKey(identity))) === null;
        if (isFree) userIdByIdentity.set(identityKey(identity), userId);
        return isFree;
      },
      page: async (afterId, limit) =>
        allUsers()
          .sort((a, b) => a.id.localeCompare(b.id))
          .filter(({ id }) => id > (afterId ?? ""))
          .slice(0, limit),
      async remove(userId) {
        for (const [key, { email }] of challenges) if (email === userWithId(userId)?.email) challenges.delete(key);
        accounts.delete(userId);
      },
    },

    sessions: {
      user: async (tokenHash) => userWithId(userIdBySession.get(tokenHash)),
      async add(tokenHash, userId) {
        userIdBySession.set(tokenHash, userId);
      },
      tokenHashesOf: async (userId) => [...userIdBySession].filter(([, id]) => id === userId).map(([hash]) => hash),
      async remove(tokenHash) {
        userIdBySession.delete(tokenHash);
      },
    },

    account: (userId) => ({
      ...accountReader(() => accounts.get(userId)),
      saveIfAt: (revision, writes) => transact(userId, (account) => account.saveIfAt(revision, writes)),
    }),

    async purgeUnusedPhotos(since) {
      for (const rows of accounts.values()) purgeUnusedPhotos(rows, since);
    },
    async ping() {},
    async close() {},
  };
}
