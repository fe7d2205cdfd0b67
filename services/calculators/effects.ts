import {
  READINGS,
  effectsOfAdding,
  formatReading,
  formatReadingWithUnit,
  judgeReading,
  type Level,
  type Portion,
  type ReadingKey,
  type Severity,
  type Situation,
} from "@/engine";
import { knownWater } from "./levels";

interface EffectInWords {
  reading: ReadingKey;
  rises: boolean;
  /** "+3.3 ppm". */
  change: string;
  /** Null where the pool has no recent reading to start from. */
  result: { text: string; level: Level; severity: Severity } | null;
}

/** What a portion would do, leaving out whatever no test could show. */
export function effectsInWords(situation: Situation, portion: Portion): EffectInWords[] {
  const { effects } = effectsOfAdding(situation, portion);
  const stabilizer = effects.find(({ reading }) => reading === "cya")?.to ?? knownWater(situation).level("cya");
  return effects
    .filter(({ reading, change }) => Math.abs(change) >= 0.5 / 10 ** READINGS[reading].decimals)
    .map(({ reading, change, from, to }) => ({
      reading,
      rises: change > 0,
      change: `${change > 0 ? "+" : "−"}${formatReadingWithUnit(reading, Math.abs(change))}`,
      result:
        from === null || to === null
          ? null
          : {
              text: `${formatReading(reading, from)} to ${formatReading(reading, to)}`,
              ...judgeReading(situation.pool, reading, to, stabilizer),
            },
    }));
}
