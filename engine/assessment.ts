import { relevantReadings, surveyOf, type Survey } from "./knowledge/survey";
import { isTablet, timelineOf } from "./knowledge/timeline";
import { longestWait, type Wait } from "./planner/waits";
import { sanitizerReading } from "./pool";
import type { ProductType } from "./products";
import { judgeReading, rangesFor } from "./ranges";
import type { ReadingKey } from "./readings";
import type { Finding } from "./reasons";
import type { Assessment, JudgedReading, RunningWait } from "./results";
import type { Situation } from "./situation";
import { DAY_MS, HOUR_MS } from "./units";
import { phOf, waterOrAssumed } from "./water/equilibrium";
import { addSettled, riseFrom, totalRise } from "./water/water";
import { describeFinding } from "./wording/verdict";
import { describeRunningWait } from "./wording/waits";

const TRUSTED_FOR_MS = 3 * DAY_MS;
/** A forecast does not overrule a test this young. */
const FORECAST_AFTER_MS = 6 * HOUR_MS;

function unsafeNow({ known }: Survey, judged: JudgedReading[]): Finding | undefined {
  const trusted = (reading: ReadingKey) =>
    reading === "tempC" ? known.tempC?.fresh : (known[reading]?.ageMs ?? Infinity) <= TRUSTED_FOR_MS;
  const unsafe = judged.find(({ reading, severity }) => severity === "act_now" && trusted(reading));
  return unsafe && { kind: "unsafe", reading: unsafe.reading, level: unsafe.level };
}

/** True once something has gone in that moves an unsafe reading the right way. */
function wasTreated(survey: Survey, { reading, measured }: JudgedReading): boolean {
  const { pool, known, timeline } = survey;
  const { severity, level } = judgeReading(pool, reading, measured, survey.stabilizerAtTest);
  const direction = level === "low" ? 1 : -1;
  const since = timeline.additions.filter(({ at }) => at >= (known[reading]?.at ?? Infinity));
  const moved = reading === "ph" ? "ta" : reading;
  return severity === "act_now" && since.some((addition) => direction * riseFrom(addition, moved, pool.volumeL) > 1e-6);
}

/** An older pH or bromine reading is not adjusted for what went in since, yet enough of that makes it unsafe. */
function pushedOutSinceAnOlderTest({ pool, known, timeline, ceiling }: Survey): ReadingKey | undefined {
  const { ph, br, ta, cya, borate } = known;
  const pouredSince = (time: number) => timeline.additions.filter(({ type, at }) => at >= time && !isTablet(type));
  if (ph && !ph.fresh) {
    const water = waterOrAssumed({ ph: ph.measured, ta: ta?.measured, cya: cya?.measured, borate: borate?.measured });
    const estimate = water.carbon > 0 ? phOf(addSettled(water, pouredSince(ph.at), pool.volumeL)) : ph.measured;
    if (judgeReading(pool, "ph", Math.round(estimate * 10) / 10).severity === "act_now") return "ph";
  }
  if (pool.sanitizer !== "bromine" || !br || br.fresh) return undefined;
  return br.measured + totalRise(pouredSince(timeline.now - DAY_MS), "br", pool.volumeL) > ceiling ? "br" : undefined;
}

function needsATest(survey: Survey, judged: JudgedReading[]): Finding | undefined {
  const { pool, known, outlook, ranges, ceiling } = survey;
  for (const reading of [sanitizerReading(pool), "ph"] as const) {
    const level = known[reading];
    if (!level) return { kind: "untested", reading };
    if (level.ageMs > TRUSTED_FOR_MS) return { kind: "old", reading, ageMs: level.ageMs };
  }
  const cya = survey.stabilizerAtTest;
  const treated = judged.find(
    ({ reading, measured }) => reading !== "tempC" && judgeReading(pool, reading, measured, cya).severity === "act_now",
  );
  if (treated) return { kind: "treated", reading: treated.reading };
  const pushed = pushedOutSinceAnOlderTest(survey);
  if (pushed) return { kind: "treated", reading: pushed };

  const { fc } = known;
  if (!fc || !outlook) return undefined;
  const likely = fc.ageMs < FORECAST_AFTER_MS ? fc.value : outlook.estimateNow;
  if (likely < outlook.minimum) return { kind: "forecast", level: "low" };
  if (likely > ceiling) return { kind: "forecast", level: "high" };
  if (!known.cya && fc.value < rangesFor(pool, ranges.cya.target).fc.min) return { kind: "untested", reading: "cya" };
  return undefined;
}

/** The one finding that decides the status, gravest first. */
function decisiveFinding(survey: Survey, judged: JudgedReading[], wait: Wait | null): Finding {
  if (survey.situation.rescueRunning) return { kind: "rescue" };
  // A fresh reading's value already counts the dose; an older one's cannot, and waits for its retest.
  const untreated = judged.filter((reading) => survey.known[reading.reading]?.fresh || !wasTreated(survey, reading));
  const drifting = judged.filter(
    ({ reading, severity }) =>
      severity === "attention" && (reading !== "cc" || survey.known.cc?.at === survey.known.fc?.at),
  );
  const settled: Finding = drifting.length > 0 ? { kind: "drifting", readings: drifting } : { kind: "in_range" };
  return (
    unsafeNow(survey, untreated) ??
    (wait ? { kind: "mixing", product: wait.after } : undefined) ??
    (survey.timeline.tests.length === 0 ? { kind: "no_test" } : undefined) ??
    needsATest(survey, judged) ??
    settled
  );
}

export function assess(survey: Survey): Assessment {
  const { pool, timeline, outlook } = survey;
  const cya = survey.stabilizerAtTest;
  const judged = relevantReadings(survey).map(({ reading, measured, value, at }): JudgedReading => {
    return {
      reading,
      measured,
      value,
      takenAt: new Date(at).toISOString(),
      ...judgeReading(pool, reading, value, cya),
    };
  });
  const wait = longestWait(timeline.additions, null, timeline.now);
  return {
    ...describeFinding(decisiveFinding(survey, judged, wait), pool),
    readings: Object.fromEntries(judged.map((reading) => [reading.reading, reading])),
    stabilizerAtTest: cya ?? null,
    lastTestAt: timeline.tests.at(-1)?.takenAt ?? null,
    wait: wait && describeRunningWait(wait),
    outlook,
  };
}

/** The water's status, and whether anyone may swim. */
export const assessWater = (situation: Situation) => assess(surveyOf(situation));

/** The wait that is running before `product` may go in or, with null, before anyone may swim. */
export function waitBefore(situation: Situation, product: ProductType | null): RunningWait | null {
  const { additions, now } = timelineOf(situation);
  const wait = longestWait(additions, product, now);
  return wait && describeRunningWait(wait);
}
