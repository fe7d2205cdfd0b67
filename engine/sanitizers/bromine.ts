import type { Survey } from "../knowledge/survey";
import { measurementsOf, shareKept } from "../knowledge/timeline";
import { amountForRise, dosesOf } from "../planner/dosing";
import { stockOf } from "../planner/shelf";
import type { Dosing } from "../reasons";
import type { Care } from "./care";
import { daysOfTabletsLeft, fillFeeder } from "./feeder";
import { quickDose } from "./quickDose";

/** Half an ounce of sodium bromide in 100 gallons. */
const BANK_PPM = 29;
/** What water uses with nobody in it. Bathers are covered by the dose after a soak. */
const IDLE_DEMAND = { reading: "br", lossPerDay: 2, learned: false } as const;

/** No home test shows the bank. Sodium bromide in the log, or any bromine on a test, is the evidence for one. */
export function buildBank({ situation, pool, timeline }: Survey): Dosing[] {
  const evidence = [
    ...timeline.additions.filter(({ type }) => type === "sodium_bromide"),
    ...measurementsOf(timeline, "br").filter(({ value }) => value > 0),
  ];
  if (evidence.some(({ at }) => shareKept(timeline, at) > 0.5)) return [];

  const stock = stockOf(situation, "sodium_bromide");
  return dosesOf(situation, {
    stock,
    exact: amountForRise(stock, "bromide", BANK_PPM, pool.volumeL),
    working: { kind: "bank", to: BANK_PPM },
    caveats: timeline.filledAt === null ? [{ kind: "bank_unknown" }] : [],
  });
}

export function careForBromine(survey: Survey): Care {
  const { situation, ranges, sanitizer, timeline } = survey;
  const bank = sanitizer?.fresh || timeline.filledAt !== null ? buildBank(survey) : [];
  const doses = [...bank, ...quickDose(survey, { topsUp: false })];
  if (!sanitizer?.fresh || sanitizer.measured > ranges.br.max) return { doses, upkeep: [], notes: [] };

  const daysLeft = daysOfTabletsLeft(survey, IDLE_DEMAND);
  if (daysLeft > 1) return { doses, upkeep: [], notes: [{ kind: "feeding", daysLeft }] };
  if (sanitizer.measured >= ranges.br.min) return { doses, upkeep: [], notes: [{ kind: "floater" }] };

  const feed = fillFeeder(survey, stockOf(situation, "bromine_tab"), IDLE_DEMAND);
  return feed ? { doses, upkeep: [feed], notes: [] } : { doses, upkeep: [], notes: [{ kind: "tablets_too_strong" }] };
}
