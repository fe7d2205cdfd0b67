import type { SyncFields } from "./schemas";

type Times = Partial<Record<"takenAt" | "at" | "createdAt" | "dueAt" | "forAt", string | null>>;

/** The time that an owner knows a record of any kind by. */
export const timeOf = (record: SyncFields & Times) =>
  record.takenAt ?? record.at ?? record.createdAt ?? record.dueAt ?? record.forAt ?? record.updatedAt;
