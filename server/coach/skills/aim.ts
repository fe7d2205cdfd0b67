import {
  PRODUCTS,
  READINGS,
  SWIMMABLE_PH,
  doseToLevel,
  drainToLevel,
  effectsOfAdding,
  formatExact,
  formatReading,
  formatReadingWithUnit,
  formatVolume,
  freshForMs,
  judgeReading,
  limitMessage,
  sanitizerReading,
  type ReadingKey,
  type Step,
} from "@/engine";
import { askBack, joined, sentences, type Inquiry, type Passage } from "../inquiry";
import { FigureError } from "../language/numbers";
import { matches } from "../language/patterns";
import { mentions } from "../question";
import { isDosable, likeliestOf, moversOf } from "../shelf";
import { WANTS_LESS, WANTS_MORE } from "../vocabulary/doses";
import { answerFromPlan } from "./plan";
import { describeReading } from "./readings";
import { describeSteps, totalOf } from "./steps";
import { nameOf, productOf } from "./wording";

export const DRAINED = ["cya", "ch", "salt"] as const;

const TABLETS_ARE_SLOW = "Tablets dissolve too slowly to reach a level.";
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

/** All the acid that the rounds would take, which is never one dose. */
function acidInAll(fall: number, inquiry: Inquiry): string | undefined {
  const { situation } = inquiry;
  const type = likeliestOf(moversOf("ph", false), inquiry) ?? "muriatic_acid";
  const strengthPct = situation.products.find((own) => own.type === type)?.strengthPct ?? PRODUCTS[type].typicalPct;
  const sample = situation.pool.volumeL / 100_000;
  const { effects } = effectsOfAdding(situation, { type, strengthPct, amount: sample });
  const change = effects.find(({ reading }) => reading === "ta")?.change;
  if (!change) return undefined;
  const total = formatExact(type, (sample * fall) / -change, situation.units);
  return `Over all the rounds it takes about ${total} of ${productOf(type, strengthPct)}. Never add that at once.`;
}

/** What several rounds come to. `share` is that of the old water which a drain replaces. */
function describeTotal(steps: Step[], share: number, { situation: { pool, units } }: Inquiry): string {
  const total = totalOf(steps);
  return total
    ? `In all, that is ${formatExact(total.product, total.exact, units)}.`
    : `In all, that replaces ${Math.round(100 * share)}% of the old water (${formatVolume(share * pool.volumeL, units)}).`;
}

export function moveReading(reading: ReadingKey, from: number, to: number, inquiry: Inquiry): Passage {
  const { situation, question, water } = inquiry;
  const drained = DRAINED.find((key) => key === reading);
  const standing = describeReading(reading, inquiry);
  // "Raise CYA to 30" at 40 is no reason to drain.
  const isEnough = drained && water.readings[reading]?.level !== "high" && !matches(question.words, WANTS_LESS);
  if (to === from || (to < from && isEnough)) return { text: `Add none: it is there already. ${standing}` };

  const { tapWater = 0 } = question.figures;
  if (drained && to < from && tapWater > 0 && to <= tapWater)
    return { text: `No drain can reach that, since the refill brings ${formatReadingWithUnit(reading, tapWater)}.` };

  const product = likeliestOf(moversOf(reading, to > from), inquiry);
  const steps =
    product && isDosable(reading)
      ? doseToLevel(situation, { reading, from, to, product })
      : drained
        ? drainToLevel(situation, { reading: drained, from, to, tapWater })
        : [];
  if (steps.length === 0)
    return {
      text: sentences(LOWERED_BY[reading], reading === "ta" && to < from && acidInAll(from - to, inquiry), standing),
    };
  const isOnTablets = reading === sanitizerReading(situation.pool) && mentions(question, "trichlor_tab", "bromine_tab");
  const inAll = steps.length > 1 && describeTotal(steps, (from - to) / (from - tapWater), inquiry);
  return {
    text: sentences(
      isOnTablets && TABLETS_ARE_SLOW,
      describeSteps(steps, inquiry).text,
      inAll,
      cautionAt(reading, to, inquiry),
    ),
    steps,
  };
}

/** "How much for 5 ppm?" has two answers, so neither is given as a step. */
function askToOrBy(reading: ReadingKey, from: number, target: number, shift: number, inquiry: Inquiry): Passage {
  const [to, by] = [target, shift].map((level) => formatReadingWithUnit(reading, level));
  const [reaching, adding] = [target, from + shift].map((end) => moveReading(reading, from, end, inquiry).text);
  return {
    text: `Do you mean up to ${to}, or up by ${by}? Follow only one.\nUp to: ${reaching}\nUp by: ${adding}`,
    suggestions: [`I meant raise it to ${to}`, `I meant raise it by ${by}`],
  };
}

/** A question that names only what moves pH the other way is muddled or misread, so it gets no dose of either. */
function wrongWayFor(rising: boolean, { question }: Inquiry): string | false {
  const namesAcid = mentions(question, "acid", ...moversOf("ph", false));
  const base = question.products.find((type) => moversOf("ph", true).includes(type));
  if (rising) return namesAcid && !base && !matches(question.words, WANTS_MORE) && "Use no acid: it only lowers pH.";
  return !!base && !namesAcid && `Use no ${productOf(base)}: it only raises pH.`;
}

/** "Get FC to 10", "raise TA by 20". */
export function answerAim(typed: ReadingKey, inquiry: Inquiry): Passage {
  const { question, water, situation } = inquiry;
  const sanitizer = sanitizerReading(situation.pool);
  const reading = typed === "fc" ? sanitizer : typed;
  const shift = question.figures.shifts[typed];
  const present = freshValue(reading, inquiry);
  // With no level to start from, "for 3 ppm" can only be worked out as a rise.
  const target = shift && present === undefined ? undefined : question.figures.targets[typed];
  // The same amount raises any reading but pH by as much, wherever it starts.
  const startsAnywhere = target === undefined && (shift ?? 0) > 0 && reading !== "ph";
  const from = present ?? (startsAnywhere ? 0 : undefined);
  if (from === undefined) {
    return askBack(
      `I need a fresh ${nameOf(reading)} reading for that. Enter a test, or put the reading in your question.`,
    );
  }
  const to = shift === undefined ? (target ?? from) : from + shift;
  if (to < READINGS[reading].min || to > READINGS[reading].max) throw new FigureError(limitMessage(reading));
  // Sanitizer that is past the figure already can only be meant to rise by it, and too much of it soon fades.
  const isEither = shift && target && target !== to && (target > from || reading !== sanitizer);
  if (isEither) return askToOrBy(reading, from, target, shift, inquiry);
  if (reading !== "ph") return moveReading(reading, from, to, inquiry);

  const wrongWay = wrongWayFor(to > from, inquiry);
  if (wrongWay) return { text: `${wrongWay} ${describeReading("ph", inquiry)}` };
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
