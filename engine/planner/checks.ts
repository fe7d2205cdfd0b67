import { TYPICAL_DAILY_LOSS } from "../knowledge/outlook";
import type { Survey } from "../knowledge/survey";
import { sanitizerReading } from "../pool";
import type { ReadingKey } from "../readings";
import type { Task, Testing } from "../reasons";
import { DAY_MS } from "../units";

/** The tests without which the sanitizer cannot be dosed, or not for much longer. */
export function testsNeeded({ pool, known, sanitizer }: Survey): Testing[] {
  const tests: Testing[] = [];
  if (pool.sanitizer !== "bromine") {
    if (!known.cya) tests.push({ kind: "test", cause: "cya_unknown", readings: ["cya"] });
    else if (!known.cya.fresh) tests.push({ kind: "test", cause: "old", ageMs: known.cya.ageMs, readings: ["cya"] });
  }
  if (!sanitizer?.fresh) {
    const readings: ReadingKey[] = known.ph?.fresh ? [sanitizerReading(pool)] : [sanitizerReading(pool), "ph"];
    const cause = sanitizer ? ({ cause: "old", ageMs: sanitizer.ageMs } as const) : ({ cause: "missing" } as const);
    tests.push({ kind: "test", readings, ...cause });
  }
  return tests;
}

/** What no product mends: too much sanitizer, combined chlorine, and heat. */
export function tasksNeeded({ situation, pool, timeline, known, ranges, sanitizer, ceiling, outlook }: Survey): Task[] {
  const tasks: Task[] = [];
  if (known.tempC?.fresh && known.tempC.value > ranges.tempC.max) tasks.push({ kind: "task", task: "cool" });
  if (situation.rescueRunning) return tasks;

  if (sanitizer?.fresh && sanitizer.value > ceiling) {
    const days = (sanitizer.value - ceiling) / Math.max(TYPICAL_DAILY_LOSS, outlook?.lossPerDay ?? 0);
    tasks.push({ kind: "task", task: "let_fall", from: sanitizer.value, ceiling, days });
  }
  if (pool.sanitizer !== "bromine" && known.cc?.fresh && known.cc.value > ranges.cc.max) {
    const afterShock = timeline.additions.some(({ type, at }) => type === "mps" && timeline.now - at < 2 * DAY_MS);
    tasks.push({ kind: "task", task: "air_out", cc: known.cc.value, afterShock });
  }
  return tasks;
}
