import type { AdditionSpan } from "@/records/additionSpans";
import type { RecordKind, RecordOfKind, RecordSet } from "@/records/kinds";
import type { LogEntry } from "@/records/schemas";
import type { AdditionTotal, PoolHistory } from "@/records/situation";
import { parentOf, toRecordSet, toTagged, type TaggedRecord } from "@/server/store/recordSets";
import type { AccountReader, AccountWriter, Claim, StoredPhoto, StoredUser } from "@/server/store/types";

export interface AccountRows {
  user: StoredUser;
  /** By kind and id, in the order of their revisions. */
  records: Map<string, TaggedRecord & { revision: number }>;
  photos: Map<string, StoredPhoto>;
  claims: Claim[];
}

function totalsIn({ since, until, types, productIds, itemized }: AdditionSpan, newestFirst: LogEntry[]) {
  const totals = new Map<string, AdditionTotal>();
  for (const { id, at, productId, productType, strengthPct, amount } of newestFirst) {
    const isWanted = productType ? types.includes(productType) : productIds.includes(productId ?? "");
    if (!isWanted || at < since || at >= until) continue;
    const key = itemized ? id : [productId, productType, strengthPct].join();
    const total = totals.get(key) ?? { at, productId, productType, strengthPct, amount: 0 };
    totals.set(key, { ...total, firstAt: at, amount: (total.amount ?? 0) + (amount ?? 0) });
  }
  return [...totals.values()];
}

/** `rowsOf` gives nothing once the account is deleted. */
export function accountReader(rowsOf: () => AccountRows | undefined): AccountReader {
  const all = () => [...(rowsOf()?.records.values() ?? [])];

  const live = <Kind extends RecordKind>(kind: Kind) =>
    all()
      .filter((row) => row.kind === kind && !row.record.deleted)
      .map((row) => row.record as RecordOfKind[Kind])
      .sort((a, b) => (a.id < b.id ? -1 : 1));

  const children = <Kind extends RecordKind>(kind: Kind, parentIds: string[]) =>
    live(kind).filter((record) => parentIds.includes(parentOf(record)?.id ?? ""));

  function history(poolId: string): PoolHistory {
    const newestEntries = (matches: (entry: LogEntry) => boolean) =>
      children("logEntries", [poolId])
        .filter(matches)
        .sort((a, b) => a.at.localeCompare(b.at))
        .reverse();
    return {
      products: async () => children("products", [poolId]),
      tests: async ({ having, limit }) =>
        children("tests", [poolId])
          .filter((test) => !having || test[having] !== null)
          .sort((a, b) => a.takenAt.localeCompare(b.takenAt))
          .reverse()
          .slice(0, limit),
      additions: async ({ since }) => newestEntries(({ kind, at }) => kind === "chemical" && at >= since),
      async additionTotals(spans) {
        const added = newestEntries(({ kind }) => kind === "chemical");
        return spans.flatMap((span) => totalsIn(span, added));
      },
      drains: async (limit) => newestEntries((entry) => entry.drainShare !== null).slice(0, limit),
      rescueEvents: async (limit) => newestEntries((entry) => entry.rescueEvent !== null).slice(0, limit),
    };
  }

  return {
    history,
    record: async (kind, id) => live(kind).find((record) => record.id === id) ?? null,
    pools: async () => live("pools"),
    warnings: async (poolId) => children("warnings", [poolId]),
    photo: async (id) => rowsOf()?.photos.get(id)?.bytes ?? null,
    children: async (kind, parentIds) => children(kind, parentIds),
    page: async (kind, afterId, limit) =>
      live(kind)
        .filter(({ id }) => afterId === null || id > afterId)
        .slice(0, limit),
    versionsAndWarnings: async (ids) =>
      toRecordSet(
        all().filter(({ kind, record }) => (kind === "warnings" ? !record.deleted : ids[kind]?.has(record.id))),
      ),
    claims: async (ids) => rowsOf()?.claims.filter(({ id }) => ids.includes(id)) ?? [],

    async coachMessages(poolId, limit) {
      const newestFirst = toRecordSet(all().reverse()).coachMessages ?? [];
      return newestFirst.filter((message) => message.poolId === poolId && !message.deleted).slice(0, limit);
    },

    async changes(afterRevision, limit) {
      const rows = all().filter(({ revision }) => revision > afterRevision);
      const page = rows.slice(0, limit);
      return {
        records: toRecordSet(page),
        revision: page.at(-1)?.revision ?? afterRevision,
        more: rows.length > limit,
      };
    },
  };
}

function save(rows: AccountRows, records: RecordSet) {
  for (const { kind, record } of toTagged(records)) {
    const key = `${kind} ${record.id}`;
    rows.user = { ...rows.user, revision: rows.user.revision + 1 };
    rows.records.delete(key);
    rows.records.set(key, { kind, record, revision: rows.user.revision });
  }
}

export const accountWriter = (rows: AccountRows): AccountWriter => ({
  ...accountReader(() => rows),
  user: rows.user,

  async updateUser(changes) {
    const given = Object.entries(changes).filter(([, value]) => value !== undefined);
    rows.user = { ...rows.user, ...Object.fromEntries(given) };
    return rows.user;
  },

  save: async (records) => save(rows, records),

  async saveIfAt(revision, { records, claims, deletedPhotoIds }) {
    if (rows.user.revision !== revision) return false;
    save(rows, records);
    rows.claims.push(...claims);
    for (const id of deletedPhotoIds) rows.photos.delete(id);
    return true;
  },

  async savePhoto(photo) {
    rows.photos.set(photo.id, photo);
  },
});
