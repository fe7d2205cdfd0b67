import { newestCoachMessages } from "@/database/coach";
import { localValue } from "@/database/localValues";
import { HOUR_MS } from "@/engine";
import type { CoachRequest } from "@/records/api";
import type { CoachMessage } from "@/records/schemas";
import type { Session } from "../account/session";
import type { Logbook } from "../logbook";

/** A question keeps its id until its text changes, so sending it again can't be counted twice. */
export type Draft = Omit<CoachRequest, "poolId">;

export const draftIn = (poolId: string) => localValue<Draft | null>(`coach.draft.${poolId}`, null);

export interface Thread {
  /** Oldest first. A message `opensTalk` when an hour or more passed before it. */
  messages: (CoachMessage & { opensTalk: boolean })[];
  hasEarlier: boolean;
}

export async function loadThread({ db }: Logbook, poolId: string, length: number): Promise<Thread> {
  const newest = await newestCoachMessages(db, poolId, length + 1);
  const messages = newest.slice(0, length).map((message, at) => {
    const before = newest[at + 1];
    return { ...message, opensTalk: !before || Date.parse(message.at) - Date.parse(before.at) >= HOUR_MS };
  });
  return { messages: messages.reverse(), hasEarlier: newest.length > length };
}

/** The first sync lets the coach see a test entered a moment ago, and the second brings its answer to the thread. */
export async function askCoach({ api, sync }: Pick<Session, "api" | "sync">, question: CoachRequest): Promise<void> {
  await sync.records();
  await api.post("/coach", question);
  await sync.records();
}
