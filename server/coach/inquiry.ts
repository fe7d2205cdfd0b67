import {
  UNIT_SYSTEMS,
  assessWater,
  sanitizerReading,
  type Assessment,
  type ReadingKey,
  type Situation,
  type Step,
} from "@/engine";
import type { CoachMessage, LogEntry } from "@/records/schemas";
import type { PoolHistory } from "@/records/situation";
import type { Forecast } from "@/server/weather/weather";
import { matches } from "./language/patterns";
import { mentions, type Question } from "./question";
import { IN_UNITS } from "./vocabulary/doses";

/** All that the coach may know about the pool that is asked about. */
export interface PoolContext {
  situation: Situation;
  timeZone: string;
  history: PoolHistory;
  chores(): Promise<LogEntry[]>;
  forecast(): Promise<Forecast | null>;
  /** The coach's last message in this thread. */
  lastReply: CoachMessage | null;
}

/** A question with the water that it is about: the pool's, changed by any readings or volume typed in it. */
export interface Inquiry extends PoolContext {
  question: Question;
  water: Assessment;
  /** The question's readings, with chlorine read as bromine in a bromine tub. */
  readings: ReadingKey[];
  /** Asked in a pool's thread about a hot tub, of which nothing is known. */
  aboutAnotherTub: boolean;
}

/** An answer, or a part of one. Steps with a dose are shown as cards. */
export interface Passage {
  text: string;
  steps?: Step[];
  suggestions?: string[];
  /** It answers nothing, and only asks the owner for more. */
  asksBack?: boolean;
}

export const sentences = (...parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(" ");

export const askBack = (text: string): Passage => ({ text, asksBack: true });

export function inquire(context: PoolContext, question: Question): Inquiry {
  const { readings: typed, volumeL } = question.figures;
  const own = context.situation;
  const isTub = mentions(question, "hottub") || ("br" in typed && own.pool.sanitizer !== "bromine");
  const aboutAnotherTub = own.pool.kind === "pool" && isTub && !mentions(question, "pool");
  // Only a salt pool has a salt level, and an owner may be about to convert.
  const isOnSalt = "salt" in typed && question.readings.length === 1;
  const sanitizer = question.readings.includes("br") ? "bromine" : "liquid";
  const base: Situation = aboutAnotherTub
    ? {
        ...own,
        pool: { kind: "hottub", volumeL: own.pool.volumeL, sanitizer, surface: "other" },
        tests: [],
        additions: [],
        drains: [],
        rescueRunning: false,
      }
    : own;

  // A phone's clock may run ahead of ours, and what is typed must still be the newest.
  const tests = base.tests.map((test) => (test.takenAt >= base.now ? { ...test, ...typed } : test));
  const situation: Situation = {
    ...base,
    units: UNIT_SYSTEMS.find((units) => matches(question.words, IN_UNITS[units])) ?? base.units,
    pool: { ...base.pool, volumeL: volumeL ?? base.pool.volumeL, sanitizer: isOnSalt ? "salt" : base.pool.sanitizer },
    tests: Object.keys(typed).length > 0 ? [...tests, { takenAt: base.now, ...typed }] : tests,
  };
  const readings = question.readings.map((reading) => (reading === "fc" ? sanitizerReading(situation.pool) : reading));
  return {
    ...context,
    situation,
    question,
    water: assessWater(situation),
    readings: [...new Set(readings)],
    aboutAnotherTub,
  };
}

export const joined = (passages: Passage[], separator = "\n\n"): Required<Passage> => ({
  text: passages.flatMap(({ text }) => text || []).join(separator),
  steps: passages.flatMap(({ steps = [] }) => steps),
  suggestions: [...new Set(passages.flatMap(({ suggestions = [] }) => suggestions))],
  asksBack: passages.every(({ text, asksBack }) => asksBack || !text),
});
