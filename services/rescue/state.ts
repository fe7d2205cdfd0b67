import { poolHistory } from "@/database/poolHistory";
import { firstTestsSince } from "@/database/rescue";
import { HOUR_MS, freshForMs, rescueExit, sanitizerReading, type Situation } from "@/engine";
import type { LogEntry, Pool, RescueEvent, Test } from "@/records/schemas";
import { isRescueRunning } from "@/records/situation";
import type { Logbook } from "../logbook";

export const RESCUE_STAGES = ["brush", "raise", "hold", "night", "finish"] as const;
export type RescueStage = (typeof RESCUE_STAGES)[number];

const STAGE_AFTER: Partial<Record<RescueEvent, RescueStage>> = {
  started: "brush",
  brushed: "raise",
  raised: "hold",
  night_started: "night",
  night_failed: "hold",
  night_passed: "finish",
};

const MOST_EVENTS = 100;
const MOST_TESTS_IN_A_NIGHT = 10;
/** A test this soon after the evening's first one replaces it. */
const SAME_EVENING_MS = 3 * HOUR_MS;

/** The latest try at the overnight test. */
export interface Night {
  start: LogEntry;
  evening: Test | null;
  morning: Test | null;
}

export interface Rescue {
  stage: RescueStage;
  /** This rescue's entries, newest first. */
  events: [LogEntry, ...LogEntry[]];
  night: Night | null;
}

async function loadNight({ db }: Logbook, pool: Pool, start: LogEntry): Promise<Night> {
  const tests = await firstTestsSince(db, pool.id, sanitizerReading(pool), start.at, MOST_TESTS_IN_A_NIGHT);
  const eveningEnds = Date.parse(tests[0]?.takenAt ?? start.at) + SAME_EVENING_MS;
  return {
    start,
    evening: tests.findLast(({ takenAt }) => Date.parse(takenAt) < eveningEnds) ?? null,
    morning: tests.find(({ takenAt }) => Date.parse(takenAt) >= eveningEnds) ?? null,
  };
}

/** The rescue that is running, read from its entries in the history. */
export async function loadRescue(logbook: Logbook, pool: Pool): Promise<Rescue | null> {
  const [newest, ...earlier] = await poolHistory(logbook.db, pool.id).rescueEvents(MOST_EVENTS);
  const stage = newest?.rescueEvent && STAGE_AFTER[newest.rescueEvent];
  if (!newest || !stage) return null;
  const lastEnd = earlier.findIndex(({ rescueEvent }) => !isRescueRunning(rescueEvent));
  const events: Rescue["events"] = [newest, ...(lastEnd < 0 ? earlier : earlier.slice(0, lastEnd))];
  const start = events.find(({ rescueEvent }) => rescueEvent === "night_started");
  return { stage, events, night: start ? await loadNight(logbook, pool, start) : null };
}

/** Only the owner can say that the water is `clear`. Combined chlorine counts from the night on, and while it is fresh. */
export function exitCriteria({ stage, night }: Rescue, { pool, tests, now }: Situation, clear: boolean) {
  const from = Math.max(Date.parse(night?.start.at ?? now), Date.parse(now) - freshForMs("cc"));
  const cc = tests.find((test) => test.cc != null && Date.parse(test.takenAt) >= from)?.cc;
  return rescueExit(pool, { clear, cc, nightPassed: stage === "finish" });
}
