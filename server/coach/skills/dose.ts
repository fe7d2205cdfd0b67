import {
  READINGS,
  READING_KEYS,
  SWIMMABLE_PH,
  doseToLevel,
  drainToLevel,
  formatReading,
  formatReadingWithUnit,
  freshForMs,
  judgeReading,
  limitMessage,
  sanitizerReading,
  type ReadingKey,
} from "@/engine";
import { joined, sentences, type Inquiry, type Passage } from "../inquiry";
import { FigureError } from "../language/numbers";
import { readingsToDose } from "../question";
import { isDosable, likeliestOf, moversOf, productToDose } from "./namedProduct";
import { answerFromPlan, answerPlan, planFor, stepsFor } from "./plan";
import { describeReading, knownOf } from "./readings";
import { describeSteps } from "./steps";
import { nameOf } from "./wording";

const DRAINED = ["cya", "ch", "salt"] as const;

const FALLS_BY_ITSELF = "Add no more, leave the cover off, and let sun and air bring it down.";
const LOWERED_BY: Partial<Record<ReadingKey, string>> = {
  fc: FALLS_BY_ITSELF,
  br: FALLS_BY_ITSELF,
  ta: "Alkalinity comes down in rounds, not in one dose: acid lowers it along with pH, and aeration then raises pH alone. Each plan gives the acid that is safe for one round.",
};

/** A reading's present value, if it is young enough to dose from. */
function freshValue(reading: ReadingKey, { water, situation }: Inquiry): number | undefined {
  const judged = water.readings[reading];
  const isFresh = judged && Date.parse(situation.now) - Date.parse(judged.takenAt) < freshForMs(reading);
  return isFresh ? judged.value : undefined;
}

function cautionAt(reading: ReadingKey, to: number, { situation, water }: Inquiry): string | false {
  const { range, level, severity } = judgeReading(situation.pool, reading, to, water.readings.cya?.value);
  const span = `${formatReading(reading, range.min)}–${formatReadingWithUnit(reading, range.max)}`;
  const stayOut = severity === "act_now" ? ", so nobody goes in at that level" : "";
  return level !== "ok" && `That is ${level === "low" ? "under" : "over"} your range of ${span}${stayOut}.`;
}

function moveReading(reading: ReadingKey, from: number, to: number, inquiry: Inquiry): Passage {
  const { situation } = inquiry;
  const drained = DRAINED.find((key) => key === reading);
  const type = likeliestOf(moversOf(reading, to > from), inquiry);
  const steps =
    to === from
      ? []
      : type && isDosable(reading)
        ? doseToLevel(situation, { reading, from, to, product: productToDose(type, inquiry) })
        : drained
          ? drainToLevel(situation, { reading: drained, from, to })
          : [];
  if (steps.length === 0) {
    return {
      text: sentences(to === from ? "It is there already." : LOWERED_BY[reading], describeReading(reading, inquiry)),
    };
  }
  return { text: sentences(describeSteps(steps, inquiry).text, cautionAt(reading, to, inquiry)), steps };
}

/** "Get FC to 10", "raise TA by 20". */
function answerAim(typed: ReadingKey, inquiry: Inquiry): Passage {
  const { question, water, situation } = inquiry;
  const sanitizer = sanitizerReading(situation.pool);
  const reading = typed === "fc" ? sanitizer : typed;
  const shift = question.figures.shifts[typed];
  // The same amount raises any reading but pH by as much, wherever it starts.
  const from = freshValue(reading, inquiry) ?? (shift !== undefined && shift > 0 && reading !== "ph" ? 0 : undefined);
  if (from === undefined) {
    return {
      text: `I need a fresh ${nameOf(reading)} reading for that. Enter a test, or put the reading in your question.`,
    };
  }
  const to = question.figures.targets[typed] ?? from + (shift ?? 0);
  if (to < READINGS[reading].min || to > READINGS[reading].max) throw new FigureError(limitMessage(reading));
  if (reading !== "ph") return moveReading(reading, from, to, inquiry);

  if (to < SWIMMABLE_PH.min || to > SWIMMABLE_PH.max) {
    return joined([
      { text: `A pH of ${formatReading("ph", to)} isn’t safe, so I won’t dose for it.` },
      answerFromPlan(["ph"], inquiry),
    ]);
  }
  // The plan allows for its other steps, and knows when a pH test can't be trusted.
  const isPlansJob = to === water.readings.ph?.range?.target && water.readings.ph.level !== "ok";
  const isOverSanitized =
    water.readings[sanitizer]?.level === "high" && water.readings[sanitizer].severity === "act_now";
  return isPlansJob || isOverSanitized ? answerFromPlan(["ph"], inquiry) : moveReading("ph", from, to, inquiry);
}

const aimsOf = ({ question: { figures } }: Inquiry) =>
  READING_KEYS.filter((reading) => reading in figures.targets || reading in figures.shifts);

export function answerDose(inquiry: Inquiry): Passage {
  const aims = aimsOf(inquiry).map((reading) => answerAim(reading, inquiry));
  const apart = { text: "Add them one at a time, with the pump running and a wait between them." };
  if (aims.length > 0) return joined(aims.length > 1 ? [...aims, apart] : aims);

  const sanitizer = sanitizerReading(inquiry.situation.pool);
  const readings = new Set(readingsToDose(inquiry.question).map((reading) => (reading === "fc" ? sanitizer : reading)));
  return readings.size > 0 ? answerFromPlan([...readings], inquiry) : answerPlan(inquiry);
}

export function answerDrain(inquiry: Inquiry): Passage {
  if (aimsOf(inquiry).length > 0) return answerDose(inquiry);
  const named = DRAINED.filter((reading) => inquiry.readings.includes(reading));
  const known = knownOf(named.length > 0 ? named : [...DRAINED], inquiry);
  const high = known.map((reading) => inquiry.water.readings[reading]).find((judged) => judged?.level === "high");
  if (high?.range) return moveReading(high.reading, high.value, high.range.target, inquiry);
  const lead = "None that I can see. A drain is for high stabilizer, calcium or salt.";
  return { text: sentences(lead, ...known.map((reading) => describeReading(reading, inquiry))) };
}

/** "My pH is 8.2": how the typed readings stand, and what the plan would do about them. */
export function answerTyped(inquiry: Inquiry): Passage {
  const { readings, water } = inquiry;
  const standings = { text: sentences(...readings.map((reading) => describeReading(reading, inquiry))) };
  const steps = stepsFor(readings, planFor(inquiry));
  const isOff = readings.some((reading) => water.readings[reading]?.severity === "act_now");
  const verdict = isOff ? [{ text: `${water.verdict}.` }] : [];
  return joined([standings, ...verdict, ...(steps.length > 0 ? [describeSteps(steps, inquiry)] : [])], "\n");
}
