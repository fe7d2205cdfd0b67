import { portionOf } from "../planner/dosing";
import type { PoolProfile } from "../pool";
import { isAcid } from "../products";
import { readingsFor } from "../ranges";
import type { Caveat, Dosing } from "../reasons";
import { ASSUMED_TA } from "../water/equilibrium";
import { riseFrom } from "../water/water";
import { formatContainer, formatMetric, formatPourable, productName } from "./amounts";
import { formatNumber, formatReading, formatSpan, listInWords, readingInWords } from "./numbers";

function caveatInWords(caveat: Caveat): string {
  switch (caveat.kind) {
    case "ta_assumed":
      return `Your alkalinity (TA) is not known, so this amount is safe even at a low ${ASSUMED_TA} ppm. It may fall short: test TA for an exact dose.`;
    case "off_scale":
      return "Test kits are unreliable this far out, so this first dose is capped. A retest decides the rest.";
    case "lowering_ta":
      return "Your pH is fine, but alkalinity is high. Acid lowers both, and then air brings only the pH back up.";
    case "ta_limit":
      return "It stops low in the range, because more would push alkalinity too high. Air can do the rest.";
    case "rescue_ph":
      return "So much chlorine lifts pH for a while, and pH can’t be tested then. So a rescue starts it low.";
    case "acid_crash":
      return "Acid has used up the alkalinity. Baking soda brings it and pH back gently. Add nothing else, chlorine least of all, before the retest.";
    case "bank_unknown":
      return "No sodium bromide is logged for this water. If you have added some since the last fill, skip this step.";
    case "allows_for":
      return `It allows for the ${listInWords(caveat.products.map(productName))} later in this plan. With everything in, pH settles at ${formatReading("ph", caveat.settlesAt)}.`;
    case "staged":
      return `Stabilizer is an acid, so it goes in stages that keep pH in range. Later plans take it on to ${caveat.target} ppm.${caveat.blind ? " With pH and alkalinity tested, the stages can be larger." : ""}`;
    case "passed_over":
      return caveat.product === "cal_hypo"
        ? "Your cal-hypo is left out, because it adds calcium to water that is already hard."
        : "Your dichlor is left out, because it would add too much stabilizer.";
    case "old_cya":
      return `The target rests on a stabilizer (CYA) test that is ${formatSpan(caveat.ageMs)} old. Test it again soon.`;
  }
}

function rounding(dose: Dosing, { volumeL }: PoolProfile): string {
  const { stock, exact, pourable, working, part } = dose;
  const [exactText, poured] = [formatMetric(stock.type, exact), formatMetric(stock.type, pourable.amount)];
  const handy = formatPourable(pourable);
  const reaches =
    working.kind === "level" && working.basis.kind !== "soak"
      ? ` That ${part.of > 1 ? `amount, ${part.of} times, ` : ""}reaches ${formatReading(working.reading, working.from + part.of * riseFrom(portionOf(dose), working.reading, volumeL))} ppm.`
      : "";
  if (stock.type === "liquid_chlorine" && pourable.unit === "jug") {
    const jugs = (exact / pourable.amount) * pourable.count;
    const nearest = Math.abs(jugs - pourable.count) <= 0.125;
    const rule = nearest ? "We round to the nearest ¼ jug." : "We round to the ¼ jug that keeps the level safe.";
    return `${exactText} is ${formatNumber(jugs, 2)} of your ${formatContainer(stock)} jug. ${rule}${reaches}`;
  }
  const measure = handy === poured ? handy : `${handy} (${poured})`;
  const rule = isAcid(stock.type)
    ? `Acid is never rounded up, so it is ${measure}.`
    : `The handiest measure is ${measure}.`;
  const spoons = pourable.unit === "tsp" || pourable.unit === "tbsp" ? " Use level spoons; a scale is more exact." : "";
  return `${rule}${reaches}${spoons}`;
}

function sideEffects(dose: Dosing, pool: PoolProfile): string[] {
  const aimedAt = "reading" in dose.working ? dose.working.reading : dose.working.kind === "ph" ? "ta" : null;
  const effects = (["cya", "ch", "ta", "salt", "borate"] as const).flatMap((reading) => {
    const rise = riseFrom(portionOf(dose), reading, pool.volumeL);
    if (reading === aimedAt || Math.abs(rise) < 0.5 || !readingsFor(pool).includes(reading)) return [];
    const size = `${formatNumber(Math.abs(rise), Math.abs(rise) < 10 ? 1 : 0)} ppm`;
    const name = reading === "cya" ? "stabilizer (CYA)" : readingInWords(reading);
    return [rise > 0 ? `adds ${size} of ${name}` : `leaves acid that lowers pH and takes ${size} of alkalinity`];
  });
  return effects.length > 0 ? [`It also ${listInWords(effects)}.`] : [];
}

/** What follows the sum in Why?: the rounding, the assumptions and the side effects. */
export function whyNotes(dose: Dosing, pool: PoolProfile): string[] {
  const { stock, part, caveats } = dose;
  const toBuy = `Nothing suitable is on your shelf, so this is for typical ${productName(stock.type)} that you must buy. If yours has another strength, add it to your products first.`;
  return [
    rounding(dose, pool),
    ...(part.of > 1
      ? [`This is part ${part.number} of ${part.of}. So much at once would be too harsh in one spot.`]
      : []),
    ...caveats.map(caveatInWords),
    ...sideEffects(dose, pool),
    ...(stock.type === "cya" ? ["More stabilizer needs more chlorine, so your next test will top that up."] : []),
    ...(stock.mustBuy ? [toBuy] : []),
    "“ppm” means parts per million. Where the product’s label is stricter, follow the label.",
  ];
}
