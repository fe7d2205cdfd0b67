import {
  TYPICAL_DAILY_LOSS,
  afterSoakDose,
  cellSetting,
  formatNumber,
  formatReadingWithUnit,
  formatVolume,
  listInWords,
  plural,
  rescueLevel,
  saturationIndex,
} from "@/engine";
import { sentences, type Inquiry, type Passage } from "../inquiry";
import type { OwnFact } from "../knowledge/notes";
import { describeMeasured } from "./volume";
import { describeForecast } from "./weather";
import { clockTime, productOf } from "./wording";

const SANITIZED_BY = { liquid: "liquid chlorine", tablet: "tablets", salt: "a salt cell", bromine: "bromine" };
const FILTER_CARE = {
  sand: "You have a sand filter, which is cleaned by backwashing.",
  cartridge: "You have a cartridge filter, which is hosed off and never backwashed.",
  de: "You have a DE filter, which is backwashed and then recharged.",
};

type Sentence = string | false | null | undefined;

/** What a note's "Also" line adds about the owner's own pool. Each says nothing when it isn't known. */
export const OWN_FACT_WORDING = {
  forecast: describeForecast,
  filter: ({ situation: { pool } }) => pool.equipment?.filter && FILTER_CARE[pool.equipment.filter],
  pump: ({ situation: { pool } }) =>
    !!pool.equipment?.pumpHours && `Your pump runs ${plural(pool.equipment.pumpHours, "hour")} a day.`,
  volume: ({ question, situation: { pool, units } }) =>
    sentences(describeMeasured(question, units), `Yours is set to ${formatVolume(pool.volumeL, units)}.`),
  // A yes is left out: the note may be about a danger that no reading shows.
  verdict: ({ water: { swim, verdict, reason, wait }, timeZone }) =>
    swim !== "yes" &&
    sentences(`${verdict}. ${reason}`, wait && `Wait until ${clockTime(wait.until, timeZone)} at least.`),
  shock({ situation, water }) {
    const level = rescueLevel(situation.pool, water.readings.cya?.value);
    return level !== null && `Your shock level is ${formatNumber(level, 1)} ppm.`;
  },
  saturation({ water: { readings } }) {
    const { ph, ta, ch } = readings;
    const levels = Object.fromEntries(Object.values(readings).map(({ reading, value }) => [reading, value]));
    const csi = ph && ta && ch && saturationIndex({ ...levels, ph: ph.value, ta: ta.value, ch: ch.value });
    return csi && `Your saturation index is ${formatNumber(csi.index, 1, 1)}.`;
  },
  cell({ situation }) {
    const { cellGramsPerHour: gramsPerHour, pumpHours } = situation.pool.equipment ?? {};
    if (situation.pool.sanitizer !== "salt") return null;
    if (!gramsPerHour || !pumpHours) return "Add your cell’s rating and pump hours under Equipment to get a setting.";
    const [step] = cellSetting(situation, { gramsPerHour, pumpHours, needPerDay: TYPICAL_DAILY_LOSS });
    return (
      step && `Your cell makes ${formatReadingWithUnit("fc", TYPICAL_DAILY_LOSS)} a day at about ${step.amountText}.`
    );
  },
  soak({ situation }) {
    const [step] = situation.pool.kind === "hottub" ? afterSoakDose(situation, { people: 1, minutes: 15 }) : [];
    return (
      step?.dose && `Your tub takes ${step.amountText} of ${productOf(step.dose.product)} for each person’s 15 minutes.`
    );
  },
} satisfies Record<OwnFact, (inquiry: Inquiry) => Sentence | Promise<Sentence>>;

export function answerEquipment(inquiry: Inquiry): Passage {
  const { pool, products, units } = inquiry.situation;
  const kind = sentences(pool.surface !== "other" && pool.surface, pool.kind === "hottub" ? "hot tub" : "pool");
  const extras = (["heater", "cover"] as const).flatMap((part) => (pool.equipment?.[part] ? `a ${part}` : []));
  const shelf = products.map(({ type, strengthPct }) => productOf(type, strengthPct));
  const text = sentences(
    `Your ${kind} holds ${formatVolume(pool.volumeL, units)} and runs on ${SANITIZED_BY[pool.sanitizer]}.`,
    OWN_FACT_WORDING.filter(inquiry) ?? "You haven’t told me its filter, which you can add under Equipment.",
    OWN_FACT_WORDING.pump(inquiry),
    extras.length > 0 && `It has ${listInWords(extras)}.`,
    shelf.length > 0 && `Your products are ${listInWords(shelf)}.`,
  );
  return { text };
}
