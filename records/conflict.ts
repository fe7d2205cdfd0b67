import { MINUTE_MS } from "@/engine";
import type { SyncFields } from "./schemas";

/** How far ahead of the server a phone's clock may run before its times are capped. */
const CLOCK_TOLERANCE_MS = MINUTE_MS;

/** The time of an edit: `now`, or just after the version that it edits if that is later. */
export const laterThan = (updatedAt: string, now: Date) =>
  new Date(Math.max(now.getTime(), Date.parse(updatedAt) + 1)).toISOString();

const sortKeys = (_: string, value: unknown) =>
  value && typeof value === "object" && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

/** The same text for the same version, whatever order its fields came in. */
export const sortedJson = (version: SyncFields) => JSON.stringify(version, sortKeys);

/** A tie goes to a delete, and then by content, so that the order of arrival never matters. */
function beats(pushed: SyncFields, stored: SyncFields): boolean {
  if (pushed.updatedAt !== stored.updatedAt) return pushed.updatedAt > stored.updatedAt;
  if (pushed.deleted !== stored.deleted) return pushed.deleted;
  return sortedJson(pushed) > sortedJson(stored);
}

/**
 * The version that the server keeps: the last `updatedAt` wins. A time in the future is capped once it has won,
 * so that a fast clock neither loses its own edit nor beats everyone else's for days.
 */
export function settle<Version extends SyncFields>(pushed: Version, stored: Version | undefined, now: Date): Version {
  if (stored && !beats(pushed, stored)) return stored;
  if (Date.parse(pushed.updatedAt) <= now.getTime() + CLOCK_TOLERANCE_MS) return pushed;
  return { ...pushed, updatedAt: stored ? laterThan(stored.updatedAt, now) : now.toISOString() };
}
