import {
  formatAge,
  formatReading,
  judgeReading,
  rangesFor,
  rescueLevel,
  sanitizerReading,
  type Level,
  type Range,
  type ReadingKey,
  type Readings,
  type Severity,
} from "@/engine";
import type { TestEntry } from "./changes";
import { asTyped } from "./testForm";

/** What a field of the test form says around its number. */
export interface FieldFacts {
  reading: ReadingKey;
  /** The last value, which is only a hint until the owner keeps it. */
  earlier: {
    shown: string;
    age: string;
    /** What keeping it types. Null once a dose or a drain has moved the level, since that would order it again. */
    kept: string | null;
  } | null;
  /** "7.2–7.8", "0.5 or less"; null where there is none to give. */
  aim: string | null;
  range: Range | null;
  /** How the typed number stands. */
  verdict: { value: number; level: Level; severity: Severity } | null;
}

function earlierValue(reading: ReadingKey, { test, situation, known }: TestEntry): FieldFacts["earlier"] {
  const last = known[reading];
  if (test || !last) return null;
  const shown = formatReading(reading, last.measured, situation.units);
  const hasMoved = shown !== formatReading(reading, last.value, situation.units);
  return {
    shown,
    kept: hasMoved ? null : asTyped(reading, last.measured, situation.units),
    age: formatAge(Date.parse(situation.now) - Date.parse(last.takenAt)),
  };
}

function aimInWords(reading: ReadingKey, { min, max, target }: Range): string {
  const show = (value: number) => formatReading(reading, value);
  if (reading === "fc") return show(target);
  return min === 0 ? `${show(max)} or less` : `${show(min)}–${show(max)}`;
}

export function fieldFacts(reading: ReadingKey, entry: TestEntry, typed: Readings): FieldFacts {
  const { pool, rescueRunning } = entry.situation;
  const unjudged = { reading, earlier: earlierValue(reading, entry), aim: null, range: null, verdict: null };
  const cya = typed.cya ?? entry.known.cya?.value;
  // Chlorine's range rests on the stabilizer, and a rescue sets it aside.
  if (reading === "tempC" || reading === "borate" || (reading === "fc" && cya === undefined)) return unjudged;
  if (rescueRunning && reading === sanitizerReading(pool)) {
    return { ...unjudged, aim: formatReading(reading, rescueLevel(pool, cya) ?? 0) };
  }
  const value = typed[reading];
  const range = rangesFor(pool, cya)[reading];
  const verdict = value === undefined ? null : { value, ...judgeReading(pool, reading, value, cya) };
  return { ...unjudged, aim: aimInWords(reading, range), range, verdict };
}
