import { pageOfEntries, pageOfTests, type HistoryCursor } from "@/database/history";
import type { LogEntry, Test } from "@/records/schemas";
import { localDay } from "../dates";
import type { Logbook } from "../logbook";

export type HistoryFilter = "all" | "test" | LogEntry["kind"];

export type HistoryTest = Test & { kind: "test"; at: string; stabilizer: number | null };
export type HistoryRecord = HistoryTest | LogEntry;

export interface HistoryPage {
  records: HistoryRecord[];
  /** Null on the last page. */
  next: HistoryCursor | null;
}

export const PAGE_SIZE = 40;

const newestFirst = (a: HistoryCursor, b: HistoryCursor) => (a.at + a.id < b.at + b.id ? 1 : -1);

/** Tests and log entries as one list, newest first. A page costs the same however deep it lies. */
export async function loadHistoryPage(
  { db }: Logbook,
  poolId: string,
  filter: HistoryFilter,
  after: HistoryCursor | null = null,
): Promise<HistoryPage> {
  const query = { poolId, after, limit: PAGE_SIZE };
  const [tests, entries] = await Promise.all([
    filter === "all" || filter === "test" ? pageOfTests(db, query) : [],
    filter === "test" ? [] : pageOfEntries(db, query, filter === "all" ? undefined : filter),
  ]);
  const records = [...tests.map((test): HistoryTest => ({ ...test, kind: "test", at: test.takenAt })), ...entries]
    .sort(newestFirst)
    .slice(0, PAGE_SIZE);
  const last = records[PAGE_SIZE - 1];
  return { records, next: last ? { at: last.at, id: last.id } : null };
}

export interface HistoryLine {
  record: HistoryRecord;
  opensDay: boolean;
  closesDay: boolean;
}

/** Marks where each local day begins and ends, across the seams of the pages. */
export function linesByDay(pages: HistoryPage[]): HistoryLine[] {
  const records = pages.flatMap((page) => page.records);
  const days = records.map(({ at }) => localDay(at));
  return records.map((record, index) => ({
    record,
    opensDay: days[index] !== days[index - 1],
    closesDay: days[index] !== days[index + 1],
  }));
}
